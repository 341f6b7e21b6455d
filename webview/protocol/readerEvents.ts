// The messages from the reader page to the app, which validates them since the page shows untrusted
// content. The page imports only the types.
import * as z from 'zod/mini';

const number = z.number();
const string = z.string();
const boolean = z.boolean();
const count = z.nullable(number);
const locator = z.object({ chapterIndex: number, offset: number });
const range = z.object({ start: locator, end: locator });
const rect = z.object({ x: number, y: number, width: number, height: number });

/** The page counts of one layout. Only the page reads `measurements`. */
const pageCounts = z.object({ layoutKey: string, measurements: string });

export const pageMessageSchema = z.discriminatedUnion('type', [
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

export type PageMessage = z.infer<typeof pageMessageSchema>;
export type PageLocation = Extract<PageMessage, { type: 'location' }>['location'];
export type PageCounts = z.infer<typeof pageCounts>;
