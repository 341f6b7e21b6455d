/**
 * The index has one row per text chunk, with the chunk's id. The app folds the text first, so the
 * tokenizer only splits it. With `automerge` on, deleting a book takes about 100 times as long, so
 * the indexer merges in steps of its own.
 */
export const content002Search = `
CREATE VIRTUAL TABLE search_index USING fts5 (
    body,
    content = '',
    contentless_delete = 1,
    tokenize = "unicode61 remove_diacritics 0 categories 'L* N* M*'"
);
INSERT INTO search_index (search_index, rank) VALUES ('automerge', 0);

CREATE TABLE search_progress (
    bookNumber INTEGER PRIMARY KEY REFERENCES contents (bookNumber) ON DELETE CASCADE,
    indexedChunkCount INTEGER NOT NULL
);

CREATE TRIGGER delete_search_entries AFTER DELETE ON contents BEGIN
    DELETE FROM search_index
    WHERE rowid >= old.bookNumber << 20 AND rowid < (old.bookNumber + 1) << 20;
END;
`;
