import { createDamageError } from './errors';

/** Reads big-endian fields in sequence. Reading past the end throws `fileDamaged`. */
export class ByteReader {
    private offset = 0;

    constructor(private readonly bytes: Uint8Array) {}

    get remainingLength(): number {
        return this.bytes.length - this.offset;
    }

    readBytes(length: number): Uint8Array {
        if (length > this.remainingLength) {
            throw createDamageError(`${length} bytes requested, ${this.remainingLength} remain`);
        }
        this.offset += length;
        return this.bytes.subarray(this.offset - length, this.offset);
    }

    readRemainingBytes(): Uint8Array {
        return this.readBytes(this.remainingLength);
    }

    readUint(byteCount: 1 | 2 | 3 | 4): number {
        return this.readBytes(byteCount).reduce((value, byte) => value * 256 + byte, 0);
    }

    readText(length: number): string {
        return new TextDecoder().decode(this.readBytes(length));
    }
}
