// The messages from the app to the reader page. Only the app can send the page a message, and both
// are built together, so these are types alone: a schema would add a tenth to the time of opening.
import type { Appearance } from '@/domain/appearance';
import type { Presentation, Segment } from '@/domain/content';
import type { Locator, LocatorRange } from '@/domain/locator';
import type { HighlightColor } from '@/domain/marks';
import type { PageCounts } from './readerEvents';

type PageAppearance =
    'fontFamily' | 'fontSize' | 'lineSpacing' | 'theme' | 'layout' | 'margin' | 'alignment';

export interface PageSettings extends Pick<Appearance, PageAppearance> {
    readonly insets: Readonly<Record<'top' | 'right' | 'bottom' | 'left', number>>;
}

export interface BookOutline {
    readonly isComplete: boolean;
    /** The `segmentOffsets` of each converted chapter. */
    readonly segmentOffsets: readonly (readonly number[])[];
}

export interface SegmentBatch {
    readonly segments: readonly Segment[];
    /** Those that the segments use and that no earlier batch held. */
    readonly stylesheets: readonly { readonly stylesheetIndex: number; readonly css: string }[];
}

export interface PageHighlight {
    readonly id: string;
    readonly range: LocatorRange;
    readonly color: HighlightColor;
    readonly hasNote: boolean;
}

export interface OpenMessage {
    readonly type: 'open';
    readonly language: string | null;
    readonly presentation: Presentation;
    readonly outline: BookOutline;
    readonly settings: PageSettings;
    readonly locator: Locator;
    readonly batch: SegmentBatch;
    readonly highlights: readonly PageHighlight[];
    readonly pageCounts: readonly PageCounts[];
}

export type AppMessage =
    | OpenMessage
    | { type: 'segments'; batch: SegmentBatch }
    | { type: 'outline'; outline: BookOutline }
    | { type: 'settings'; settings: PageSettings }
    | { type: 'highlights'; highlights: readonly PageHighlight[] }
    | { type: 'searchMatch'; range: LocatorRange | null }
    | { type: 'spokenRange'; range: LocatorRange | null }
    | { type: 'goTo'; locator: Locator }
    | { type: 'turnPage'; direction: 'next' | 'previous' }
    | { type: 'clearSelection' };
