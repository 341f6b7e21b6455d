import type { Core } from '@/core/core';
import { updateBookDetails, updateFavorites } from '@/database/bookRepository';
import { parseName } from '@/domain/name';

export const MAX_TITLE_LENGTH = 500;

export function setFavorite(
    { libraryDatabase, clock }: Core,
    bookIds: readonly string[],
    favorite: boolean,
): Promise<void> {
    return updateFavorites(libraryDatabase, bookIds, favorite, clock.now());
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
