import { createBitmap, type Bitmap } from '../bitmap';
import { ByteReader } from '../byteReader';
import { assertWithinLimit, createDamageError } from '../errors';
import { MAX_IMAGE_PIXEL_COUNT } from '../pixmap';
import { MAX_CODE_LENGTH, MODE_TABLE, RUN_TABLES, type CodeTable } from './mmrCodes';

const INVERTED_FLAG = 0b01;
const STRIPED_FLAG = 0b10;

class CodeReader {
    private bitOffset = 0;

    constructor(private readonly bytes: Uint8Array) {}

    readCode<Value>(table: CodeTable<Value>): Value {
        let code = 1;
        for (let length = 0; length < MAX_CODE_LENGTH; length++, this.bitOffset++) {
            const byte = this.bytes[this.bitOffset >> 3] ?? 0;
            code = 2 * code + ((byte >> (7 - (this.bitOffset & 7))) & 1);
            const value = table.get(code);
            if (value === undefined) continue;
            this.bitOffset += 1;
            return value;
        }
        throw createDamageError(`invalid MMR code before bit ${this.bitOffset}`);
    }

    readRunLength(color: number): number {
        let runLength = 0;
        for (;;) {
            const part = this.readCode(RUN_TABLES[color]!);
            runLength += part;
            if (part < 64) return runLength;
        }
    }
}

/** Returns the columns at which the colour changes. A row starts white. */
function decodeRow(reader: CodeReader, changesAbove: readonly number[], width: number): number[] {
    const changes: number[] = [];
    let x = -1;
    let aboveIndex = 0;
    while (x < width) {
        // Finds the first change above that lies right of x and leads to the opposite colour.
        const color = changes.length % 2;
        aboveIndex = Math.max(0, aboveIndex - 2);
        while (aboveIndex % 2 !== color || (changesAbove[aboveIndex] ?? width) <= x)
            aboveIndex += 1;

        const mode = reader.readCode(MODE_TABLE);
        if (mode === 'pass') {
            x = changesAbove[aboveIndex + 1] ?? width;
        } else if (mode === 'horizontal') {
            const firstChange = Math.max(x, 0) + reader.readRunLength(color);
            x = firstChange + reader.readRunLength(1 - color);
            changes.push(firstChange, x);
        } else {
            const change = (changesAbove[aboveIndex] ?? width) + mode;
            if (change < Math.max(x, 0))
                throw createDamageError(`MMR run ends at column ${change}`);
            x = change;
            changes.push(x);
        }
    }
    return changes;
}

/** Decodes an `Smmr` mask, which is coded like a Group 4 fax. */
export function decodeMmr(chunk: Uint8Array): Bitmap {
    const header = new ByteReader(chunk);
    if (header.readText(3) !== 'MMR') throw createDamageError('Smmr signature is missing');
    const flags = header.readUint(1);
    const width = header.readUint(2);
    const height = header.readUint(2);
    assertWithinLimit('MMR pixel count', width * height, MAX_IMAGE_PIXEL_COUNT);
    const isStriped = (flags & STRIPED_FLAG) !== 0;
    const stripeHeight = isStriped ? header.readUint(2) : height;

    const bitmap = createBitmap(width, height);
    for (let stripeTop = 0; stripeTop < height; stripeTop += stripeHeight) {
        const reader = new CodeReader(
            header.readBytes(isStriped ? header.readUint(4) : header.remainingLength),
        );
        let changes: number[] = [];
        for (let y = stripeTop; y < Math.min(height, stripeTop + stripeHeight); y++) {
            changes = decodeRow(reader, changes, width);
            const row = bitmap.pixels.subarray((height - 1 - y) * width, (height - y) * width);
            const edges = flags & INVERTED_FLAG ? [0, ...changes] : changes;
            for (let index = 0; index < edges.length; index += 2)
                row.fill(1, edges[index], edges[index + 1]);
        }
    }
    return bitmap;
}
