import { updateAppSettings } from '@/core/appSettings';
import type { Core } from '@/core/core';
import { bookCollectionRepository } from '@/database/bookCollectionRepository';
import { insertBookmark } from '@/database/bookmarkRepository';
import { saveBookSettings } from '@/database/bookSettingsRepository';
import { bookTagRepository } from '@/database/bookTagRepository';
import { insertCollection } from '@/database/collectionRepository';
import { saveSession } from '@/database/sessionRepository';
import { insertRows } from '@/database/sql';
import { insertTag } from '@/database/tagRepository';
import { tombstoneBooks } from '@/database/tombstoneBooks';
import { createInitialAppearance } from '@/domain/appearance';
import { addTestHighlight, readToPercent, SHARED_FILE_HASH } from '../testing/syncDevice';
import { addTestBook, addTestBookWithText } from '../testing/testBooks';

function addSession(core: Core, bookId: string, seconds: number): Promise<void> {
    const endedAt = core.clock.now();
    return saveSession(core.libraryDatabase, {
        id: core.createId(),
        bookId,
        startedAt: endedAt - seconds * 1000,
        endedAt,
        pagesTurned: 12,
        seconds,
        progressPctRead: 5,
    });
}

/** Adds one of everything that a user can make, and a deleted book that the statistics still show. */
export async function fillSampleLibrary(core: Core): Promise<void> {
    const { libraryDatabase: database } = core;
    const now = core.clock.now();
    const { id: bookId } = await addTestBookWithText(core, ['The tide turned at noon.'], {
        author: 'Mara Quill',
        subjects: ['Sea stories'],
        fileHash: SHARED_FILE_HASH,
        favorite: true,
    });
    await readToPercent(core, bookId, 42);
    await saveBookSettings(database, bookId, createInitialAppearance('dark'), now);
    await addTestHighlight(core, bookId, { id: 'highlight', note: 'Low water\n“海” 🌊' });
    await insertBookmark(database, {
        id: 'bookmark',
        bookId,
        locator: { chapterIndex: 0, offset: 0 },
        label: 'Start',
        quote: null,
        chapterLabel: 'Chapter 1',
        isDetached: false,
        createdAt: now,
        modifiedAt: now,
    });
    await insertCollection(database, { id: 'collection', name: 'Summer' }, now);
    await bookCollectionRepository.addLinks(database, 'collection', [bookId], now);
    await insertTag(database, { id: 'tag', name: 'Sea' }, now);
    await bookTagRepository.addLinks(database, 'tag', [bookId], now);
    const workUrl = 'https://archive.example/works/7';
    await insertRows(database, 'queue_items', [
        {
            id: 'queueItem',
            workId: '7',
            workUrl,
            title: 'Lamplight',
            addedAt: now,
            modifiedAt: now,
        },
    ]);
    await updateAppSettings(core, { discoveryEnabled: true });
    await addSession(core, bookId, 600);

    const deletedBook = await addTestBook(core, { title: 'Winter Orchard', finishedAt: now });
    await addSession(core, deletedBook.id, 900);
    await tombstoneBooks(database, [deletedBook.id], now);
}

export function readSessionTitles({ libraryDatabase }: Core): Promise<unknown[]> {
    return libraryDatabase.selectAll(
        'SELECT title, seconds FROM reading_sessions JOIN books ON books.id = bookId ORDER BY title',
    );
}
