import { createDamageError } from '../errors';
import {
    ADAPTATION_THRESHOLDS,
    INTERVAL_STEPS,
    STATES_AFTER_IMPROBABLE,
    STATES_AFTER_PROBABLE,
} from './zpTables';

/** An encoder may omit trailing 1 bits. A stream that needs many more than that is truncated. */
const MAX_PADDING_BYTE_COUNT = 32;

/** The adaptive binary arithmetic decoder of every DjVu codec (specification, appendix 3). */
export class ZpDecoder {
    /** The registers A and C of the specification. */
    private interval = 0;
    private code = 0;
    private byteOffset = 0;
    private currentByte = 0;
    private unreadBitCount = 0;

    constructor(private readonly bytes: Uint8Array) {
        for (let index = 0; index < 16; index++) this.code = (this.code << 1) | this.readBit();
    }

    /** Decodes one bit, and adapts the probability state `states[index]`. */
    decodeBit(states: Uint8Array, index: number): number {
        const state = states[index]!;
        const probableBit = state & 1;
        let split = this.interval + INTERVAL_STEPS[state]!;
        if (split < 0x8000 && split <= this.code) {
            this.interval = split;
            return probableBit;
        }
        split = Math.min(split, 0x6000 + ((split + this.interval) >> 2));
        if (split > this.code) {
            states[index] = STATES_AFTER_IMPROBABLE[state]!;
        } else if (this.interval >= ADAPTATION_THRESHOLDS[state]!) {
            states[index] = STATES_AFTER_PROBABLE[state]!;
        }
        return probableBit ^ this.decodeAtSplit(split);
    }

    /** Decodes one bit without a state, as BZZ does. */
    decodeRawBit(): number {
        return this.decodeAtSplit(0x8000 + (this.interval >> 1));
    }

    /** Decodes one bit without a state, as IW44 does. */
    decodeWaveletBit(): number {
        return this.decodeAtSplit(0x8000 + ((3 * this.interval) >> 3));
    }

    /** Returns 1 if the code lies below `split`, which is the less probable side. */
    private decodeAtSplit(split: number): number {
        const isImprobable = split > this.code;
        if (isImprobable) {
            this.interval += 0x10000 - split;
            this.code += 0x10000 - split;
        } else {
            this.interval = split;
        }
        while (this.interval >= 0x8000) {
            this.interval = (this.interval << 1) & 0xffff;
            this.code = ((this.code << 1) & 0xffff) | this.readBit();
        }
        return isImprobable ? 1 : 0;
    }

    private readBit(): number {
        if (this.unreadBitCount === 0) {
            if (this.byteOffset >= this.bytes.length + MAX_PADDING_BYTE_COUNT) {
                throw createDamageError(`ZP stream of ${this.bytes.length} bytes is truncated`);
            }
            this.currentByte = this.bytes[this.byteOffset++] ?? 0xff;
            this.unreadBitCount = 8;
        }
        return (this.currentByte >> --this.unreadBitCount) & 1;
    }
}
