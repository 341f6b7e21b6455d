export const BLOCK_SIDE = 32;
export const BUCKET_LENGTH = 16;
export const BUCKETS_PER_BLOCK = 64;

/**
 * The wavelet coefficients of one colour component. Most buckets hold only zeros, so a bucket gets
 * memory when it is first written. Until then its offset is 0, where `values` stays zero.
 */
export class CoefficientStore {
    readonly blockColumnCount: number;
    readonly blockCount: number;
    /** The offset in `values` of each bucket of each block. */
    readonly bucketOffsets: Uint32Array;
    values = new Int16Array(1024 * BUCKET_LENGTH);
    private usedLength = BUCKET_LENGTH;

    constructor(
        readonly width: number,
        readonly height: number,
    ) {
        this.blockColumnCount = Math.ceil(width / BLOCK_SIDE);
        this.blockCount = this.blockColumnCount * Math.ceil(height / BLOCK_SIDE);
        this.bucketOffsets = new Uint32Array(this.blockCount * BUCKETS_PER_BLOCK);
    }

    /** Returns the offset at which the bucket may be written. May replace `values`. */
    allocateBucket(bucketIndex: number): number {
        if (this.bucketOffsets[bucketIndex] === 0) {
            if (this.usedLength === this.values.length) {
                const values = new Int16Array(2 * this.values.length);
                values.set(this.values);
                this.values = values;
            }
            this.bucketOffsets[bucketIndex] = this.usedLength;
            this.usedLength += BUCKET_LENGTH;
        }
        return this.bucketOffsets[bucketIndex]!;
    }
}
