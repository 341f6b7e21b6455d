import { assertWithinLimit, createDamageError } from '../errors';
import { ZpDecoder } from './zpDecoder';

const MAX_BLOCK_LENGTH = 4 * 1024 ** 2;
const MAX_OUTPUT_LENGTH = 8 * 1024 ** 2;
const STATE_COUNT = 262;
const END_MARKER_RANK = 256;
const TRACKED_RANK_COUNT = 4;

/** Decodes a symbol's position in the move-to-front list. Small ranks take the fewest decisions. */
function decodeRank(decoder: ZpDecoder, states: Uint8Array, previousRank: number): number {
    const stateIndex = Math.min(previousRank, 2);
    if (decoder.decodeBit(states, stateIndex)) return 0;
    if (decoder.decodeBit(states, stateIndex + 3)) return 1;
    for (let minRank = 2; minRank < END_MARKER_RANK; minRank *= 2) {
        const firstStateIndex = minRank + 4;
        if (!decoder.decodeBit(states, firstStateIndex)) continue;
        let rank = 1;
        while (rank < minRank) rank = rank * 2 + decoder.decodeBit(states, firstStateIndex + rank);
        return rank;
    }
    return END_MARKER_RANK;
}

/** Decodes the last column of the Burrows-Wheeler matrix. */
function decodeSortedBlock(decoder: ZpDecoder, states: Uint8Array, length: number) {
    const decayShift = decoder.decodeRawBit() ? 1 + decoder.decodeRawBit() : 0;
    const symbols = Uint8Array.from({ length: 256 }, (_, symbol) => symbol);
    let frequencies = new Uint32Array(TRACKED_RANK_COUNT);
    let increment = 4;
    const block = new Uint8Array(length);
    let markerIndex = -1;
    let rank = 3;

    for (let index = 0; index < length; index++) {
        rank = decodeRank(decoder, states, rank);
        if (rank === END_MARKER_RANK) {
            markerIndex = index;
            continue;
        }
        const symbol = symbols[rank]!;
        block[index] = symbol;

        increment += increment >> decayShift;
        if (increment > 0x10000000) {
            increment >>= 24;
            frequencies = frequencies.map((value) => value >>> 24);
        }
        const frequency = increment + (rank < TRACKED_RANK_COUNT ? frequencies[rank]! : 0);
        let newRank = Math.min(rank, TRACKED_RANK_COUNT - 1);
        for (; newRank > 0 && frequency >= frequencies[newRank - 1]!; newRank--) {
            frequencies[newRank] = frequencies[newRank - 1]!;
        }
        frequencies[newRank] = frequency;
        symbols.copyWithin(newRank + 1, newRank, rank);
        symbols[newRank] = symbol;
    }
    return { block, markerIndex };
}

function invertBurrowsWheeler(block: Uint8Array, markerIndex: number): Uint8Array {
    const counts = new Uint32Array(256);
    const occurrenceIndexes = Uint32Array.from(block, (symbol, index) =>
        index === markerIndex ? 0 : counts[symbol]!++,
    );
    // The end marker sorts first.
    const firstRows = new Uint32Array(256).fill(1);
    for (let symbol = 1; symbol < 256; symbol++) {
        firstRows[symbol] = firstRows[symbol - 1]! + counts[symbol - 1]!;
    }

    const output = new Uint8Array(block.length - 1);
    let row = 0;
    for (let index = output.length - 1; index >= 0; index--) {
        output[index] = block[row]!;
        row = firstRows[block[row]!]! + occurrenceIndexes[row]!;
    }
    if (row !== markerIndex) throw createDamageError('BZZ block does not end at its marker');
    return output;
}

/** Decompresses BZZ, the general-purpose codec of DjVu (specification, appendix 4). */
export function decompressBzz(bytes: Uint8Array): Uint8Array {
    const decoder = new ZpDecoder(bytes);
    const states = new Uint8Array(STATE_COUNT);
    let output = new Uint8Array(0);
    for (;;) {
        let blockLength = 0;
        for (let bit = 0; bit < 24; bit++) blockLength = blockLength * 2 + decoder.decodeRawBit();
        if (blockLength === 0) return output;
        if (blockLength > MAX_BLOCK_LENGTH) {
            throw createDamageError(`BZZ block length ${blockLength} exceeds ${MAX_BLOCK_LENGTH}`);
        }
        assertWithinLimit('BZZ output length', output.length + blockLength, MAX_OUTPUT_LENGTH);

        const { block, markerIndex } = decodeSortedBlock(decoder, states, blockLength);
        const longerOutput = new Uint8Array(output.length + blockLength - 1);
        longerOutput.set(output);
        longerOutput.set(invertBurrowsWheeler(block, markerIndex), output.length);
        output = longerOutput;
    }
}
