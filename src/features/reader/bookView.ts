import type { Ref } from 'react';
import type { Appearance } from '@/domain/appearance';
import type { Book } from '@/domain/book';
import type { BookContent } from '@/domain/content';
import type { Locator, LocatorRange } from '@/domain/locator';
import type { HighlightColor } from '@/domain/marks';

/** In points, relative to the view. */
export interface ViewRect {
    readonly x: number;
    readonly y: number;
    readonly width: number;
    readonly height: number;
}

export interface ViewInsets {
    readonly top: number;
    readonly right: number;
    readonly bottom: number;
    readonly left: number;
}

export interface ReaderLocation {
    /** `turn` is a page turn or a scroll by the user, and `jump` answers `goTo`. `layout` is the rest. */
    readonly cause: 'layout' | 'turn' | 'jump';
    /** The reading position: the start of the page after a turn, or the target of a jump. A layout change keeps it. */
    readonly locator: Locator;
    readonly visibleRange: LocatorRange;
    /** From 1. Null while the pages of this layout are being counted. */
    readonly pageNumber: number | null;
    readonly pageCount: number | null;
    readonly pagesLeftInChapter: number | null;
    readonly isAtEnd: boolean;
}

export interface BookViewHandle {
    goTo(locator: Locator): void;
    turnPage(direction: 'next' | 'previous'): void;
}

/** What the reader screen gives the view of any format. The view fills the screen. */
export interface BookViewProps<Handle = BookViewHandle> {
    readonly ref?: Ref<Handle>;
    readonly book: Book;
    /** Grows while the book converts. */
    readonly content: BookContent;
    readonly appearance: Appearance;
    readonly initialLocator: Locator;
    /** The edges that content stays clear of: the safe area, the running header and the footer. */
    readonly insets: ViewInsets;
    onLocationChange(location: ReaderLocation): void;
    onCenterTap(): void;
    onError(error: unknown): void;
}

export interface TextSelection {
    readonly range: LocatorRange;
    readonly rect: ViewRect;
}

export interface PaintedHighlight {
    readonly id: string;
    readonly range: LocatorRange;
    readonly color: HighlightColor;
    readonly hasNote: boolean;
}

export type BookLink =
    | { readonly kind: 'external'; readonly url: string }
    | {
          readonly kind: 'internal';
          readonly chapterIndex: number;
          readonly anchorId: string | null;
          readonly isNote: boolean;
      };

export interface PageImage {
    readonly uri: string;
    readonly width: number;
    readonly height: number;
}

export interface TextViewHandle extends BookViewHandle {
    clearSelection(): void;
    /** Sends the keyboard's keys to the page. */
    focus(): void;
}

/** Only the text view has a selection and takes keys. */
export type AnyViewHandle = BookViewHandle & Partial<TextViewHandle>;

export interface TextViewProps extends BookViewProps<TextViewHandle> {
    readonly highlights: readonly PaintedHighlight[];
    readonly searchMatch: LocatorRange | null;
    /** Painted, and kept on screen: the view follows it and reports the move as `layout`. */
    readonly spokenRange: LocatorRange | null;
    onSelectionChange(selection: TextSelection | null): void;
    onHighlightPress(highlightId: string, rect: ViewRect): void;
    onLinkPress(link: BookLink): void;
    onImagePress(image: PageImage): void;
}
