const SAMPLE_SIZE = 1024 ** 2;

/** Tolerates damaged bytes. Returns false for ASCII, which is valid in most encodings. */
export function isMostlyValidUtf8(bytes: Uint8Array): boolean {
    const sample = new TextDecoder().decode(bytes.subarray(0, SAMPLE_SIZE));
    const nonAsciiText = sample.replace(/[\0-\x7f]+/g, '');
    return nonAsciiText.replaceAll('\uFFFD', '').length > nonAsciiText.length / 2;
}
