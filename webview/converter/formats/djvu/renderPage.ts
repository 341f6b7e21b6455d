import { AppError } from '@/domain/errors';
import type { Bitmap, Blit } from './bitmap';
import { ByteReader } from './byteReader';
import { filterChunkData, findChunkData, type Chunk } from './chunks';
import { decodeMmr } from './codecs/mmr';
import { assertWithinLimit, createDamageError } from './errors';
import { decodeJb2 } from './jb2/decodeJb2';
import {
    decodeInkImage,
    decodeInkPalette,
    getBlackInk,
    paintMask,
    renderBackground,
    type GetInkColor,
    type PageGrid,
} from './pageLayers';
import { MAX_IMAGE_PIXEL_COUNT, orientPixmap, type Pixmap } from './pixmap';

/** A4 at 300 dpi still renders at full size. WebKit refuses a canvas above 16 million pixels. */
const MAX_RENDERED_PIXEL_COUNT = 9_000_000;

/** Counter-clockwise quarter turns by the low bits of the `INFO` flags. */
const QUARTER_TURN_COUNTS: Readonly<Record<number, number>> = { 6: 1, 2: 2, 5: 3 };
const INFO_FLAGS_OFFSET = 9;

/** JPEG and JPEG 2000 layers. */
const UNSUPPORTED_CHUNK_IDS = ['BGjp', 'FGjp', 'BG2k', 'FG2k'];

export interface RenderedPage extends Pixmap {
    /** Each side of the stored page is divided by this. */
    readonly reduction: number;
    readonly isBitonal: boolean;
}

function createPageGrid(info: Uint8Array): PageGrid {
    const reader = new ByteReader(info);
    const storedWidth = reader.readUint(2);
    const storedHeight = reader.readUint(2);
    const pixelCount = storedWidth * storedHeight;
    if (pixelCount === 0) throw createDamageError(`page is ${storedWidth}x${storedHeight}`);
    assertWithinLimit('page pixel count', pixelCount, MAX_IMAGE_PIXEL_COUNT);
    let reduction = 1;
    while (pixelCount / reduction ** 2 > MAX_RENDERED_PIXEL_COUNT) reduction *= 2;
    const width = Math.ceil(storedWidth / reduction);
    return { storedWidth, width, height: Math.ceil(storedHeight / reduction), reduction };
}

function decodeMask(chunks: readonly Chunk[], dictionary: readonly Bitmap[]): readonly Blit[] {
    const jb2Mask = findChunkData(chunks, 'Sjbz');
    if (jb2Mask) return decodeJb2(jb2Mask, dictionary).blits;
    const mmrMask = findChunkData(chunks, 'Smmr');
    return mmrMask ? [{ bitmap: decodeMmr(mmrMask), left: 0, bottom: 0 }] : [];
}

function decodeInk(chunks: readonly Chunk[], grid: PageGrid): GetInkColor {
    const palette = findChunkData(chunks, 'FGbz');
    if (palette) return decodeInkPalette(palette);
    const image = findChunkData(chunks, 'FG44');
    return image ? decodeInkImage(image, grid) : getBlackInk;
}

/** Paints the mask, in the ink's colours, over the background. Row 0 of the result is the top row. */
export function renderPage(chunks: readonly Chunk[], dictionary: readonly Bitmap[]): RenderedPage {
    const unsupportedChunk = chunks.find((chunk) => UNSUPPORTED_CHUNK_IDS.includes(chunk.id));
    if (unsupportedChunk) {
        throw new AppError('formatUnsupported', `DjVu: page has a ${unsupportedChunk.id} chunk`);
    }
    const info = findChunkData(chunks, 'INFO');
    if (!info) throw createDamageError('page has no INFO chunk');

    const grid = createPageGrid(info);
    const backgroundChunks = filterChunkData(chunks, 'BG44');
    const page = renderBackground(backgroundChunks, grid);
    paintMask(page, decodeMask(chunks, dictionary), decodeInk(chunks, grid), grid.reduction);
    return {
        ...orientPixmap(page, QUARTER_TURN_COUNTS[(info[INFO_FLAGS_OFFSET] ?? 0) & 0b111] ?? 0),
        reduction: grid.reduction,
        isBitonal: backgroundChunks.length === 0,
    };
}
