import type { RtfHeader } from './header';
import type { ParagraphFormat } from './htmlWriter';
import type { ControlWord } from './parseGroups';

const TAG_BY_TOGGLE = new Map([
    ['b', 'strong'],
    ['i', 'em'],
    ['ul', 'u'],
    ['strike', 's'],
    ['super', 'sup'],
    ['sub', 'sub'],
]);
const MAX_OUTLINE_LEVEL = 5;

/** The formatting in effect. A group inherits it, and its changes end with the group. */
export interface Formatting {
    readonly font: number;
    readonly tags: readonly string[];
    readonly isHidden: boolean;
    /** The number of characters after each `\u` that repeat it for readers without Unicode. */
    readonly fallbackLength: number;
    readonly paragraph: ParagraphFormat;
    readonly href?: string;
}

export function createDefaultFormatting(header: RtfHeader): Formatting {
    return {
        font: header.defaultFont,
        tags: [],
        isHidden: false,
        fallbackLength: 1,
        paragraph: {},
    };
}

export function applyControlWord(
    formatting: Formatting,
    { word, parameter }: ControlWord,
    header: RtfHeader,
): Formatting {
    const removeTags = (...names: string[]) =>
        formatting.tags.filter((tag) => !names.includes(tag));
    const updateParagraph = (change: ParagraphFormat) => ({
        ...formatting,
        paragraph: { ...formatting.paragraph, ...change },
    });

    const tag = TAG_BY_TOGGLE.get(word);
    if (tag)
        return {
            ...formatting,
            tags: parameter === 0 ? removeTags(tag) : [...removeTags(tag), tag],
        };

    switch (word) {
        case 'plain':
            return { ...formatting, font: header.defaultFont, tags: [], isHidden: false };
        case 'ulnone':
            return { ...formatting, tags: removeTags('u') };
        case 'nosupersub':
            return { ...formatting, tags: removeTags('sup', 'sub') };
        case 'v':
        case 'deleted':
            return { ...formatting, isHidden: parameter !== 0 };
        case 'f':
            return { ...formatting, font: parameter ?? 0 };
        case 'uc':
            return { ...formatting, fallbackLength: Math.max(parameter ?? 1, 0) };
        case 'pard':
            return { ...formatting, paragraph: {} };
        case 'intbl':
            return updateParagraph({ isInTable: true });
        case 'qc':
            return updateParagraph({ alignment: 'center' });
        case 'qr':
            return updateParagraph({ alignment: 'right' });
        case 'ql':
        case 'qj':
            return updateParagraph({ alignment: undefined });
        case 's':
            return updateParagraph({
                headingLevel: header.headingLevelByStyle.get(parameter ?? 0),
            });
        case 'outlinelevel': {
            const level = Math.abs(parameter ?? 0);
            return level > MAX_OUTLINE_LEVEL
                ? formatting
                : updateParagraph({ headingLevel: level + 1 });
        }
        default:
            return formatting;
    }
}
