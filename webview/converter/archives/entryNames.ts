import { listLikelyEncodings } from '../text/decodeText';

export type DecodeName = (bytes: Uint8Array) => string;

// The upper half of code page 437, the default of the ZIP format, which TextDecoder lacks.
const CP437_UPPER_HALF =
    'ÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜ¢£¥₧ƒáíóúñÑªº¿⌐¬½¼¡«»░▒▓│┤╡╢╖╕╣║╗╝╜╛┐└┴┬├─┼╞╟╚╔╩╦╠═╬╧╨╤╥╙╘╒╓╫╪┘┌█▄▌▐▀αßΓπΣσµτΦΘΩδ∞φε∩≡±≥≤⌠⌡÷≈°∙·√ⁿ²■\u00a0';
const NOT_RUSSIAN_PATTERN = /[^\0-\x7fА-яЁё№]|[a-z][А-яЁё]|[А-яЁё][a-z]|[а-я][А-Я][а-я][А-Я]/;
const WESTERN_PATTERN = /^[\0-\x7fÀ-ÿ]*$/;
const MULTI_BYTE_ENCODING_PATTERN = /^(shift_jis|gb18030|big5|euc-kr|windows-1251)$/;

function decodeCp437(bytes: Uint8Array): string {
    return Array.from(
        bytes,
        (byte) => CP437_UPPER_HALF[byte - 0x80] ?? String.fromCharCode(byte),
    ).join('');
}

function createDecoder(encoding: string): DecodeName {
    const decoder = new TextDecoder(encoding);
    return (bytes) => decoder.decode(bytes);
}

/**
 * Chooses the encoding of ZIP entry names that lack the UTF-8 flag, given all of them joined.
 * Windows writes them in a DOS code page, and a few short names are too little for detection.
 */
export async function chooseNameDecoder(names: Uint8Array): Promise<DecodeName> {
    const decodesCleanly = (encoding: string): boolean =>
        !createDecoder(encoding)(names).includes('\uFFFD');
    if (decodesCleanly('utf-8')) return createDecoder('utf-8');
    if (!NOT_RUSSIAN_PATTERN.test(createDecoder('ibm866')(names))) return createDecoder('ibm866');
    const westernNames = decodeCp437(names);
    if (WESTERN_PATTERN.test(westernNames) && !/[À-ÿ]{3}/.test(westernNames)) return decodeCp437;

    const encoding = (await listLikelyEncodings(names)).find(
        (candidate) => MULTI_BYTE_ENCODING_PATTERN.test(candidate) && decodesCleanly(candidate),
    );
    return encoding ? createDecoder(encoding) : decodeCp437;
}
