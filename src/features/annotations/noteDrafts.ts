import { z } from 'zod';
import type { Core } from '@/core/core';
import { definePreference } from '@/core/preferences';

const noteDraftSchema = z.object({ highlightId: z.string(), text: z.string() });

export type NoteDraft = z.infer<typeof noteDraftSchema>;

/** By book id. The note editor is open while its book has a draft, so it survives a kill. */
export const NOTE_DRAFTS = definePreference(
    'noteDrafts',
    z.record(z.string(), noteDraftSchema),
    {},
);

/** Null removes the book's draft. */
export function setNoteDraft(
    { preferences }: Core,
    bookId: string,
    draft: NoteDraft | null,
): Promise<void> {
    const { [bookId]: previousDraft, ...otherDrafts } = preferences.get(NOTE_DRAFTS);
    return preferences.set(NOTE_DRAFTS, draft ? { ...otherDrafts, [bookId]: draft } : otherDrafts);
}
