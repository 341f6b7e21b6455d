import type { ZpDecoder } from '../codecs/zpDecoder';
import { BUCKET_LENGTH, BUCKETS_PER_BLOCK, type CoefficientStore } from './coefficientStore';

/** The first bucket of each of the ten bands, and the end of the last. */
const BAND_STARTS = [0, 1, 2, 3, 4, 8, 12, 16, 32, 48, 64];
const BAND_COUNT = 10;

/** Initial step sizes as powers of two: one per coefficient in band 0, one per band above. */
const FIRST_BAND_EXPONENTS = [14, 15, 15, 16, 16, 16, 16, 16, 16, 16, 16, 16, 17, 17, 17, 17];
const HIGHER_BAND_EXPONENTS = [17, 17, 18, 18, 18, 19, 18, 18, 19];
const MAX_STEP_SIZE = 0x7fff;

/** Decodes one colour component. Each slice adds one bit of precision to one band of every block. */
export class SliceDecoder {
    private readonly blockState = new Uint8Array(1);
    private readonly bucketStates = new Uint8Array(8 * BAND_COUNT);
    private readonly activationStates = new Uint8Array(16);
    private readonly refinementState = new Uint8Array(1);
    private sliceIndex = 0;
    private band = 0;
    /** Per coefficient of a bucket. 0 where the current slice does not code the coefficient. */
    private readonly stepSizes = new Int32Array(BUCKET_LENGTH);
    /** Sets of coefficients, one bit each: those with a step size, and per bucket the non-zero ones. */
    private codedMask = 0;
    private readonly activeMasks = new Uint16Array(16);

    constructor(readonly store: CoefficientStore) {}

    decodeSlice(decoder: ZpDecoder): void {
        this.startSlice();
        if (this.codedMask === 0) return;
        for (let blockIndex = 0; blockIndex < this.store.blockCount; blockIndex++) {
            this.decodeBlockBand(decoder, blockIndex * BUCKETS_PER_BLOCK);
        }
    }

    private startSlice(): void {
        const cycle = Math.floor(this.sliceIndex / BAND_COUNT);
        this.band = this.sliceIndex++ % BAND_COUNT;
        this.codedMask = 0;
        for (let index = 0; index < BUCKET_LENGTH; index++) {
            const exponent =
                this.band === 0
                    ? FIRST_BAND_EXPONENTS[index]!
                    : HIGHER_BAND_EXPONENTS[this.band - 1]!;
            const stepSize = Math.floor(2 ** (exponent - cycle));
            this.stepSizes[index] = stepSize > MAX_STEP_SIZE ? 0 : stepSize;
            if (this.stepSizes[index]) this.codedMask |= 1 << index;
        }
    }

    private decodeBlockBand(decoder: ZpDecoder, blockStart: number): void {
        const { activeMasks, band, codedMask } = this;
        const firstBucket = BAND_STARTS[band]!;
        const bucketCount = BAND_STARTS[band + 1]! - firstBucket;
        const bandStart = blockStart + firstBucket;
        let isBandActive = false;
        for (let bucket = 0; bucket < bucketCount; bucket++) {
            activeMasks[bucket] = this.findNonZeroMask(bandStart + bucket) & codedMask;
            isBandActive ||= activeMasks[bucket] !== 0;
        }
        if (bucketCount === 16 && !isBandActive && !decoder.decodeBit(this.blockState, 0)) return;

        let changedBuckets = 0;
        for (let bucket = 0; bucket < bucketCount; bucket++) {
            if (activeMasks[bucket] === codedMask) continue;
            const parentCount =
                band === 0 ? 0 : this.countParents(blockStart, firstBucket + bucket);
            const stateIndex = 8 * band + (isBandActive ? 4 : 0) + parentCount;
            changedBuckets |= decoder.decodeBit(this.bucketStates, stateIndex) << bucket;
        }
        for (let bucket = 0; changedBuckets >> bucket !== 0; bucket++) {
            if ((changedBuckets >> bucket) & 1) {
                this.activateCoefficients(decoder, bandStart + bucket, activeMasks[bucket]!);
            }
        }
        for (let bucket = 0; isBandActive && bucket < bucketCount; bucket++) {
            this.refineCoefficients(decoder, bandStart + bucket, activeMasks[bucket]!);
        }
    }

    private findNonZeroMask(bucketIndex: number): number {
        const { bucketOffsets, values } = this.store;
        const offset = bucketOffsets[bucketIndex]!;
        if (offset === 0) return 0;
        let mask = 0;
        for (let index = 0; index < BUCKET_LENGTH; index++) {
            if (values[offset + index] !== 0) mask |= 1 << index;
        }
        return mask;
    }

    /** Counts, up to 3, the non-zero ones of the four coarser coefficients that cover `bucket`. */
    private countParents(blockStart: number, bucket: number): number {
        const { bucketOffsets, values } = this.store;
        const offset = bucketOffsets[blockStart + (bucket >> 2)]! + 4 * (bucket & 3);
        let count = 0;
        for (let index = 0; index < 4; index++) if (values[offset + index] !== 0) count += 1;
        return Math.min(count, 3);
    }

    /** Decodes which zero coefficients become non-zero, and their signs. */
    private activateCoefficients(
        decoder: ZpDecoder,
        bucketIndex: number,
        activeMask: number,
    ): void {
        const offset = this.store.allocateBucket(bucketIndex);
        const candidateMask = this.codedMask & ~activeMask;
        let candidateCount = 0;
        for (let mask = candidateMask; mask !== 0; mask &= mask - 1) candidateCount += 1;

        for (let index = 0; index < BUCKET_LENGTH; index++) {
            if (!((candidateMask >> index) & 1)) continue;
            const stateIndex = (activeMask ? 8 : 0) + Math.min(candidateCount, 7);
            if (decoder.decodeBit(this.activationStates, stateIndex)) {
                const stepSize = this.stepSizes[index]!;
                const magnitude = stepSize + (stepSize >> 1) - (stepSize >> 3);
                this.store.values[offset + index] = decoder.decodeWaveletBit()
                    ? -magnitude
                    : magnitude;
                candidateCount = 0;
            } else if (candidateCount > 0) {
                candidateCount -= 1;
            }
        }
    }

    /** Decodes one more bit of each coefficient that was non-zero before this slice. */
    private refineCoefficients(decoder: ZpDecoder, bucketIndex: number, activeMask: number): void {
        const { bucketOffsets, values } = this.store;
        const offset = bucketOffsets[bucketIndex]!;
        for (let index = 0; activeMask >> index !== 0; index++) {
            if (!((activeMask >> index) & 1)) continue;
            const stepSize = this.stepSizes[index]!;
            const value = values[offset + index]!;
            let magnitude = Math.abs(value);
            let increases: number;
            if (magnitude <= 3 * stepSize) {
                magnitude += stepSize >> 2;
                increases = decoder.decodeBit(this.refinementState, 0);
            } else {
                increases = decoder.decodeWaveletBit();
            }
            magnitude += (stepSize >> 1) - (increases ? 0 : stepSize);
            values[offset + index] = value < 0 ? -magnitude : magnitude;
        }
    }
}
