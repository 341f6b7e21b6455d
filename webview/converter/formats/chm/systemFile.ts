const VERSION_SIZE = 4;
const RECORD_HEADER_SIZE = 4;
const RECORD_CODES = { contentsPath: 0, defaultTopicPath: 2, title: 3, locale: 4 } as const;

const TRADITIONAL_CHINESE_LOCALES = [0x0404, 0x0c04, 0x1404];
const CYRILLIC_SERBIAN_LOCALE = 0x0c1a;
/** The primary language ids that use each Windows code page other than the Western one. */
const LANGUAGES_BY_ENCODING: Record<string, readonly number[]> = {
    gbk: [0x04],
    shift_jis: [0x11],
    'euc-kr': [0x12],
    'windows-874': [0x1e],
    'windows-1250': [0x05, 0x0e, 0x15, 0x18, 0x1a, 0x1b, 0x1c, 0x24],
    'windows-1251': [0x02, 0x19, 0x22, 0x23, 0x2f, 0x3f, 0x40, 0x44, 0x50],
    'windows-1253': [0x08],
    'windows-1254': [0x1f, 0x2c],
    'windows-1255': [0x0d],
    'windows-1256': [0x01, 0x20, 0x29],
    'windows-1257': [0x25, 0x26, 0x27],
    'windows-1258': [0x2a],
};

/** The strings are undecoded, and empty where the file has no such record. */
export interface SystemFile {
    readonly contentsPath: Uint8Array;
    readonly defaultTopicPath: Uint8Array;
    readonly title: Uint8Array;
    /** Absent for Western locales, since compilers write US English whatever the text's language. */
    readonly encoding?: string;
}

function findEncoding(localeId: number): string | undefined {
    if (TRADITIONAL_CHINESE_LOCALES.includes(localeId)) return 'big5';
    if (localeId === CYRILLIC_SERBIAN_LOCALE) return 'windows-1251';
    return Object.entries(LANGUAGES_BY_ENCODING).find(([, languages]) =>
        languages.includes(localeId & 0x3ff),
    )?.[0];
}

/** Parses the `#SYSTEM` entry: a version, then records of a 16-bit code, a 16-bit size and data. */
export function parseSystemFile(bytes: Uint8Array): SystemFile {
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
    const records = new Map<number, Uint8Array>();
    for (let offset = VERSION_SIZE; offset + RECORD_HEADER_SIZE <= bytes.length;) {
        const start = offset + RECORD_HEADER_SIZE;
        const end = start + view.getUint16(offset + 2, true);
        records.set(view.getUint16(offset, true), bytes.subarray(start, end));
        offset = end;
    }

    function getString(code: number): Uint8Array {
        const data = records.get(code) ?? new Uint8Array();
        return data.includes(0) ? data.subarray(0, data.indexOf(0)) : data;
    }

    const [localeLow = 0, localeHigh = 0] = records.get(RECORD_CODES.locale) ?? [];
    return {
        contentsPath: getString(RECORD_CODES.contentsPath),
        defaultTopicPath: getString(RECORD_CODES.defaultTopicPath),
        title: getString(RECORD_CODES.title),
        encoding: findEncoding(localeLow | (localeHigh << 8)),
    };
}
