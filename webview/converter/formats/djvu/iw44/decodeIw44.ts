import { ByteReader } from '../byteReader';
import { ZpDecoder } from '../codecs/zpDecoder';
import { assertWithinLimit, createDamageError } from '../errors';
import { createPixmap, MAX_IMAGE_PIXEL_COUNT, packColor, type Pixmap } from '../pixmap';
import { CoefficientStore } from './coefficientStore';
import { reconstructPlane, type Plane } from './inverseWavelet';
import { SliceDecoder } from './sliceDecoder';

export interface WaveletImage {
    readonly luminance: CoefficientStore;
    /** Cb and Cr, or none in a greyscale image. */
    readonly chrominance: readonly CoefficientStore[];
    readonly hasHalfSizeChrominance: boolean;
}

export const MAX_WAVELET_REDUCTION = 8;

function readImageHeader(reader: ByteReader) {
    const isGreyscale = reader.readUint(1) >= 0x80;
    const hasChrominanceField = reader.readUint(1) >= 2;
    const width = reader.readUint(2);
    const height = reader.readUint(2);
    const chrominanceField = hasChrominanceField ? reader.readUint(1) : 0x80;
    if (width * height === 0) throw createDamageError(`IW44 image is ${width}x${height}`);
    assertWithinLimit('IW44 pixel count', width * height, MAX_IMAGE_PIXEL_COUNT);
    return {
        width,
        height,
        isGreyscale,
        chrominanceDelay: chrominanceField & 0x7f,
        hasHalfSizeChrominance: chrominanceField < 0x80,
    };
}

/** Decodes the chunks of one colour layer, each refining the last (specification, appendix 1). */
export function decodeIw44(chunks: readonly Uint8Array[]): WaveletImage {
    const readers = chunks.map((chunk) => new ByteReader(chunk));
    const sliceCounts = readers.map((reader, index) => {
        const serialNumber = reader.readUint(1);
        if (serialNumber !== index) {
            throw createDamageError(`IW44 chunk ${index} has serial number ${serialNumber}`);
        }
        return reader.readUint(1);
    });
    const header = readImageHeader(readers[0]!);
    const createComponent = () =>
        new SliceDecoder(new CoefficientStore(header.width, header.height));
    const luminance = createComponent();
    const chrominance = header.isGreyscale ? [] : [createComponent(), createComponent()];

    let sliceIndex = 0;
    readers.forEach((reader, chunkIndex) => {
        const decoder = new ZpDecoder(reader.readRemainingBytes());
        for (let count = 0; count < sliceCounts[chunkIndex]!; count++, sliceIndex++) {
            luminance.decodeSlice(decoder);
            if (sliceIndex < header.chrominanceDelay) continue;
            for (const component of chrominance) component.decodeSlice(decoder);
        }
    });
    return {
        luminance: luminance.store,
        chrominance: chrominance.map((component) => component.store),
        hasHalfSizeChrominance: header.hasHalfSizeChrominance,
    };
}

/** Returns a sample as an integer from -128 to 127. */
function readSample({ samples }: Plane, index: number): number {
    return Math.max(-128, Math.min(127, (samples[index]! + 32) >> 6));
}

function clampChannel(value: number): number {
    return Math.max(0, Math.min(255, value));
}

/** Returns the pixels with each side divided by `reduction`, a power of two. */
export function renderWaveletImage(image: WaveletImage, reduction: number): Pixmap {
    const luminance = reconstructPlane(image.luminance, reduction);
    const { width, height } = luminance;
    const pixmap = createPixmap(width, height);
    const shift = image.hasHalfSizeChrominance && reduction === 1 ? 1 : 0;
    const [blue, red] = image.chrominance.map((store) =>
        reconstructPlane(store, reduction << shift),
    );

    for (let y = 0; y < height; y++) {
        for (let x = 0; x < width; x++) {
            const index = y * width + x;
            const luma = readSample(luminance, index);
            if (!blue || !red) {
                pixmap.pixels[index] = packColor(127 - luma, 127 - luma, 127 - luma);
                continue;
            }
            const chromaIndex = (y >> shift) * blue.width + (x >> shift);
            const cb = readSample(blue, chromaIndex);
            const cr = readSample(red, chromaIndex);
            const redOffset = cr + (cr >> 1);
            const base = luma + 128 - (cb >> 2);
            pixmap.pixels[index] = packColor(
                clampChannel(luma + 128 + redOffset),
                clampChannel(base - (redOffset >> 1)),
                clampChannel(base + 2 * cb),
            );
        }
    }
    return pixmap;
}
