import * as z from 'zod/mini';
import type { FontFamily, ReaderThemeName } from '@/domain/appearance';
import { HIGHLIGHT_COLORS } from '@/domain/marks';

// Imports only types from `appearance`, whose schema would add all of zod to the page's script.
const FONT_FAMILIES = [
    'literata',
    'sourceSerif',
    'inter',
    'atkinson',
    'openDyslexic',
] as const satisfies FontFamily[];
const THEMES = ['light', 'sepia', 'dark', 'black'] as const satisfies ReaderThemeName[];

const number = z.number();
const string = z.string();
const boolean = z.boolean();
const numbers = z.readonly(z.array(number));
const attributes = z.record(string, string);
const locator = z.object({ chapterIndex: number, offset: number });
const range = z.object({ start: locator, end: locator });
const rect = z.object({ x: number, y: number, width: number, height: number });

const settings = z.object({
    fontFamily: z.enum(FONT_FAMILIES),
    fontSize: number,
    lineSpacing: number,
    theme: z.enum(THEMES),
    layout: z.enum(['paged', 'scroll']),
    margin: z.enum(['narrow', 'normal', 'wide']),
    alignment: z.enum(['start', 'justify']),
    insets: z.object({ top: number, right: number, bottom: number, left: number }),
});

const outline = z.object({
    isComplete: boolean,
    /** The `segmentOffsets` of each converted chapter. */
    segmentOffsets: z.array(numbers),
});

const presentation = z.object({
    layout: z.enum(['reflowable', 'fixed']),
    direction: z.enum(['ltr', 'rtl']),
    writingMode: z.enum(['horizontal', 'vertical']),
});

const segmentBatch = z.object({
    segments: z.array(
        z.object({
            chapterIndex: number,
            startOffset: number,
            html: string,
            htmlAttributes: attributes,
            bodyAttributes: attributes,
            stylesheetIndexes: numbers,
            viewport: z.nullable(z.object({ width: number, height: number })),
        }),
    ),
    /** Those that the segments use and that no earlier batch held. */
    stylesheets: z.array(z.object({ stylesheetIndex: number, css: string })),
});

const highlights = z.readonly(
    z.array(z.object({ id: string, range, color: z.enum(HIGHLIGHT_COLORS), hasNote: boolean })),
);

/** The page counts of one layout. Only the page reads `measurements`. */
const pageCounts = z.object({ layoutKey: string, measurements: string });

export const appMessageSchema = z.discriminatedUnion('type', [
    z.object({
        type: z.literal('open'),
        language: z.nullable(string),
        presentation,
        outline,
        settings,
        locator,
        batch: segmentBatch,
        highlights,
        pageCounts: z.array(pageCounts),
    }),
    z.object({ type: z.literal('segments'), batch: segmentBatch }),
    z.object({ type: z.literal('outline'), outline }),
    z.object({ type: z.literal('settings'), settings }),
    z.object({ type: z.literal('highlights'), highlights }),
    z.object({ type: z.literal('searchMatch'), range: z.nullable(range) }),
    z.object({ type: z.literal('spokenRange'), range: z.nullable(range) }),
    z.object({ type: z.literal('goTo'), locator }),
    z.object({ type: z.literal('turnPage'), direction: z.enum(['next', 'previous']) }),
    z.object({ type: z.literal('clearSelection') }),
]);

// A function, so that the page's bundle, which never calls it, leaves these schemas out.
export function createPageMessageSchema() {
    const count = z.nullable(number);
    return z.discriminatedUnion('type', [
        z.object({ type: z.literal('ready') }),
        z.object({ type: z.literal('segmentRequest'), locators: z.array(locator) }),
        z.object({
            type: z.literal('location'),
            location: z.object({
                cause: z.enum(['layout', 'turn', 'jump']),
                locator,
                visibleRange: range,
                pageNumber: count,
                pageCount: count,
                pagesLeftInChapter: count,
                isAtEnd: boolean,
            }),
        }),
        z.object({ type: z.literal('pageCounts'), pageCounts }),
        z.object({ type: z.literal('centerTap') }),
        z.object({
            type: z.literal('selection'),
            selection: z.nullable(z.object({ range, rect })),
        }),
        z.object({ type: z.literal('highlightPress'), highlightId: string, rect }),
        z.object({
            type: z.literal('linkPress'),
            link: z.union([
                z.object({ kind: z.literal('external'), url: string }),
                z.object({
                    kind: z.literal('internal'),
                    chapterIndex: number,
                    anchorId: z.nullable(string),
                    isNote: boolean,
                }),
            ]),
        }),
        z.object({
            type: z.literal('imagePress'),
            image: z.object({ uri: string, width: number, height: number }),
        }),
        z.object({ type: z.literal('error'), message: string }),
    ]);
}

export type AppMessage = z.infer<typeof appMessageSchema>;
export type OpenMessage = Extract<AppMessage, { type: 'open' }>;
export type PageMessage = z.infer<ReturnType<typeof createPageMessageSchema>>;
export type PageLocation = Extract<PageMessage, { type: 'location' }>['location'];
export type PageSettings = z.infer<typeof settings>;
export type PageHighlight = z.infer<typeof highlights>[number];
export type PageCounts = z.infer<typeof pageCounts>;
export type BookOutline = z.infer<typeof outline>;
export type SegmentBatch = z.infer<typeof segmentBatch>;
