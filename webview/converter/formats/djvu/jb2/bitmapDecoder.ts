import { createBitmap, cropBitmap, type Bitmap } from '../bitmap';
import type { ZpDecoder } from '../codecs/zpDecoder';

/** Decodes bitmaps from the top row down. Each pixel's neighbours select its probability state. */
export class BitmapDecoder {
    private readonly directStates = new Uint8Array(2 ** 10);
    private readonly refinementStates = new Uint8Array(2 ** 11);

    constructor(private readonly decoder: ZpDecoder) {}

    /** The neighbours are 3 pixels two rows above, 5 in the row above and 2 to the left. */
    decodeDirect(width: number, height: number): Bitmap {
        const { decoder, directStates } = this;
        // White padding, above and to the right, saves a bounds check for each neighbour.
        const padded = createBitmap(width + 2, height + 2);
        const { pixels, width: stride } = padded;
        for (let y = height - 1; y >= 0; y--) {
            const rowStart = y * stride;
            let twoAbove = pixels[rowStart + 2 * stride]!;
            let above = (pixels[rowStart + stride]! << 1) | pixels[rowStart + stride + 1]!;
            let left = 0;
            for (let index = rowStart; index < rowStart + width; index++) {
                twoAbove = ((twoAbove << 1) | pixels[index + 2 * stride + 1]!) & 0b111;
                above = ((above << 1) | pixels[index + stride + 2]!) & 0b11111;
                const pixel = decoder.decodeBit(
                    directStates,
                    (twoAbove << 7) | (above << 2) | left,
                );
                pixels[index] = pixel;
                left = ((left << 1) | pixel) & 0b11;
            }
        }
        return cropBitmap(padded, 0, 0, width, height);
    }

    /** The neighbours are 4 decoded pixels and 7 pixels of `match`, with the two centres aligned. */
    decodeRefinement(width: number, height: number, match: Bitmap): Bitmap {
        const { decoder, refinementStates } = this;
        const padded = createBitmap(width + 2, height + 2);
        const { pixels, width: stride } = padded;
        const matchLeft = ((match.width - 1) >> 1) - ((width - 1) >> 1);
        const matchBottom = ((match.height - 1) >> 1) - ((height - 1) >> 1);
        const aligned = cropBitmap(
            match,
            matchLeft - 1,
            matchBottom - 1,
            stride,
            height + 2,
        ).pixels;

        for (let y = height; y >= 1; y--) {
            const rowStart = y * stride + 1;
            let above = pixels[rowStart + stride]!;
            let left = 0;
            let matchRow = (aligned[rowStart - 1]! << 1) | aligned[rowStart]!;
            let matchBelow = (aligned[rowStart - stride - 1]! << 1) | aligned[rowStart - stride]!;
            for (let index = rowStart; index < rowStart + width; index++) {
                above = ((above << 1) | pixels[index + stride + 1]!) & 0b111;
                matchRow = ((matchRow << 1) | aligned[index + 1]!) & 0b111;
                matchBelow = ((matchBelow << 1) | aligned[index - stride + 1]!) & 0b111;
                const matchContext = (aligned[index + stride]! << 6) | (matchRow << 3) | matchBelow;
                left = decoder.decodeBit(
                    refinementStates,
                    (above << 8) | (left << 7) | matchContext,
                );
                pixels[index] = left;
            }
        }
        return cropBitmap(padded, 1, 1, width, height);
    }
}
