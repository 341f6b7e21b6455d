import type { Core } from '@/core/core';
import { removeContent } from '@/core/removeContent';
import { releaseFreePages } from '@/database/databaseSize';
import { tombstoneBooks } from '@/database/tombstoneBooks';
import { NOTE_DRAFTS, setNoteDraft } from '@/features/annotations/noteDrafts';

/** Deletes all of the books or none, then removes their files, converted output and search index. */
export async function deleteBooks(core: Core, bookIds: readonly string[]): Promise<void> {
    const deletedAt = core.clock.now();
    const releasedContents = await core.libraryDatabase.runTransaction((transaction) =>
        tombstoneBooks(transaction, bookIds, deletedAt),
    );
    for (const { contentId, format } of releasedContents)
        await removeContent(core, contentId, format);
    for (const bookId of bookIds) {
        if (core.preferences.get(NOTE_DRAFTS)[bookId]) await setNoteDraft(core, bookId, null);
    }
    await releaseFreePages(core.contentDatabase);
}
