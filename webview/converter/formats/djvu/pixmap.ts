/** The limit for a page or a layer as stored. A3 at 600 dpi has 70 million pixels. */
export const MAX_IMAGE_PIXEL_COUNT = 100_000_000;

/** Opaque colours, packed so that their little-endian bytes are red, green, blue and alpha. */
export interface Pixmap {
    readonly width: number;
    readonly height: number;
    readonly pixels: Int32Array<ArrayBuffer>;
}

const OPAQUE = 0xff << 24;

export function packColor(red: number, green: number, blue: number): number {
    return OPAQUE | (blue << 16) | (green << 8) | red;
}

export function createPixmap(width: number, height: number): Pixmap {
    return { width, height, pixels: new Int32Array(width * height) };
}

/** `weight` is the share of `second`, from 0 to 256. Red and blue share one multiplication. */
export function mixColors(first: number, second: number, weight: number): number {
    const redAndBlue =
        Math.imul(first & 0xff00ff, 256 - weight) + Math.imul(second & 0xff00ff, weight) + 0x800080;
    const green = (first & 0xff00) * (256 - weight) + (second & 0xff00) * weight + 0x8000;
    return OPAQUE | ((redAndBlue >> 8) & 0xff00ff) | ((green >> 8) & 0xff00);
}

/** Returns, in 256ths of a source pixel, where the centre of each target pixel lies. */
function mapPixelCenters(targetLength: number, sourceLength: number, scale: number): Int32Array {
    return Int32Array.from({ length: targetLength }, (_, index) =>
        Math.round(256 * Math.max(0, Math.min(sourceLength - 1, (index + 0.5) / scale - 0.5))),
    );
}

/** Enlarges `source` by `scale` with bilinear interpolation, and crops it to the given size. */
export function scalePixmap(source: Pixmap, scale: number, width: number, height: number): Pixmap {
    if (scale === 1 && source.width === width && source.height === height) return source;
    const target = createPixmap(width, height);
    const columns = mapPixelCenters(width, source.width, scale);
    const rows = mapPixelCenters(height, source.height, scale);
    const mixedRow = new Int32Array(source.width + 1);
    for (let y = 0; y < height; y++) {
        const row = rows[y]!;
        const start = (row >> 8) * source.width;
        const nextStart = ((row + 255) >> 8) * source.width;
        for (let x = 0; x < source.width; x++) {
            mixedRow[x] = mixColors(
                source.pixels[start + x]!,
                source.pixels[nextStart + x]!,
                row & 255,
            );
        }
        for (let x = 0; x < width; x++) {
            const column = columns[x]!;
            const index = column >> 8;
            target.pixels[y * width + x] = mixColors(
                mixedRow[index]!,
                mixedRow[index + 1]!,
                column & 255,
            );
        }
    }
    return target;
}

/** Converts rows that run bottom-up to top-down, and turns the image counter-clockwise. */
export function orientPixmap(source: Pixmap, quarterTurnCount: number): Pixmap {
    const { width, height, pixels } = source;
    const target = quarterTurnCount % 2 ? createPixmap(height, width) : createPixmap(width, height);
    const { start, columnStep, rowStep } = [
        { start: (height - 1) * width, columnStep: 1, rowStep: -width },
        { start: height * width - 1, columnStep: -width, rowStep: -1 },
        { start: width - 1, columnStep: -1, rowStep: width },
        { start: 0, columnStep: width, rowStep: 1 },
    ][quarterTurnCount]!;
    for (let y = 0; y < target.height; y++) {
        for (let x = 0; x < target.width; x++) {
            target.pixels[y * target.width + x] = pixels[start + y * rowStep + x * columnStep]!;
        }
    }
    return target;
}
