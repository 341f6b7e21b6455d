import { AppError } from '@/domain/errors';
import type { BookMetadata } from '@/domain/metadata';
import type { SourceFile, SourceTocEntry } from '../../sourceBook';
import { parseAnnotationMetadata } from './annotations';
import type { Bitmap } from './bitmap';
import { ByteReader } from './byteReader';
import {
    CHUNK_HEADER_LENGTH,
    filterChunkData,
    findChunkData,
    parseFormChunks,
    readChunkHeader,
    type Chunk,
} from './chunks';
import { parseDirectory, type Component } from './directory';
import { assertWithinLimit, createDamageError } from './errors';
import { decodeJb2 } from './jb2/decodeJb2';
import { parseOutline } from './outline';
import { renderPage, type RenderedPage } from './renderPage';

export type DjvuSource = Pick<SourceFile, 'size' | 'readRange'>;

export interface DjvuDocument {
    readonly pageCount: number;
    readMetadata(): Promise<BookMetadata>;
    readOutline(): Promise<SourceTocEntry[]>;
    renderPage(pageIndex: number): Promise<RenderedPage>;
}

// A file is `AT&T`, then one `FORM` chunk whose data starts with the form's type.
const ROOT_FORM_OFFSET = 4;
const FIRST_CHUNK_OFFSET = 16;
const MAX_CHUNK_LENGTH = 64 * 1024 ** 2;
const MAX_INCLUDE_DEPTH = 4;

async function readExactRange(source: DjvuSource, offset: number, length: number) {
    if (offset + length > source.size) {
        throw createDamageError(`range ${offset}+${length} exceeds file size ${source.size}`);
    }
    return source.readRange(offset, length);
}

async function readChunk(source: DjvuSource, offset: number): Promise<Chunk> {
    const header = await readExactRange(source, offset, CHUNK_HEADER_LENGTH);
    const { id, length } = readChunkHeader(new ByteReader(header));
    assertWithinLimit(`${id} chunk length`, length, MAX_CHUNK_LENGTH);
    return { id, data: await readExactRange(source, offset + CHUNK_HEADER_LENGTH, length) };
}

/** `outlineOffset` is where a `NAVM` chunk would be. */
async function readDirectory(
    source: DjvuSource,
): Promise<{ components: Component[]; outlineOffset?: number }> {
    const reader = new ByteReader(await readExactRange(source, 0, FIRST_CHUNK_OFFSET));
    if (reader.readText(8) !== 'AT&TFORM') throw createDamageError('signature is missing');
    reader.readBytes(4);
    const formType = reader.readText(4);
    if (formType === 'DJVU') {
        return { components: [{ id: '', kind: 'page', offset: ROOT_FORM_OFFSET }] };
    }
    const { id, data } = await readChunk(source, FIRST_CHUNK_OFFSET);
    if (formType !== 'DJVM' || id !== 'DIRM') {
        throw new AppError('formatUnsupported', `DjVu: form ${formType} starts with chunk ${id}`);
    }
    const paddedLength = data.length + (data.length % 2);
    const outlineOffset = FIRST_CHUNK_OFFSET + CHUNK_HEADER_LENGTH + paddedLength;
    return { components: parseDirectory(data), outlineOffset };
}

/** Reads only the directory. Each page is read from `source` when it is rendered. */
export async function openDjvuDocument(source: DjvuSource): Promise<DjvuDocument> {
    const { components, outlineOffset } = await readDirectory(source);
    const pages = components.filter((component) => component.kind === 'page');
    if (pages.length === 0) throw createDamageError('directory lists no page');
    // Neighbouring pages share a dictionary.
    let lastDictionary: { id: string; symbols: readonly Bitmap[] } | undefined;

    async function readComponent({ offset }: Component): Promise<Chunk[]> {
        return parseFormChunks((await readChunk(source, offset)).data);
    }

    /** Returns the symbols of the first included component that has any. */
    async function loadIncludedSymbols(chunks: readonly Chunk[], depth: number) {
        assertWithinLimit('include depth', depth, MAX_INCLUDE_DEPTH);
        for (const data of filterChunkData(chunks, 'INCL')) {
            const id = new TextDecoder().decode(data).trim();
            if (lastDictionary?.id === id) return lastDictionary.symbols;
            const component = components.find((candidate) => candidate.id === id);
            if (component?.kind !== 'include') continue;
            const symbols = await loadSymbols(await readComponent(component), depth + 1);
            if (symbols.length === 0) continue;
            lastDictionary = { id, symbols };
            return symbols;
        }
        return [];
    }

    async function loadSymbols(
        chunks: readonly Chunk[],
        depth: number,
    ): Promise<readonly Bitmap[]> {
        const includedSymbols = await loadIncludedSymbols(chunks, depth);
        const dictionary = findChunkData(chunks, 'Djbz');
        return dictionary ? decodeJb2(dictionary, includedSymbols).symbols : includedSymbols;
    }

    return {
        pageCount: pages.length,
        async readMetadata() {
            const shared = components.find((component) => component.kind === 'annotations');
            return parseAnnotationMetadata(await readComponent(shared ?? pages[0]!));
        },
        async readOutline() {
            if (outlineOffset === undefined) return [];
            const { id, data } = await readChunk(source, outlineOffset);
            const pageIds = pages.map((page) => page.id);
            return id === 'NAVM' ? parseOutline(data, pageIds) : [];
        },
        async renderPage(pageIndex) {
            const page = pages[pageIndex];
            if (!page)
                throw new RangeError(`pageIndex ${pageIndex} exceeds pageCount ${pages.length}`);
            const chunks = await readComponent(page);
            return renderPage(chunks, await loadSymbols(chunks, 0));
        },
    };
}
