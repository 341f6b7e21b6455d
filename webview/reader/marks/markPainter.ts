import { compareLocators, type LocatorRange } from '@/domain/locator';
import type { PageHighlight } from '../../protocol/readerCommands';
import type { Section } from '../book/section';
import type { Navigator } from '../navigator';
import { drawMarks, listRects, type Mark } from './markDrawing';

type TransientStyle = 'spoken' | 'match';

interface HighlightMark extends Mark {
    readonly id: string;
}

interface PaintedSection {
    readonly highlights: readonly HighlightMark[];
    eraseHighlights(): void;
    eraseTransientMarks(): void;
}

// Reaches into the space between lines, and over the note indicator.
const HIT_SLOP = 6;

function listTextRanges(section: Section, { start, end }: LocatorRange): Range[] {
    return section.text.listTextRanges(section.toOffset(start), section.toOffset(end));
}

function countCharacters({ textRanges }: Mark): number {
    return textRanges.join('').length;
}

/** Keeps the highlights, the spoken sentence and the search match drawn on the view's sections. */
export class MarkPainter {
    private readonly paintedSections = new Map<Section, PaintedSection>();
    private readonly transientRanges = new Map<TransientStyle, LocatorRange | null>();
    private highlights: readonly PageHighlight[] = [];

    constructor(private readonly getNavigator: () => Navigator) {}

    setHighlights(highlights: readonly PageHighlight[]): void {
        this.highlights = highlights;
        for (const section of this.paintedSections.keys()) this.erase(section);
        this.paintSections();
    }

    setTransientRange(style: TransientStyle, range: LocatorRange | null): void {
        this.transientRanges.set(style, range);
        for (const [section, painted] of this.paintedSections) {
            painted.eraseTransientMarks();
            painted.eraseTransientMarks = drawMarks(section, this.listTransientMarks(section));
        }
    }

    /** Paints the sections that are new or changed, and releases those that are gone. */
    paintSections(changedSection?: Section): void {
        const sections = this.getNavigator().view.listSections();
        for (const section of this.paintedSections.keys()) {
            if (section === changedSection || !sections.includes(section)) this.erase(section);
        }
        for (const section of sections) {
            if (!this.paintedSections.has(section)) this.paint(section);
        }
    }

    /** Returns the shortest highlight at a point, so that one inside another can be reached. */
    findHighlightAt(x: number, y: number): { id: string; rects: DOMRect[] } | null {
        const containsPoint = (rect: DOMRect): boolean =>
            Math.abs(x - rect.x - rect.width / 2) <= rect.width / 2 + HIT_SLOP &&
            Math.abs(y - rect.y - rect.height / 2) <= rect.height / 2 + HIT_SLOP;
        const [hit] = [...this.paintedSections.values()]
            .flatMap(({ highlights }) => highlights)
            .filter(({ textRanges }) => listRects(textRanges).some(containsPoint))
            .sort((first, second) => countCharacters(first) - countCharacters(second));
        return hit ? { id: hit.id, rects: listRects(hit.textRanges) } : null;
    }

    private listHighlightMarks(section: Section): HighlightMark[] {
        return this.highlights.flatMap(({ id, range, color, hasNote }) => {
            const textRanges = listTextRanges(section, range);
            if (textRanges.length === 0) return [];
            const endsHere =
                compareLocators(range.end, section.toLocator(section.text.text.length)) <= 0;
            return { id, style: color, textRanges, hasNoteIndicator: hasNote && endsHere };
        });
    }

    private listTransientMarks(section: Section): Mark[] {
        return [...this.transientRanges].flatMap(([style, range]) => {
            const textRanges = range ? listTextRanges(section, range) : [];
            return textRanges.length > 0 ? { style, textRanges, hasNoteIndicator: false } : [];
        });
    }

    private paint(section: Section): void {
        const highlights = this.listHighlightMarks(section);
        this.paintedSections.set(section, {
            highlights,
            eraseHighlights: drawMarks(section, highlights),
            eraseTransientMarks: drawMarks(section, this.listTransientMarks(section)),
        });
    }

    private erase(section: Section): void {
        const painted = this.paintedSections.get(section)!;
        painted.eraseHighlights();
        painted.eraseTransientMarks();
        this.paintedSections.delete(section);
    }
}
