import type { ZpDecoder } from '../codecs/zpDecoder';
import { assertWithinLimit } from '../errors';

const FIELD_NAMES = [
    'recordType',
    'imageSize',
    'dictionarySize',
    'symbolIndex',
    'width',
    'height',
    'widthDifference',
    'heightDifference',
    'column',
    'row',
    'sameLineColumnOffset',
    'sameLineRowOffset',
    'newLineColumnOffset',
    'newLineRowOffset',
    'commentLength',
    'commentByte',
] as const;
export type NumberField = (typeof FIELD_NAMES)[number];

/** Encoders reset the trees at 20,000 nodes. Those from before 1999 never do. */
const MAX_NODE_COUNT = 2 ** 18;

/** Decodes integers as binary decisions. Each field has its own tree of probability states. */
export class NumberDecoder {
    private readonly states = new Uint8Array(MAX_NODE_COUNT);
    /** The two children of each node, or 0 for none yet. The first nodes are the fields' roots. */
    private readonly children = new Uint32Array(2 * MAX_NODE_COUNT);
    private nodeCount: number = FIELD_NAMES.length;
    private node = 0;
    private min = 0;
    private max = 0;

    constructor(private readonly decoder: ZpDecoder) {}

    reset(): void {
        this.states.fill(0, 0, this.nodeCount);
        this.children.fill(0, 0, 2 * this.nodeCount);
        this.nodeCount = FIELD_NAMES.length;
    }

    /** Decodes the sign, then the range 0, 1-2, 3-6 and so on, then the value within the range. */
    decodeNumber(field: NumberField, min: number, max: number): number {
        this.node = FIELD_NAMES.indexOf(field);
        this.min = min;
        this.max = max;
        const isNegative = !this.decodeIsAtLeast(0);
        if (isNegative) {
            this.min = -max - 1;
            this.max = -min - 1;
        }

        let magnitude = 0;
        while (this.decodeIsAtLeast(2 * magnitude + 1)) magnitude = 2 * magnitude + 1;
        for (let step = (magnitude + 1) >> 1; step > 0; step >>= 1) {
            if (this.decodeIsAtLeast(magnitude + step)) magnitude += step;
        }
        return isNegative ? -magnitude - 1 : magnitude;
    }

    /** Reads no bit where the bounds already give the answer. */
    private decodeIsAtLeast(cutoff: number): boolean {
        const isAtLeast =
            this.min >= cutoff ||
            (this.max >= cutoff && this.decoder.decodeBit(this.states, this.node) === 1);
        const childIndex = 2 * this.node + (isAtLeast ? 1 : 0);
        if (this.children[childIndex] === 0) {
            assertWithinLimit('JB2 number context count', this.nodeCount + 1, MAX_NODE_COUNT);
            this.children[childIndex] = this.nodeCount++;
        }
        this.node = this.children[childIndex]!;
        return isAtLeast;
    }
}
