import { ByteReader } from './byteReader';

export const CHUNK_HEADER_LENGTH = 8;

export interface Chunk {
    readonly id: string;
    readonly data: Uint8Array;
}

export function readChunkHeader(reader: ByteReader): { id: string; length: number } {
    return { id: reader.readText(4), length: reader.readUint(4) };
}

/** Returns the chunks in the data of an IFF `FORM` chunk, which starts with the form's type. */
export function parseFormChunks(formData: Uint8Array): Chunk[] {
    const reader = new ByteReader(formData);
    reader.readBytes(4);
    const chunks: Chunk[] = [];
    while (reader.remainingLength >= CHUNK_HEADER_LENGTH) {
        const { id, length } = readChunkHeader(reader);
        chunks.push({ id, data: reader.readBytes(length) });
        // Chunks start at even offsets.
        reader.readBytes(Math.min(length % 2, reader.remainingLength));
    }
    return chunks;
}

export function filterChunkData(chunks: readonly Chunk[], ...ids: string[]): Uint8Array[] {
    return chunks.filter((chunk) => ids.includes(chunk.id)).map((chunk) => chunk.data);
}

export function findChunkData(chunks: readonly Chunk[], id: string): Uint8Array | undefined {
    return chunks.find((chunk) => chunk.id === id)?.data;
}
