import { z } from 'zod';

/** What the preface of a fan-fiction download says about the work. */
export const workDetailsSchema = z.object({
    fandoms: z.array(z.string()),
    rating: z.string().nullable(),
    tags: z.array(z.string()),
    wordCount: z.number().nullable(),
    chapterCount: z.number().nullable(),
    /** Null where the author has not said, shown as "12/?". */
    plannedChapterCount: z.number().nullable(),
});

export type WorkDetails = z.infer<typeof workDetailsSchema>;

export function isWorkUnfinished({ chapterCount, plannedChapterCount }: WorkDetails): boolean {
    return (
        chapterCount !== null &&
        (plannedChapterCount === null || chapterCount < plannedChapterCount)
    );
}
