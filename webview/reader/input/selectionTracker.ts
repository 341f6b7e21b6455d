import { compareLocators, type Locator, type LocatorRange } from '@/domain/locator';
import { sendToApp } from '../appConnection';
import type { Section } from '../book/section';
import { markBusy } from '../layout/idleScheduler';
import { getVisibleBounds } from '../marks/visibleBounds';
import type { Navigator } from '../navigator';

/** How long a selection rests at the end of the page before it continues on the next. */
const PAGE_END_DELAY_MS = 700;
const SENTENCE_END_PATTERN = /\p{Sentence_Terminal}[\p{Pf}\p{Pe}"']*|\n\s*\n|$/u;
const ENDS_SENTENCE_PATTERN = /\p{Sentence_Terminal}[\p{Pf}\p{Pe}"']*\s*$/u;

/** Returns the part of `range` that lies in the text of `sections`. */
export function toLocatorRange(range: Range, sections: readonly Section[]): LocatorRange | null {
    const parts = sections.flatMap((section) => {
        if (!range.intersectsNode(section.body)) return [];
        const start = section.text.getOffset(range.startContainer, range.startOffset);
        const end = section.text.getOffset(range.endContainer, range.endOffset);
        return start < end
            ? [{ start: section.toLocator(start), end: section.toLocator(end) }]
            : [];
    });
    return parts[0] ? { start: parts[0].start, end: parts.at(-1)!.end } : null;
}

/** Reports the selection as locators, and carries a sentence that a page break splits onward. */
export class SelectionTracker {
    private range: LocatorRange | null = null;
    private pageEndTimer: number | undefined;

    constructor(private readonly getNavigator: () => Navigator) {
        document.addEventListener('selectionchange', () => this.handleChange());
    }

    clear(): void {
        getSelection()?.removeAllRanges();
    }

    handleMove(): void {
        if (this.range) this.report();
    }

    /** Sends the selection with its rectangle on the current page. One that is off screen ends. */
    private report(): void {
        const selection = getSelection();
        const domRange =
            selection?.rangeCount && !selection.isCollapsed ? selection.getRangeAt(0) : null;
        const range = domRange && toLocatorRange(domRange, this.getNavigator().view.listSections());
        if (!range && !this.range) return;
        const rect = domRange && getVisibleBounds([...domRange.getClientRects()]);
        this.range = rect && range;
        sendToApp({ type: 'selection', selection: range && rect ? { range, rect } : null });
        if (range && !rect) this.clear();
    }

    private handleChange(): void {
        const previousEnd = this.range?.end;
        window.clearTimeout(this.pageEndTimer);
        this.report();
        if (!this.range) return;
        markBusy();
        // Only a dragged end counts: a long press on the last word selects that word alone.
        if (previousEnd && compareLocators(this.range.end, previousEnd) > 0) {
            this.pageEndTimer = window.setTimeout(
                () => this.continueOnNextPage(),
                PAGE_END_DELAY_MS,
            );
        }
    }

    private continueOnNextPage(): void {
        const navigator = this.getNavigator();
        const pageEnd = navigator.position?.visibleRange.end;
        if (!this.range || !pageEnd || navigator.layout.settings.layout !== 'paged') return;
        const { start, end } = this.range;
        const section = this.findSection(pageEnd);
        if (!section || end.chapterIndex !== pageEnd.chapterIndex) return;

        const { text } = section.text;
        const endOffset = section.toOffset(end);
        const pageEndOffset = section.toOffset(pageEnd);
        const reachesPageEnd = text.slice(endOffset, pageEndOffset).trim() === '';
        const isPastPageEnd = endOffset > pageEndOffset;
        const isMidSentence = !ENDS_SENTENCE_PATTERN.test(text.slice(0, pageEndOffset).slice(-8));
        if (!reachesPageEnd || pageEndOffset === text.length || !(isMidSentence || isPastPageEnd))
            return;

        const sentenceEnd = SENTENCE_END_PATTERN.exec(text.slice(pageEndOffset))!;
        const newEndOffset = pageEndOffset + Math.max(1, sentenceEnd.index + sentenceEnd[0].length);
        this.range = { start, end: section.toLocator(newEndOffset) };
        const { startContainer, startOffset } = getSelection()!.getRangeAt(0);
        const rest = section.text.createRange(pageEndOffset, newEndOffset);
        getSelection()!.setBaseAndExtent(
            startContainer,
            startOffset,
            rest.endContainer,
            rest.endOffset,
        );
        navigator.turn(1);
    }

    private findSection(locator: Locator): Section | undefined {
        const { layout, view } = this.getNavigator();
        const index = layout.segments.findIndex(locator);
        return view.listSections().find((section) => section.index === index);
    }
}
