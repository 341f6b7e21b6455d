import type { Locator, LocatorRange } from '@/domain/locator';
import type { Section } from '../book/section';

/** 1 is towards the end of the book. */
export type TurnStep = 1 | -1;

export interface ViewPosition {
    readonly visibleRange: LocatorRange;
    /** The page within its flow, from 0. Null until the pages before it in the flow are counted. */
    readonly pageIndex: number | null;
    /** Whether the end of the last converted segment is on screen. */
    readonly isAtEnd: boolean;
}

export interface ViewEvents {
    /** Sections were added or removed, or `changedSection` was laid out. */
    onSectionsChange(changedSection?: Section): void;
    /** The layout's `pagination` has more to store. */
    onMeasure(): void;
    /** The user scrolled, and the scrolling has settled. */
    onScroll(): void;
}

/** Shows one layout of the book. The caller awaits each `show`, `turn` and `completeExcerpt` before the next. */
export interface View {
    readonly element: HTMLElement;
    /** The sections in the document, in reading order. */
    listSections(): Section[];
    show(locator: Locator): Promise<void>;
    /** Resolves to false if there is no page in that direction. */
    turn(step: TurnStep): Promise<boolean>;
    getPosition(): ViewPosition;
    /** Whether only the page on screen is laid out, and `completeExcerpt` has yet to do the rest. */
    showsExcerpt(): boolean;
    completeExcerpt(): Promise<void>;
    /** Renders the sections that the next turns need, and removes distant ones. */
    prefetch(): Promise<void>;
    /** Whether the page on screen was estimated, and `show` can now replace it with the exact one. */
    canRefine(): boolean;
    /** Holds the page `offsetX` pixels from its rest position. Null lets it return. */
    drag(offsetX: number | null): void;
}
