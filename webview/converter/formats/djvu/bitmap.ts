/** One byte per pixel, 1 for black. As everywhere in DjVu, row 0 is the bottom row. */
export interface Bitmap {
    readonly width: number;
    readonly height: number;
    readonly pixels: Uint8Array;
}

/** A bitmap on the page. `left` and `bottom` are in pixels from the bottom left corner. */
export interface Blit {
    readonly bitmap: Bitmap;
    readonly left: number;
    readonly bottom: number;
}

export function createBitmap(width: number, height: number): Bitmap {
    return { width, height, pixels: new Uint8Array(width * height) };
}

/** Copies a rectangle, which may extend outside `source`. The pixels outside are white. */
export function cropBitmap(
    source: Bitmap,
    left: number,
    bottom: number,
    width: number,
    height: number,
): Bitmap {
    const result = createBitmap(width, height);
    const startX = Math.max(0, left);
    const endX = Math.min(source.width, left + width);
    for (let y = Math.max(0, bottom); y < Math.min(source.height, bottom + height); y++) {
        const rowOffset = (y - bottom) * width - left;
        for (let x = startX; x < endX; x++) {
            result.pixels[rowOffset + x] = source.pixels[y * source.width + x]!;
        }
    }
    return result;
}

/** Removes the white rows and columns at the edges. */
export function trimBitmap(bitmap: Bitmap): Bitmap {
    const { width, height, pixels } = bitmap;
    const firstIndex = pixels.indexOf(1);
    if (firstIndex === -1) return createBitmap(0, 0);
    const bottom = Math.floor(firstIndex / width);
    const top = Math.floor(pixels.lastIndexOf(1) / width);
    let left = width - 1;
    let right = 0;
    for (let y = bottom; y <= top; y++) {
        for (let x = 0; x < left; x++) if (pixels[y * width + x]) left = x;
        for (let x = width - 1; x > right; x--) if (pixels[y * width + x]) right = x;
    }
    const isTrimmed = right - left + 1 === width && top - bottom + 1 === height;
    return isTrimmed
        ? bitmap
        : cropBitmap(bitmap, left, bottom, right - left + 1, top - bottom + 1);
}
