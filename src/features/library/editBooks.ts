import type { Core } from '@/core/core';
import { updateBookDetails } from '@/database/bookRepository';
import { parseName } from '@/domain/name';

export const MAX_TITLE_LENGTH = 500;

/** Leaves `modifiedAt` unchanged in a book that already has the value. */
export function setFavorite(
    { libraryDatabase, clock }: Core,
    bookIds: readonly string[],
    favorite: boolean,
): Promise<void> {
    return libraryDatabase.run(
        `UPDATE books SET favorite = ?, modifiedAt = ?
         WHERE id IN (SELECT value FROM json_each(?)) AND favorite != ? AND deletedAt IS NULL`,
        [favorite, clock.now(), JSON.stringify(bookIds), favorite],
    );
}

export function setFinished(
    { libraryDatabase, clock }: Core,
    bookId: string,
    isFinished: boolean,
): Promise<void> {
    const now = clock.now();
    return updateBookDetails(libraryDatabase, bookId, { finishedAt: isFinished ? now : null }, now);
}

/** A blank `author` removes the author. Throws `nameInvalid` for a blank `title`. */
export async function renameBook(
    { libraryDatabase, clock }: Core,
    bookId: string,
    { title, author }: { readonly title: string; readonly author: string },
): Promise<void> {
    const changes = { title: parseName(title, MAX_TITLE_LENGTH), author: author.trim() || null };
    await updateBookDetails(libraryDatabase, bookId, changes, clock.now());
}
