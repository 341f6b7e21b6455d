import type { LocatorRange } from '@/domain/locator';
import { HIGHLIGHT_COLORS } from '@/domain/marks';
import type { PageHighlight } from '../../protocol/readerCommands';
import type { Section } from '../book/section';
import { estimatePageLength } from '../layout/pageGeometry';
import type { Navigator } from '../navigator';

type TransientName = 'spoken' | 'match';

interface PaintedRange {
    readonly highlight: PageHighlight;
    readonly range: Range;
}

// Reaches into the space between lines, and over the note indicator.
const HIT_SLOP = 6;

function registerHighlight(name: string): Highlight {
    const highlight = new Highlight();
    CSS.highlights.set(name, highlight);
    return highlight;
}

/** Paints marks with the CSS Custom Highlight API, which changes neither the DOM nor the layout. */
export class MarkPainter {
    private readonly layers = new Map(
        [...HIGHLIGHT_COLORS, 'spoken', 'match'].map((name) => [name, registerHighlight(name)]),
    );
    private readonly paintedSections = new Map<Section, PaintedRange[]>();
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
        this.registerNearbyHighlights();
    }

    /**
     * Hands the browser only the highlights within a page of the screen, because each turn makes it
     * repaint all that it has. Scrolling repaints none, so the scroll layout registers them all.
     */
    registerNearbyHighlights(): void {
        const { position, layout } = this.getNavigator();
        if (!position) return;
        const { settings, geometry } = layout;
        const reach =
            settings.layout === 'paged' ? estimatePageLength(settings, geometry) : Infinity;
        for (const [section, paintedRanges] of this.paintedSections) {
            const startOffset = section.toOffset(position.visibleRange.start) - reach;
            const endOffset = section.toOffset(position.visibleRange.end) + reach;
            for (const { highlight, range } of paintedRanges) {
                const isNearby =
                    section.toOffset(highlight.range.end) > startOffset &&
                    section.toOffset(highlight.range.start) < endOffset;
                const layer = this.layers.get(highlight.color)!;
                if (isNearby && !layer.has(range)) layer.add(range);
                if (!isNearby && layer.has(range)) layer.delete(range);
            }
        }
    }

    /** Returns the shortest highlight at a point, so that one inside another can be reached. */
    findHighlightAt(x: number, y: number): { id: string; rects: DOMRect[] } | null {
        const containsPoint = (rect: DOMRect): boolean =>
            Math.abs(x - rect.x - rect.width / 2) <= rect.width / 2 + HIT_SLOP &&
            Math.abs(y - rect.y - rect.height / 2) <= rect.height / 2 + HIT_SLOP;
        const [hit] = [...this.paintedSections.values()]
            .flat()
            .filter(({ range }) => listTextRects(range).some(containsPoint))
            .sort(
                (first, second) => first.range.toString().length - second.range.toString().length,
            );
        return hit ? { id: hit.highlight.id, rects: listTextRects(hit.range) } : null;
    }

    private paint(section: Section): void {
        const painted = this.highlights.flatMap((highlight) => {
            const range = section.createRange(highlight.range);
            return range ? [{ highlight, range }] : [];
        });
        const endingNotes = painted.filter(
            ({ highlight: { hasNote, range } }) =>
                hasNote &&
                section.toLocator(section.toOffset(range.end)).offset === range.end.offset,
        );
        section.noteLayer.replaceChildren(
            ...endingNotes.flatMap(({ range }) => createNoteIndicator(section, range) ?? []),
        );
        this.paintedSections.set(section, painted);
    }

    private erase(section: Section): void {
        for (const { highlight, range } of this.paintedSections.get(section) ?? []) {
            this.layers.get(highlight.color)!.delete(range);
        }
        this.paintedSections.delete(section);
    }
}

function listTextRects(range: Range): DOMRect[] {
    return [...range.getClientRects()].filter((rect) => rect.width > 0);
}

/** Returns a badge for the corner at which `range` ends. */
function createNoteIndicator(section: Section, range: Range): HTMLElement | null {
    const rect = listTextRects(range).at(-1);
    if (!rect) return null;
    const origin = section.element.getBoundingClientRect();
    const { direction, writingMode } = getComputedStyle(range.endContainer.parentElement!);
    const x = direction === 'rtl' ? rect.left : rect.right;
    const y = writingMode === 'horizontal-tb' ? rect.top : rect.bottom;
    // Rectangles include the zoom of a fixed-layout page.
    const scale = origin.width / section.element.offsetWidth || 1;
    const indicator = document.createElement('ink-note');
    indicator.style.cssText = `left: ${(x - origin.left) / scale}px; top: ${(y - origin.top) / scale}px`;
    return indicator;
}
