const ON_OUTBOX_CONFLICT =
    'ON CONFLICT (kind, bookId, itemKey) DO UPDATE SET editedAt = max(editedAt, excluded.editedAt)';

/** `selection` is the SQL that gives `bookId`, `itemKey` and `editedAt`. It ends in a WHERE clause. */
function enqueueSelection(kind: string, selection: string): string {
    return `INSERT INTO sync_outbox (kind, bookId, itemKey, editedAt) SELECT '${kind}', ${selection} ${ON_OUTBOX_CONFLICT};`;
}

/** In `bookId` and `itemKey`, `ROW` stands for the inserted, updated or deleted row. */
function createOutboxTriggers(
    table: string,
    kind: string,
    bookId: string,
    itemKey: string,
    updateCondition = 'true',
): string {
    const enqueueRow = (row: 'NEW' | 'OLD'): string =>
        enqueueSelection(
            kind,
            `${bookId}, ${itemKey}, ROW.modifiedAt WHERE ${itemKey} IS NOT NULL`.replaceAll(
                'ROW.',
                `${row}.`,
            ),
        );
    return `
CREATE TRIGGER ${table}_sync_insert AFTER INSERT ON ${table} BEGIN ${enqueueRow('NEW')} END;
CREATE TRIGGER ${table}_sync_update AFTER UPDATE ON ${table} WHEN ${updateCondition} BEGIN ${enqueueRow('NEW')} END;
CREATE TRIGGER ${table}_sync_delete AFTER DELETE ON ${table} BEGIN ${enqueueRow('OLD')} END;`;
}

const LINKED_TAG_KEY = '(SELECT nameKey FROM tags WHERE id = ROW.tagId)';

// Re-anchoring keeps the quote and adds 1 to modifiedAt. It is not reading, so it is not queued.
const POSITION_MOVED = 'NEW.quote IS NOT OLD.quote OR NEW.modifiedAt != OLD.modifiedAt + 1';

/**
 * Triggers note each edit in `sync_outbox`. The sync engine turns those entries into rows of
 * `sync_records`, merges other devices' records into that table, and writes the result back.
 */
export const library004Sync = `
CREATE TABLE sync_state (
    installationId TEXT NOT NULL,
    accountId TEXT,
    changeTag TEXT,
    lastSyncedAt INTEGER,
    appSettingsJson TEXT
);
INSERT INTO sync_state (installationId) VALUES (lower(hex(randomblob(16))));

CREATE TABLE sync_outbox (
    kind TEXT NOT NULL,
    bookId TEXT NOT NULL,
    itemKey TEXT NOT NULL,
    editedAt INTEGER NOT NULL,
    PRIMARY KEY (kind, bookId, itemKey)
) WITHOUT ROWID;

CREATE TABLE sync_book_links (
    bookKey TEXT PRIMARY KEY,
    bookId TEXT NOT NULL UNIQUE REFERENCES books (id) ON DELETE CASCADE,
    fileHash TEXT NOT NULL
);

CREATE TABLE sync_records (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    bookKey TEXT NOT NULL,
    itemKey TEXT NOT NULL,
    syncChangeTag TEXT,
    pendingAction TEXT CHECK (pendingAction IN ('push', 'delete', 'blocked')),
    needsProjection INTEGER NOT NULL DEFAULT 0,
    needsAnchor INTEGER NOT NULL DEFAULT 0,
    payload TEXT NOT NULL
);
CREATE INDEX sync_records_by_book ON sync_records (bookKey, kind);
CREATE INDEX sync_records_by_link_target ON sync_records (itemKey) WHERE kind IN ('bookCollection', 'bookTag');
CREATE INDEX sync_records_pending ON sync_records (pendingAction) WHERE pendingAction IS NOT NULL;
CREATE INDEX sync_records_unprojected ON sync_records (kind) WHERE needsProjection;
CREATE INDEX sync_records_unanchored ON sync_records (bookKey) WHERE needsAnchor;

-- An import has editedAt 0, so that it never overwrites what the user edited on another device.
CREATE TRIGGER books_sync_insert AFTER INSERT ON books WHEN NEW.status IN ('ready', 'missing')
BEGIN ${enqueueSelection('book', `NEW.id, '', 0 WHERE true`)} END;
CREATE TRIGGER books_sync_import AFTER UPDATE OF status ON books
WHEN OLD.status IN ('importing', 'failed') AND NEW.status IN ('ready', 'missing')
BEGIN
    ${enqueueSelection('book', `NEW.id, '', 0 WHERE true`)}
    -- The links that the book got while it was failed have not synced.
    ${enqueueSelection('bookCollection', 'bookId, collectionId, modifiedAt FROM book_collections WHERE bookId = NEW.id')}
    ${enqueueSelection('bookTag', 'bookId, nameKey, book_tags.modifiedAt FROM book_tags JOIN tags ON tags.id = tagId WHERE bookId = NEW.id')}
END;

CREATE TRIGGER books_sync_update AFTER UPDATE OF modifiedAt, deletedAt ON books
WHEN OLD.status IN ('ready', 'missing') OR EXISTS (SELECT 1 FROM sync_book_links WHERE bookId = NEW.id)
BEGIN ${enqueueSelection('book', `NEW.id, '', NEW.modifiedAt WHERE true`)} END;

${createOutboxTriggers('collections', 'collection', `''`, 'ROW.id')}
${createOutboxTriggers('tags', 'tag', `''`, 'ROW.nameKey')}
${createOutboxTriggers('queue_items', 'queueItem', `''`, 'ROW.workId')}
${createOutboxTriggers('reading_positions', 'position', 'ROW.bookId', `''`, POSITION_MOVED)}
${createOutboxTriggers('book_settings', 'bookSettings', 'ROW.bookId', `''`)}
${createOutboxTriggers('bookmarks', 'bookmark', 'ROW.bookId', 'ROW.id')}
${createOutboxTriggers('highlights', 'highlight', 'ROW.bookId', 'ROW.id')}
${createOutboxTriggers('book_collections', 'bookCollection', 'ROW.bookId', 'ROW.collectionId')}
${createOutboxTriggers('book_tags', 'bookTag', 'ROW.bookId', LINKED_TAG_KEY)}

-- A tag's records are keyed by its name, so a rename deletes them and creates others.
CREATE TRIGGER tags_sync_rename AFTER UPDATE ON tags
WHEN NEW.nameKey != OLD.nameKey OR NEW.deletedAt IS NOT OLD.deletedAt
BEGIN
    ${enqueueSelection('tag', `'', OLD.nameKey, NEW.modifiedAt WHERE true`)}
    ${enqueueSelection('bookTag', 'bookId, OLD.nameKey, NEW.modifiedAt FROM book_tags WHERE tagId = NEW.id')}
    ${enqueueSelection('bookTag', 'bookId, NEW.nameKey, NEW.modifiedAt FROM book_tags WHERE tagId = NEW.id')}
END;
`;
