import type { Blit } from './bitmap';
import { ByteReader } from './byteReader';
import { decompressBzz } from './codecs/bzz';
import { decodeIw44, MAX_WAVELET_REDUCTION, renderWaveletImage } from './iw44/decodeIw44';
import { createPixmap, mixColors, packColor, scalePixmap, type Pixmap } from './pixmap';

/** The page as it is rendered: each side is the stored side divided by `reduction`. */
export interface PageGrid {
    readonly storedWidth: number;
    readonly width: number;
    readonly height: number;
    /** A power of two. */
    readonly reduction: number;
}

/** Returns the ink colour of a blit at a rendered pixel. */
export type GetInkColor = (blitIndex: number, x: number, y: number) => number;

const WHITE = packColor(255, 255, 255);
const BLACK = packColor(0, 0, 0);

/** `scale` is the side of one pixel of the layer, in rendered pixels. */
function renderLayer(chunks: readonly Uint8Array[], grid: PageGrid) {
    const image = decodeIw44(chunks);
    const storedScale = Math.ceil(grid.storedWidth / image.luminance.width) / grid.reduction;
    let reduction = 1;
    while (2 * reduction * storedScale <= 1 && reduction < MAX_WAVELET_REDUCTION) reduction *= 2;
    return { pixmap: renderWaveletImage(image, reduction), scale: storedScale * reduction };
}

export function renderBackground(chunks: readonly Uint8Array[], grid: PageGrid): Pixmap {
    if (chunks.length === 0) {
        const pixmap = createPixmap(grid.width, grid.height);
        pixmap.pixels.fill(WHITE);
        return pixmap;
    }
    const { pixmap, scale } = renderLayer(chunks, grid);
    return scalePixmap(pixmap, scale, grid.width, grid.height);
}

export function getBlackInk(): number {
    return BLACK;
}

/** Decodes `FG44`, a low-resolution image of the ink's colour. */
export function decodeInkImage(chunk: Uint8Array, grid: PageGrid): GetInkColor {
    const { pixmap, scale } = renderLayer([chunk], grid);
    return (_blitIndex, x, y) => {
        const column = Math.min(pixmap.width - 1, Math.floor(x / scale));
        const row = Math.min(pixmap.height - 1, Math.floor(y / scale));
        return pixmap.pixels[row * pixmap.width + column]!;
    };
}

/** Decodes `FGbz`, a palette with one index for each blit. */
export function decodeInkPalette(chunk: Uint8Array): GetInkColor {
    const reader = new ByteReader(chunk);
    const hasIndexes = reader.readUint(1) >= 0x80;
    const palette = Array.from({ length: reader.readUint(2) }, () => {
        const [blue, green, red] = reader.readBytes(3);
        return packColor(red!, green!, blue!);
    });
    if (!hasIndexes) return getBlackInk;
    const blitCount = reader.readUint(3);
    const indexes = new ByteReader(decompressBzz(reader.readRemainingBytes()));
    const colors = Int32Array.from(
        { length: blitCount },
        () => palette[indexes.readUint(2)] ?? BLACK,
    );
    return (blitIndex) => colors[blitIndex] ?? BLACK;
}

/** Paints the blits over `page`. A reduced pixel is inked by the share of it that they cover. */
export function paintMask(
    page: Pixmap,
    blits: readonly Blit[],
    getInkColor: GetInkColor,
    reduction: number,
): void {
    const shift = Math.log2(reduction);
    const fullCoverage = reduction ** 2;
    const coverages = new Uint8Array(page.pixels.length);
    blits.forEach(({ bitmap, left, bottom }, blitIndex) => {
        const endColumn = Math.min(bitmap.width, page.width * reduction - left);
        const endRow = Math.min(bitmap.height, page.height * reduction - bottom);
        for (let row = Math.max(0, -bottom); row < endRow; row++) {
            const y = (bottom + row) >> shift;
            for (let column = Math.max(0, -left); column < endColumn; column++) {
                if (bitmap.pixels[row * bitmap.width + column] === 0) continue;
                const x = (left + column) >> shift;
                const index = y * page.width + x;
                // Of the part of the pixel that still shows the background, this covers one unit.
                const uncoveredCount = fullCoverage - coverages[index]!;
                if (uncoveredCount > 1) coverages[index]! += 1;
                const inkColor = getInkColor(blitIndex, x, y);
                page.pixels[index] = mixColors(
                    page.pixels[index]!,
                    inkColor,
                    (256 / uncoveredCount) | 0,
                );
            }
        }
    });
}
