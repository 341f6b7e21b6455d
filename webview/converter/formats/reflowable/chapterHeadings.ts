export const MAX_HEADING_LENGTH = 100;
/** This many headings in a row are a table of contents. "Book, Part, Chapter" makes only three. */
const MIN_CONTENTS_RUN_LENGTH = 4;

const PART_WORDS =
    'part|book|volume|act|часть|книга|том|частина|teil|buch|partie|livre|tome|parte|libro|livro|' +
    'deel|część|księga|část|μέρος|phần|quyển';
const CHAPTER_WORDS =
    'chapter|letter|canto|stave|глава|розділ|раздзел|kapitel|kapittel|chapitre|cap[ií]tulo|' +
    'capitolo|capitolul|hoofdstuk|rozdział|kapitola|poglavlje|fejezet|luku|bölüm|bab|chương|' +
    'κεφάλαιο|الفصل|فصل|פרק|अध्याय|บทที่';
const NUMBER_WORDS =
    '(?:twenty|thirty|forty|fifty|sixty|seventy|eighty|ninety)(?:[- ]\\p{L}+)?|' +
    'one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|\\p{L}+teen(?:th)?|' +
    '(?:the )?(?:first|second|third|(?:four|fif|six|seven|eigh|nin|ten|eleven|twelf)th|last)|' +
    '(?:\\p{L}+дцать )?(?:перв|втор|трет|четв[её]рт|пят|шест|седьм|восьм|девят|десят|\\p{L}+дцат)' +
    '(?:ая|ья|ый|ой|ий)|premi(?:er|ère)|\\p{L}+ième|primero|primeiro|primo';
const ROMAN_NUMBER = '(?=[ivxlc])c{0,3}(?:xc|xl|l?x{0,3})(?:ix|iv|v?i{0,3})';
const NUMBER = `(?:\\p{Nd}+|${ROMAN_NUMBER}|${NUMBER_WORDS})(?![\\p{L}\\p{Nd}])`;
const CJK_NUMBER = '[\\d０-９零〇一二两兩三四五六七八九十百千万]+';
const CJK_TITLE = '(?:[\\s:：、.·].*|[^。，！？]{0,20})$';

const PART_PATTERNS = [
    new RegExp(`^(?:${PART_WORDS})\\s+${NUMBER}(?<title>.*)`, 'iu'),
    new RegExp(`^(?:第\\s*${CJK_NUMBER}\\s*[卷巻部篇編]|卷${CJK_NUMBER})${CJK_TITLE}`, 'u'),
];
const CHAPTER_PATTERNS = [
    new RegExp(`^(?:${CHAPTER_WORDS})\\s*${NUMBER}(?<title>.*)`, 'iu'),
    new RegExp(`^(?:\\d+\\.|\\p{L}+tes)\\s+(?:${CHAPTER_WORDS})(?!\\p{L})(?<title>.*)`, 'iu'),
    new RegExp(`^第\\s*${CJK_NUMBER}\\s*[章回节節話话幕]${CJK_TITLE}`, 'u'),
    /^제\s*\d+\s*[장화](?:[\s.:].*)?$/u,
    /^(?:序章|序言|楔子|引子|尾声|尾聲|后记|後記|終章|终章|番外|プロローグ|エピローグ|あとがき)(?:[\s:：].*)?$/u,
];
const SECTION_NAME =
    /^(?:prologue|epilogue|preface|foreword|afterword|introduction|пролог|эпилог|предисловие|послесловие|prolog|epilog|vorwort|préface|épilogue|pr[óo]logo|ep[íi]logo)(?:\s*[.:—–].*)?$/iu;
const BARE_NUMBER = /^(?:[IVXL]{1,8}(?:\.(?:\s+\p{Lu}[^.]*\.?)?)?|\d{1,3}\.?)$/u;
const UPPER_CASE_TITLE = /^\p{Lu}{2}[\p{Lu}\d\s,'’:-]{2,58}$/u;
/** "Chapter 3 was the hardest" and "Part one, he said" are prose. */
const SENTENCE_CONTINUATION = /^(?:\s*\p{Ll}|[,;)’'])/u;

export type HeadingLevel = 1 | 2;

function matchesHeading(patterns: readonly RegExp[], text: string): boolean {
    return patterns.some((pattern) => {
        const match = pattern.exec(text);
        return match !== null && !SENTENCE_CONTINUATION.test(match.groups?.title ?? '');
    });
}

function getNamedHeadingLevel(text: string): HeadingLevel | undefined {
    if (matchesHeading(PART_PATTERNS, text)) return 1;
    return matchesHeading(CHAPTER_PATTERNS, text) ? 2 : undefined;
}

function findMatches(
    paragraphs: readonly string[],
    getLevel: (text: string) => HeadingLevel | undefined,
): Map<number, HeadingLevel> {
    const levels = new Map<number, HeadingLevel>();
    paragraphs.forEach((paragraph, index) => {
        if (paragraph.length > MAX_HEADING_LENGTH) return;
        const text = paragraph.trim();
        if (/^\p{Ll}/u.test(text)) return;
        const level = SECTION_NAME.test(text) ? 2 : getLevel(text);
        if (level) levels.set(index, level);
    });
    removeContentsRuns(levels, paragraphs);
    return levels;
}

function removeContentsRuns(
    levels: Map<number, HeadingLevel>,
    paragraphs: readonly string[],
): void {
    const getKey = (index: number) =>
        paragraphs[index]
            ?.toLowerCase()
            .match(/[\p{L}\d]+/gu)
            ?.slice(0, 2)
            .join();
    for (const start of levels.keys()) {
        let end = start + 1;
        // The first entry repeats where the contents ends and the text begins.
        while (levels.has(end) && getKey(end) !== getKey(start)) end += 1;
        if (end - start < MIN_CONTENTS_RUN_LENGTH) continue;
        for (let index = start; index < end; index += 1) levels.delete(index);
    }
}

/**
 * Returns the level of each heading by its index in `paragraphs`, which are not blank. Named
 * headings ("Chapter 3") are preferred, then bare numbers, then lines in upper case.
 */
export function findChapterHeadings(paragraphs: readonly string[]): Map<number, HeadingLevel> {
    const namedHeadings = findMatches(paragraphs, getNamedHeadingLevel);
    const countNumbered = (levels: Map<number, HeadingLevel>) =>
        [...levels].filter(
            ([index, level]) => level === 2 && !SECTION_NAME.test(paragraphs[index]?.trim() ?? ''),
        ).length;
    if (countNumbered(namedHeadings) > 0) return namedHeadings;

    for (const pattern of [BARE_NUMBER, UPPER_CASE_TITLE]) {
        const headings = findMatches(
            paragraphs,
            (text) => getNamedHeadingLevel(text) ?? (pattern.test(text) ? 2 : undefined),
        );
        // A match with one paragraph under it is a note's number or a speaker's name.
        for (const [index, level] of [...headings]) {
            if (level === 2 && (headings.has(index + 2) || index + 2 >= paragraphs.length))
                headings.delete(index);
        }
        const headingCount = countNumbered(headings);
        // Denser matches are speakers in a play or values in a list.
        if (headingCount >= 2 && headingCount * 5 <= paragraphs.length) return headings;
    }
    return namedHeadings;
}
