import { trimBitmap, type Bitmap, type Blit } from '../bitmap';
import { ZpDecoder } from '../codecs/zpDecoder';
import { assertWithinLimit, createDamageError } from '../errors';
import { BitmapDecoder } from './bitmapDecoder';
import { BlitPositioner, MAX_CODED_NUMBER, MIN_CODED_NUMBER } from './blitPositioner';
import { NumberDecoder } from './numberDecoder';

export interface Jb2Image {
    /** What a page that includes this stream as its dictionary can refer to. */
    readonly symbols: readonly Bitmap[];
    readonly blits: readonly Blit[];
}

const RECORD_TYPES = { start: 0, nonSymbol: 8, dictionaryOrReset: 9, comment: 10, end: 11 };

/** Record types 1 to 7. */
const SYMBOL_RECORDS = [
    { coding: 'direct', isDrawn: true, isKept: true },
    { coding: 'direct', isDrawn: false, isKept: true },
    { coding: 'direct', isDrawn: true, isKept: false },
    { coding: 'refinement', isDrawn: true, isKept: true },
    { coding: 'refinement', isDrawn: false, isKept: true },
    { coding: 'refinement', isDrawn: true, isKept: false },
    { coding: 'copy', isDrawn: true, isKept: false },
] as const;

// A few damaged bytes can describe unbounded work. Real pages stay far below these limits.
const MAX_RECORD_COUNT = 500_000;
const MAX_SYMBOL_PIXEL_COUNT = 100_000_000;

class Jb2Decoder {
    private readonly decoder: ZpDecoder;
    private readonly numbers: NumberDecoder;
    private readonly bitmaps: BitmapDecoder;
    private symbols: Bitmap[] = [];
    private symbolPixelCount = 0;

    constructor(bytes: Uint8Array) {
        this.decoder = new ZpDecoder(bytes);
        this.numbers = new NumberDecoder(this.decoder);
        this.bitmaps = new BitmapDecoder(this.decoder);
    }

    decodeImage(dictionary: readonly Bitmap[]): Jb2Image {
        const positioner = new BlitPositioner(
            this.decoder,
            this.numbers,
            this.decodeHeader(dictionary),
        );
        const blits: Blit[] = [];
        for (let recordCount = 1; ; recordCount++) {
            assertWithinLimit('JB2 record count', recordCount, MAX_RECORD_COUNT);
            const recordType = this.decodeRecordType();
            const symbolRecord = SYMBOL_RECORDS[recordType - 1];
            if (symbolRecord) {
                const bitmap = this.decodeSymbol(symbolRecord.coding);
                if (symbolRecord.isDrawn) blits.push(positioner.decodeRelativeBlit(bitmap));
                if (symbolRecord.isKept) this.symbols.push(trimBitmap(bitmap));
            } else if (recordType === RECORD_TYPES.nonSymbol) {
                blits.push(positioner.decodeAbsoluteBlit(this.decodeSymbol('direct')));
            } else if (recordType === RECORD_TYPES.dictionaryOrReset) {
                this.numbers.reset();
            } else if (recordType === RECORD_TYPES.comment) {
                this.skipComment();
            } else if (recordType === RECORD_TYPES.end) {
                return { symbols: this.symbols, blits };
            } else {
                throw createDamageError('JB2 stream has a second start record');
            }
        }
    }

    private decodeRecordType(): number {
        return this.numbers.decodeNumber('recordType', RECORD_TYPES.start, RECORD_TYPES.end);
    }

    /** Decodes the records up to the start record, and returns the image size. */
    private decodeHeader(dictionary: readonly Bitmap[]) {
        let recordType = this.decodeRecordType();
        if (recordType === RECORD_TYPES.dictionaryOrReset) {
            const symbolCount = this.numbers.decodeNumber('dictionarySize', 0, MAX_CODED_NUMBER);
            if (symbolCount > dictionary.length) {
                throw createDamageError(
                    `JB2 stream needs ${symbolCount} shared symbols, found ${dictionary.length}`,
                );
            }
            this.symbols = dictionary.slice(0, symbolCount);
            recordType = this.decodeRecordType();
        }
        if (recordType !== RECORD_TYPES.start) {
            throw createDamageError(`JB2 stream starts with record type ${recordType}`);
        }
        const width = this.numbers.decodeNumber('imageSize', 0, MAX_CODED_NUMBER);
        const height = this.numbers.decodeNumber('imageSize', 0, MAX_CODED_NUMBER);
        // The flag for image refinement, which no version of the format defines.
        this.decoder.decodeBit(new Uint8Array(1), 0);
        return { width, height };
    }

    private decodeSymbol(coding: 'direct' | 'refinement' | 'copy'): Bitmap {
        const { numbers, symbols } = this;
        if (coding === 'direct') {
            const width = numbers.decodeNumber('width', 0, MAX_CODED_NUMBER);
            const height = numbers.decodeNumber('height', 0, MAX_CODED_NUMBER);
            this.countSymbolPixels(width, height);
            return this.bitmaps.decodeDirect(width, height);
        }
        if (symbols.length === 0) throw createDamageError('JB2 record matches an empty library');
        const match = symbols[numbers.decodeNumber('symbolIndex', 0, symbols.length - 1)]!;
        if (coding === 'copy') {
            this.countSymbolPixels(match.width, match.height);
            return match;
        }
        const width =
            match.width +
            numbers.decodeNumber('widthDifference', MIN_CODED_NUMBER, MAX_CODED_NUMBER);
        const height =
            match.height +
            numbers.decodeNumber('heightDifference', MIN_CODED_NUMBER, MAX_CODED_NUMBER);
        this.countSymbolPixels(width, height);
        return this.bitmaps.decodeRefinement(width, height, match);
    }

    private countSymbolPixels(width: number, height: number): void {
        if (width < 0 || height < 0) throw createDamageError(`JB2 symbol is ${width}x${height}`);
        this.symbolPixelCount += (width + 2) * (height + 2);
        assertWithinLimit('JB2 symbol pixel count', this.symbolPixelCount, MAX_SYMBOL_PIXEL_COUNT);
    }

    private skipComment(): void {
        const length = this.numbers.decodeNumber('commentLength', 0, MAX_CODED_NUMBER);
        for (let index = 0; index < length; index++)
            this.numbers.decodeNumber('commentByte', 0, 255);
    }
}

/** Decodes a mask (`Sjbz`) or a shared dictionary (`Djbz`) (specification, appendix 2). */
export function decodeJb2(bytes: Uint8Array, dictionary: readonly Bitmap[]): Jb2Image {
    return new Jb2Decoder(bytes).decodeImage(dictionary);
}
