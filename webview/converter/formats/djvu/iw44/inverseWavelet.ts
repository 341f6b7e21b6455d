import {
    BLOCK_SIDE,
    BUCKET_LENGTH,
    BUCKETS_PER_BLOCK,
    type CoefficientStore,
} from './coefficientStore';

/** Fixed-point samples with six fractional bits. Row 0 is the bottom row. */
export interface Plane {
    readonly width: number;
    readonly height: number;
    readonly samples: Int16Array;
}

/** Parallel rows or columns of a plane. The steps are distances in `samples`. */
interface LineGroup {
    readonly isRows: boolean;
    readonly start: number;
    readonly lineCount: number;
    readonly lineStep: number;
    readonly sampleCount: number;
    readonly sampleStep: number;
}

/** Rows are transformed in groups that fit the processor's cache. */
const ROW_GROUP_SIZE = 32;

/** The even bits of a coefficient's index are its column in the block, in reverse order. */
function extractCoordinate(index: number): number {
    let coordinate = 0;
    for (let bit = 0; bit < 5; bit++) coordinate |= ((index >> (2 * bit)) & 1) << (4 - bit);
    return coordinate;
}
const BLOCK_COLUMNS = Uint8Array.from({ length: BLOCK_SIDE ** 2 }, (_, i) => extractCoordinate(i));
const BLOCK_ROWS = Uint8Array.from({ length: BLOCK_SIDE ** 2 }, (_, i) =>
    extractCoordinate(i >> 1),
);

function arrangeCoefficients(store: CoefficientStore, reduction: number): Plane {
    const width = Math.ceil(store.width / reduction);
    const height = Math.ceil(store.height / reduction);
    const samples = new Int16Array(width * height);
    const shift = Math.log2(reduction);
    for (let blockIndex = 0; blockIndex < store.blockCount; blockIndex++) {
        const left = (blockIndex % store.blockColumnCount) * BLOCK_SIDE;
        const bottom = Math.floor(blockIndex / store.blockColumnCount) * BLOCK_SIDE;
        for (let bucket = 0; bucket < BUCKETS_PER_BLOCK / reduction ** 2; bucket++) {
            const offset = store.bucketOffsets[blockIndex * BUCKETS_PER_BLOCK + bucket]!;
            for (let index = 0; offset !== 0 && index < BUCKET_LENGTH; index++) {
                const x = (left + BLOCK_COLUMNS[bucket * BUCKET_LENGTH + index]!) >> shift;
                const y = (bottom + BLOCK_ROWS[bucket * BUCKET_LENGTH + index]!) >> shift;
                if (x < width && y < height) samples[y * width + x] = store.values[offset + index]!;
            }
        }
    }
    return { width, height, samples };
}

/**
 * Returns the distance from sample `k` to the odd sample `index`, or 0 where that counts as zero.
 * In a row of 4 to 7 samples, the reference encoder repeats the last odd sample up to index 7. The
 * specification does not say so, but narrow layers in real files decode wrongly without it.
 */
function findNeighborStep(group: LineGroup, k: number, index: number): number {
    const { sampleCount, sampleStep, isRows } = group;
    if (index >= 0 && index < sampleCount) return (index - k) * sampleStep;
    const isRepeated = isRows && sampleCount >= 4 && index > 0 && index <= 7;
    return isRepeated ? ((sampleCount < 6 ? 3 : 5) - k) * sampleStep : 0;
}

/** Updates the even samples from their odd neighbours. */
function liftLines(samples: Int16Array, group: LineGroup): void {
    const { lineCount, lineStep, sampleCount, sampleStep } = group;
    for (let k = 0; k < sampleCount; k += 2) {
        const start = group.start + k * sampleStep;
        const farBefore = findNeighborStep(group, k, k - 3);
        const before = findNeighborStep(group, k, k - 1);
        const after = findNeighborStep(group, k, k + 1);
        const farAfter = findNeighborStep(group, k, k + 3);
        for (let i = start; i < start + lineCount * lineStep; i += lineStep) {
            const near = (before && samples[i + before]!) + (after && samples[i + after]!);
            const far =
                (farBefore && samples[i + farBefore]!) + (farAfter && samples[i + farAfter]!);
            samples[i]! -= (9 * near - far + 16) >> 5;
        }
    }
}

/** Adds to the odd samples their interpolation: cubic inside the line, and linear at its ends. */
function predictLines(samples: Int16Array, group: LineGroup): void {
    const { lineCount, lineStep, sampleCount, sampleStep } = group;
    for (let k = 1; k < sampleCount; k += 2) {
        const start = group.start + k * sampleStep;
        const isInside = k >= 3 && k + 3 < sampleCount;
        const nextStep = k + 1 < sampleCount ? sampleStep : -sampleStep;
        for (let i = start; i < start + lineCount * lineStep; i += lineStep) {
            const near = samples[i - sampleStep]! + samples[i + nextStep]!;
            samples[i]! += isInside
                ? (9 * near - samples[i - 3 * sampleStep]! - samples[i + 3 * sampleStep]! + 8) >> 4
                : (near + 1) >> 1;
        }
    }
}

function transformLines(samples: Int16Array, group: LineGroup): void {
    liftLines(samples, group);
    predictLines(samples, group);
}

/** Returns the image of `store` with each side divided by `reduction`, which is 1, 2, 4 or 8. */
export function reconstructPlane(store: CoefficientStore, reduction: number): Plane {
    const plane = arrangeCoefficients(store, reduction);
    for (let scale = BLOCK_SIDE / 2 / reduction; scale >= 1; scale /= 2) {
        const columnCount = Math.ceil(plane.width / scale);
        const rowCount = Math.ceil(plane.height / scale);
        const rowStep = scale * plane.width;
        transformLines(plane.samples, {
            isRows: false,
            start: 0,
            lineCount: columnCount,
            lineStep: scale,
            sampleCount: rowCount,
            sampleStep: rowStep,
        });
        for (let row = 0; row < rowCount; row += ROW_GROUP_SIZE) {
            transformLines(plane.samples, {
                isRows: true,
                start: row * rowStep,
                lineCount: Math.min(ROW_GROUP_SIZE, rowCount - row),
                lineStep: rowStep,
                sampleCount: columnCount,
                sampleStep: scale,
            });
        }
    }
    return plane;
}
