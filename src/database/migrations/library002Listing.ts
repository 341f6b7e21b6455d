/**
 * One index for each order of the library. The triggers mark a book's sort keys as outdated by
 * setting them to NULL, and `bookListing.ts` computes them before it sorts by them.
 */
export const library002Listing = `
CREATE INDEX books_by_recency ON books (coalesce(lastOpenedAt, addedAt)) WHERE deletedAt IS NULL;
CREATE INDEX books_by_added_time ON books (addedAt) WHERE deletedAt IS NULL;
CREATE INDEX books_by_opened_time ON books (lastOpenedAt)
    WHERE lastOpenedAt IS NOT NULL AND deletedAt IS NULL;
-- Covers the counts. With deletedAt first, the planner would choose it for every query of books.
CREATE INDEX books_by_reading_state ON books (favorite, finishedAt, id, deletedAt)
    WHERE deletedAt IS NULL;

-- The checks at launch run before the first listing, so they must not read the whole table.
CREATE INDEX books_importing ON books (status) WHERE status = 'importing';
CREATE INDEX books_unindexed ON books (addedAt) WHERE NOT isIndexed AND deletedAt IS NULL;
CREATE INDEX books_with_file ON books (lastOpenedAt, contentId, format, status, deletedAt)
    WHERE contentId IS NOT NULL AND deletedAt IS NULL;

CREATE TABLE book_sort_keys (
    bookId TEXT PRIMARY KEY REFERENCES books (id) ON DELETE CASCADE,
    titleKey TEXT,
    authorKey TEXT
) WITHOUT ROWID;
CREATE INDEX book_sort_keys_by_title ON book_sort_keys (titleKey);
CREATE INDEX book_sort_keys_by_author ON book_sort_keys (authorKey);
INSERT INTO book_sort_keys (bookId) SELECT id FROM books;

CREATE TRIGGER book_sort_keys_after_insert AFTER INSERT ON books BEGIN
    INSERT INTO book_sort_keys (bookId) VALUES (new.id);
END;
CREATE TRIGGER book_sort_keys_after_update AFTER UPDATE OF title, author ON books BEGIN
    UPDATE book_sort_keys SET titleKey = NULL, authorKey = NULL WHERE bookId = new.id;
END;
`;
