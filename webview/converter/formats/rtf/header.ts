import { findControlWord, findGroup, isControlWord, joinText } from './parseGroups';
import type { RtfNode } from './parseGroups';

const SYMBOL_CHARSET = 2;

const CODE_PAGE_BY_CHARSET: Record<number, number> = {
    77: 10000,
    128: 932,
    129: 949,
    134: 936,
    136: 950,
    161: 1253,
    162: 1254,
    163: 1258,
    177: 1255,
    178: 1256,
    186: 1257,
    204: 1251,
    222: 874,
    238: 1250,
};
const ENCODING_BY_CODE_PAGE: Record<number, string> = {
    866: 'ibm866',
    874: 'windows-874',
    932: 'shift_jis',
    936: 'gbk',
    949: 'euc-kr',
    950: 'big5',
    10000: 'macintosh',
    10007: 'x-mac-cyrillic',
    65001: 'utf-8',
};

export interface RtfHeader {
    readonly defaultFont: number;
    readonly defaultDecoder: TextDecoder;
    readonly decoderByFont: ReadonlyMap<number, TextDecoder>;
    readonly symbolFonts: ReadonlySet<number>;
    readonly headingLevelByStyle: ReadonlyMap<number, number>;
}

function createDecoder(codePage: number): TextDecoder {
    const isWindowsCodePage = codePage >= 1250 && codePage <= 1258;
    return new TextDecoder(
        ENCODING_BY_CODE_PAGE[codePage] ?? `windows-${isWindowsCodePage ? codePage : 1252}`,
    );
}

function readHeadingStyles(root: RtfNode[]): Map<number, number> {
    const levels = new Map<number, number>();
    for (const style of findGroup(root, 'stylesheet')?.filter((node) => Array.isArray(node)) ??
        []) {
        const name = joinText(style);
        const level = /^\s*heading ([1-6])\b/i.exec(name)?.[1];
        const styleNumber = findControlWord(style, 's')?.parameter;
        if (level && styleNumber) levels.set(styleNumber, Number(level));
    }
    return levels;
}

/** Reads the tables that the text refers to. A font's character set overrides the code page. */
export function readHeader(root: RtfNode[]): RtfHeader {
    const decoderByFont = new Map<number, TextDecoder>();
    const symbolFonts = new Set<number>();
    let font = 0;
    for (const { word, parameter = 0 } of findGroup(root, 'fonttbl')
        ?.flat()
        .filter(isControlWord) ?? []) {
        const codePage = CODE_PAGE_BY_CHARSET[parameter];
        if (word === 'f') font = parameter;
        if (word === 'fcharset' && codePage) decoderByFont.set(font, createDecoder(codePage));
        if (word === 'fcharset' && parameter === SYMBOL_CHARSET) symbolFonts.add(font);
    }
    const platformCodePage = findControlWord(root, 'mac') ? 10000 : 1252;
    return {
        defaultFont: findControlWord(root, 'deff')?.parameter ?? 0,
        defaultDecoder: createDecoder(
            findControlWord(root, 'ansicpg')?.parameter ?? platformCodePage,
        ),
        decoderByFont,
        symbolFonts,
        headingLevelByStyle: readHeadingStyles(root),
    };
}
