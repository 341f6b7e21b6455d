import { Inflate } from 'fflate';
import type { ArchiveServices, ZipEntry } from '@/platform/archives';
import type { FileStore } from '@/platform/storage';

interface DirectoryEntry extends ZipEntry {
    readonly method: number;
    readonly compressedSize: number;
    readonly headerOffset: number;
}

// Sizes and offsets are those of PKWARE's APPNOTE, section 4.3.
const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_SIZE = 22;
const MAX_COMMENT_SIZE = 0xffff;
const DIRECTORY_HEADER_SIZE = 46;
const LOCAL_HEADER_SIZE = 30;
const STORED = 0;
const DEFLATED = 8;
const READ_SIZE = 4 * 1024 ** 2;

/** Stands in for react-native-zip-archive, in the browser and in Node. It reads no ZIP64. */
export function createPreviewArchiveServices(files: FileStore): ArchiveServices {
    async function readView(path: string, offset: number, length: number): Promise<DataView> {
        const bytes = await files.readBytes(path, offset, length);
        return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
    }

    async function readDirectory(zipPath: string): Promise<DirectoryEntry[]> {
        const fileSize = (await files.getFileSize(zipPath)) ?? 0;
        const tailSize = Math.min(fileSize, END_RECORD_SIZE + MAX_COMMENT_SIZE);
        const tail = await readView(zipPath, fileSize - tailSize, tailSize);
        let end = tailSize - END_RECORD_SIZE;
        while (tail.getUint32(end, true) !== END_RECORD_SIGNATURE) end -= 1;
        const view = await readView(
            zipPath,
            tail.getUint32(end + 16, true),
            tail.getUint32(end + 12, true),
        );

        const entries: DirectoryEntry[] = [];
        for (let offset = 0; offset < view.byteLength;) {
            const nameSize = view.getUint16(offset + 28, true);
            const nameOffset = view.byteOffset + offset + DIRECTORY_HEADER_SIZE;
            entries.push({
                path: new TextDecoder().decode(new Uint8Array(view.buffer, nameOffset, nameSize)),
                isEncrypted: (view.getUint16(offset + 8, true) & 1) === 1,
                method: view.getUint16(offset + 10, true),
                compressedSize: view.getUint32(offset + 20, true),
                size: view.getUint32(offset + 24, true),
                headerOffset: view.getUint32(offset + 42, true),
            });
            const trailerSize =
                view.getUint16(offset + 30, true) + view.getUint16(offset + 32, true);
            offset += DIRECTORY_HEADER_SIZE + nameSize + trailerSize;
        }
        return entries.filter((entry) => !entry.path.endsWith('/'));
    }

    async function extractEntry(
        zipPath: string,
        entry: DirectoryEntry,
        outputPath: string,
    ): Promise<void> {
        if (entry.method !== STORED && entry.method !== DEFLATED)
            throw new Error(`compression method ${entry.method} is not supported`);
        const header = await readView(zipPath, entry.headerOffset, LOCAL_HEADER_SIZE);
        const dataOffset =
            entry.headerOffset +
            LOCAL_HEADER_SIZE +
            header.getUint16(26, true) +
            header.getUint16(28, true);
        const chunks: Uint8Array[] = [];
        const inflate = new Inflate((chunk) => chunks.push(chunk));

        await files.write(outputPath, '');
        for (let offset = 0; offset < entry.compressedSize; offset += READ_SIZE) {
            const length = Math.min(READ_SIZE, entry.compressedSize - offset);
            const bytes = await files.readBytes(zipPath, dataOffset + offset, length);
            if (entry.method === STORED) chunks.push(bytes);
            else inflate.push(bytes, offset + length === entry.compressedSize);
            for (const chunk of chunks.splice(0))
                await files.write(outputPath, chunk, { append: true });
        }
    }

    return {
        listZipEntries: async (zipPath) =>
            (await readDirectory(zipPath)).map(({ path, size, isEncrypted }) => ({
                path,
                size,
                isEncrypted,
            })),
        async extractZipEntries(zipPath, entryPaths, outputDirectory) {
            for (const entry of await readDirectory(zipPath))
                if (entryPaths.includes(entry.path))
                    await extractEntry(zipPath, entry, `${outputDirectory}/${entry.path}`);
        },
    };
}
