import { compareLocators, type LocatorRange } from '@/domain/locator';
import { HIGHLIGHT_COLORS } from '@/domain/marks';
import type { PageHighlight } from '../../protocol/readerCommands';
import type { Section } from '../book/section';
import { findWideTable } from '../book/wideTables';
import type { Navigator } from '../navigator';
import { createNoteIndicator, drawShapes, listRects } from './highlightShapes';

type TransientName = 'spoken' | 'match';

interface PaintedHighlight {
    readonly highlight: PageHighlight;
    readonly textRanges: readonly Range[];
}

// Reaches into the space between lines, and over the note indicator.
const HIT_SLOP = 6;

function registerHighlight(name: string): Highlight {
    const highlight = new Highlight();
    CSS.highlights.set(name, highlight);
    return highlight;
}

function isInWideTable(range: Range): boolean {
    return findWideTable(range.startContainer.parentElement) !== null;
}

function countCharacters({ textRanges }: PaintedHighlight): number {
    return textRanges.join('').length;
}

/**
 * Paints marks without changing the layout. The user's highlights are shapes over the text, because
 * Chromium repaints every range of the CSS Custom Highlight API on each frame of a drag. That API
 * paints the spoken sentence, the search match, and highlights in tables that pan.
 */
export class MarkPainter {
    private readonly layers = new Map(
        [...HIGHLIGHT_COLORS, 'spoken', 'match'].map((name) => [name, registerHighlight(name)]),
    );
    private readonly paintedSections = new Map<Section, PaintedHighlight[]>();
    private readonly transientRanges = new Map<TransientName, LocatorRange | null>();
    private highlights: readonly PageHighlight[] = [];

    constructor(private readonly getNavigator: () => Navigator) {}

    setHighlights(highlights: readonly PageHighlight[]): void {
        this.highlights = highlights;
        for (const section of this.paintedSections.keys()) this.erase(section);
        this.paintSections();
    }

    setTransientRange(name: TransientName, locatorRange: LocatorRange | null): void {
        this.transientRanges.set(name, locatorRange);
        const layer = this.layers.get(name)!;
        layer.clear();
        for (const section of this.getNavigator().view.listSections()) {
            const range = locatorRange && section.createRange(locatorRange);
            if (range) layer.add(range);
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
        for (const [name, range] of this.transientRanges) this.setTransientRange(name, range);
    }

    /** Returns the shortest highlight at a point, so that one inside another can be reached. */
    findHighlightAt(x: number, y: number): { id: string; rects: DOMRect[] } | null {
        const containsPoint = (rect: DOMRect): boolean =>
            Math.abs(x - rect.x - rect.width / 2) <= rect.width / 2 + HIT_SLOP &&
            Math.abs(y - rect.y - rect.height / 2) <= rect.height / 2 + HIT_SLOP;
        const [hit] = [...this.paintedSections.values()]
            .flat()
            .filter(({ textRanges }) => listRects(textRanges).some(containsPoint))
            .sort((first, second) => countCharacters(first) - countCharacters(second));
        return hit ? { id: hit.highlight.id, rects: listRects(hit.textRanges) } : null;
    }

    private paint(section: Section): void {
        const painted = this.highlights.flatMap((highlight) => {
            const { start, end } = highlight.range;
            const textRanges = section.text.listTextRanges(
                section.toOffset(start),
                section.toOffset(end),
            );
            return textRanges.length > 0 ? [{ highlight, textRanges }] : [];
        });
        this.paintedSections.set(section, painted);
        if (painted.length === 0) return section.markLayer.replaceChildren();

        const shapes = painted.map(({ highlight: { color }, textRanges }) => {
            for (const range of textRanges.filter(isInWideTable))
                this.layers.get(color)!.add(range);
            return { color, textRanges: textRanges.filter((range) => !isInWideTable(range)) };
        });
        const sectionEnd = section.toLocator(section.text.text.length);
        const indicators = painted
            .filter(
                ({ highlight: { hasNote, range } }) =>
                    hasNote && compareLocators(range.end, sectionEnd) <= 0,
            )
            .flatMap(({ textRanges }) => createNoteIndicator(section, textRanges) ?? []);
        section.markLayer.replaceChildren(drawShapes(section, shapes), ...indicators);
    }

    private erase(section: Section): void {
        for (const { highlight, textRanges } of this.paintedSections.get(section) ?? []) {
            for (const range of textRanges) this.layers.get(highlight.color)!.delete(range);
        }
        this.paintedSections.delete(section);
    }
}
