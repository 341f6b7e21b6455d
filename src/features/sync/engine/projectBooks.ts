import type { Core } from '@/core/core';
import type { SqlExecutor } from '@/database/database';
import {
    deleteBookLink,
    findLinkedBooks,
    saveBookLinks,
    type BookLink,
    type LinkedBook,
} from '@/database/sync/bookKeyRepository';
import type { TableRow } from '@/database/sync/outboxRepository';
import { upsertProjectedRows } from '@/database/sync/projectionRepository';
import { tombstoneBooks } from '@/database/tombstoneBooks';
import { isDeletedWithBook } from '@/domain/sync/conflicts';
import type { LibraryRecord } from '@/domain/sync/libraryRecord';
import { BOOK_FILE_FIELDS } from '@/domain/sync/recordData';

/** Writes book records to `books`. Returns the deleted books, whose files the caller removes. */
export async function projectBooks(
    core: Core,
    transaction: SqlExecutor,
    records: readonly LibraryRecord[],
): Promise<LinkedBook[]> {
    const bookKeys = records.map(({ bookKey }) => bookKey);
    const linkedBooks = await findLinkedBooks(transaction, 'bookKey', bookKeys);
    const deletedBooks: LinkedBook[] = [];
    const rows: TableRow[] = [];
    const rowsWithOtherFile: TableRow[] = [];
    const links: BookLink[] = [];

    for (const record of records) {
        const { bookKey, modifiedAt } = record;
        const book = linkedBooks.get(bookKey);
        if (isDeletedWithBook(record, record)) {
            if (book) deletedBooks.push(book);
            continue;
        }
        const bookId = book?.bookId ?? core.createId();
        const fileHash = String(record.data?.fileHash);
        const row = { ...(record.data as TableRow), id: bookId, status: 'missing', modifiedAt };
        if (book?.contentId && book.fileHash !== fileHash) {
            rowsWithOtherFile.push(row);
        } else {
            rows.push(row);
            links.push({ bookKey, bookId, fileHash });
        }
    }

    await upsertProjectedRows(transaction, 'book', rows, ['status']);
    await upsertProjectedRows(transaction, 'book', rowsWithOtherFile, [
        'status',
        ...BOOK_FILE_FIELDS,
    ]);
    await saveBookLinks(transaction, links);
    for (const { bookId, bookKey } of deletedBooks) {
        await tombstoneBooks(transaction, [bookId], core.clock.now());
        await deleteBookLink(transaction, bookKey);
    }
    return deletedBooks;
}
