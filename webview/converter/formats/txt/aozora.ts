// The notation of Aozora Bunko: https://www.aozora.gr.jp/annotation/
const NOTATION_SIGN = /［＃|\p{sc=Han}《[ぁ-ゖ]+》/u;
const NOTATION_LEGEND = /^-{20,}\s+【テキスト中に現れる記号について】[^]*?^-{20,}/m;
const RUBY =
    /｜([^｜《]{1,50})《([^》]{1,50})》|([\p{sc=Han}々〆ヶ※]{1,20}|[A-Za-zＡ-Ｚａ-ｚ]{1,30})《([^》]{1,50})》/gu;
const UNICODE_CHARACTER_NOTE = /※［＃[^］]{0,100}?U\+([\dA-F]{4,5})[^］]{0,100}］/g;
const NOTE = /［＃[^］]{0,200}］/g;
const DETECTION_LENGTH = 20_000;

export function isAozoraText(text: string): boolean {
    return NOTATION_SIGN.test(text.slice(0, DETECTION_LENGTH));
}

export function removeAozoraLegend(text: string): string {
    return text.replace(NOTATION_LEGEND, '');
}

export function getAozoraHeadingLevel(line: string): 1 | 2 | undefined {
    if (line.includes('大見出し］')) return 1;
    return /[中小]見出し］/.test(line) ? 2 : undefined;
}

/** Converts the ruby in HTML-escaped text to markup and drops the typesetter's notes. */
export function renderAozoraNotation(html: string): string {
    return html
        .replace(UNICODE_CHARACTER_NOTE, (_note, hex: string) => `&#x${hex};`)
        .replace(NOTE, '')
        .replace(RUBY, '<ruby>$1$3<rt>$2$4</rt></ruby>');
}
