import type { Bitmap, Blit } from '../bitmap';
import type { ZpDecoder } from '../codecs/zpDecoder';
import type { NumberDecoder, NumberField } from './numberDecoder';

export const MAX_CODED_NUMBER = 262_142;
export const MIN_CODED_NUMBER = -262_143;

function getMedian([a, b, c]: readonly [number, number, number]): number {
    return Math.max(Math.min(a, b), Math.min(Math.max(a, b), c));
}

/** Decodes where each symbol goes, mostly relative to the line of text that it continues. */
export class BlitPositioner {
    private readonly newLineState = new Uint8Array(1);
    private lineLeft = -1;
    private lineBottom: number;
    private previousRight = -1;
    private recentBottoms: [number, number, number];

    constructor(
        private readonly decoder: ZpDecoder,
        private readonly numbers: NumberDecoder,
        private readonly imageSize: { readonly width: number; readonly height: number },
    ) {
        this.lineBottom = imageSize.height - 1;
        this.recentBottoms = [this.lineBottom, this.lineBottom, this.lineBottom];
    }

    decodeAbsoluteBlit(bitmap: Bitmap): Blit {
        const left = this.numbers.decodeNumber('column', 1, this.imageSize.width) - 1;
        const bottom = this.numbers.decodeNumber('row', 1, this.imageSize.height) - bitmap.height;
        return { bitmap, left, bottom };
    }

    decodeRelativeBlit(bitmap: Bitmap): Blit {
        let left: number;
        let bottom: number;
        if (this.decoder.decodeBit(this.newLineState, 0)) {
            left = this.lineLeft + this.decodeOffset('newLineColumnOffset');
            bottom = this.lineBottom + this.decodeOffset('newLineRowOffset') - bitmap.height + 1;
            this.lineLeft = left;
            this.lineBottom = bottom;
            this.recentBottoms = [bottom, bottom, bottom];
        } else {
            left = this.previousRight + this.decodeOffset('sameLineColumnOffset');
            bottom = getMedian(this.recentBottoms) + this.decodeOffset('sameLineRowOffset');
            this.recentBottoms = [this.recentBottoms[1], this.recentBottoms[2], bottom];
        }
        this.previousRight = left + bitmap.width - 1;
        return { bitmap, left, bottom };
    }

    private decodeOffset(field: NumberField): number {
        return this.numbers.decodeNumber(field, MIN_CODED_NUMBER, MAX_CODED_NUMBER);
    }
}
