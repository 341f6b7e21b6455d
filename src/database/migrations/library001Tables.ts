/**
 * Times are epoch milliseconds. Each synced table has `modifiedAt`, and a row with `deletedAt` is a
 * tombstone that queries exclude. A row's `syncChangeTag` is in its record, in `sync_records`.
 */
export const library001Tables = `
CREATE TABLE books (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL,
    author TEXT,
    description TEXT,
    subjects TEXT NOT NULL DEFAULT '[]',
    series TEXT,
    seriesIndex REAL,
    language TEXT,
    format TEXT NOT NULL,
    fileName TEXT NOT NULL,
    fileSize INTEGER NOT NULL,
    fileHash TEXT NOT NULL,
    pageCount INTEGER,
    sourceUrl TEXT,
    sourceArchivePath TEXT,
    workId TEXT,
    work TEXT,
    isCopy INTEGER NOT NULL DEFAULT 0,
    favorite INTEGER NOT NULL DEFAULT 0,
    addedAt INTEGER NOT NULL,
    finishedAt INTEGER,
    status TEXT NOT NULL CHECK (status IN ('importing', 'ready', 'failed', 'missing')),
    errorCode TEXT,
    contentId TEXT UNIQUE,
    filePath TEXT,
    coverPath TEXT,
    isIndexed INTEGER NOT NULL DEFAULT 0,
    searchable INTEGER,
    lastOpenedAt INTEGER,
    newChapterCount INTEGER NOT NULL DEFAULT 0,
    deletedAt INTEGER,
    modifiedAt INTEGER NOT NULL
);
CREATE INDEX books_by_file_hash ON books (fileHash);
CREATE INDEX books_by_work_id ON books (workId) WHERE workId IS NOT NULL;

CREATE TABLE reading_positions (
    bookId TEXT PRIMARY KEY REFERENCES books (id) ON DELETE CASCADE,
    locator TEXT NOT NULL,
    quote TEXT,
    progressPct REAL NOT NULL CHECK (progressPct BETWEEN 0 AND 100),
    chapterLabel TEXT,
    modifiedAt INTEGER NOT NULL
);

CREATE TABLE book_settings (
    bookId TEXT PRIMARY KEY REFERENCES books (id) ON DELETE CASCADE,
    fontFamily TEXT NOT NULL,
    fontSize INTEGER NOT NULL,
    lineSpacing REAL NOT NULL,
    theme TEXT NOT NULL,
    brightness INTEGER,
    layout TEXT NOT NULL,
    margin TEXT NOT NULL,
    alignment TEXT NOT NULL,
    pageDirection TEXT NOT NULL,
    pdfView TEXT NOT NULL,
    modifiedAt INTEGER NOT NULL
);

CREATE TABLE bookmarks (
    id TEXT PRIMARY KEY,
    bookId TEXT NOT NULL REFERENCES books (id) ON DELETE CASCADE,
    locator TEXT NOT NULL,
    label TEXT,
    quote TEXT,
    chapterLabel TEXT,
    isDetached INTEGER NOT NULL DEFAULT 0,
    createdAt INTEGER NOT NULL,
    deletedAt INTEGER,
    modifiedAt INTEGER NOT NULL
);
CREATE INDEX bookmarks_by_book ON bookmarks (bookId);
CREATE TRIGGER erase_deleted_bookmark AFTER UPDATE OF deletedAt ON bookmarks
WHEN NEW.deletedAt IS NOT NULL BEGIN
    UPDATE bookmarks SET label = NULL, quote = NULL WHERE id = NEW.id;
END;

CREATE TABLE highlights (
    id TEXT PRIMARY KEY,
    bookId TEXT NOT NULL REFERENCES books (id) ON DELETE CASCADE,
    startLocator TEXT NOT NULL,
    endLocator TEXT NOT NULL,
    text TEXT NOT NULL,
    prefix TEXT NOT NULL,
    suffix TEXT NOT NULL,
    color TEXT NOT NULL CHECK (color IN ('yellow', 'green', 'blue', 'pink')),
    note TEXT CHECK (length(note) <= 2000),
    chapterLabel TEXT,
    isDetached INTEGER NOT NULL DEFAULT 0,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    deletedAt INTEGER,
    modifiedAt INTEGER NOT NULL
);
CREATE INDEX highlights_by_book ON highlights (bookId);
CREATE TRIGGER erase_deleted_highlight AFTER UPDATE OF deletedAt ON highlights
WHEN NEW.deletedAt IS NOT NULL BEGIN
    UPDATE highlights SET text = '', prefix = '', suffix = '', note = NULL WHERE id = NEW.id;
END;

CREATE TABLE collections (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
    sortOrder INTEGER NOT NULL,
    createdAt INTEGER NOT NULL,
    deletedAt INTEGER,
    modifiedAt INTEGER NOT NULL
);

CREATE TABLE book_collections (
    bookId TEXT NOT NULL REFERENCES books (id) ON DELETE CASCADE,
    collectionId TEXT NOT NULL REFERENCES collections (id) ON DELETE CASCADE,
    deletedAt INTEGER,
    modifiedAt INTEGER NOT NULL,
    PRIMARY KEY (bookId, collectionId)
);
CREATE INDEX book_collections_by_collection ON book_collections (collectionId);

CREATE TABLE tags (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 30),
    nameKey TEXT NOT NULL,
    deletedAt INTEGER,
    modifiedAt INTEGER NOT NULL
);
CREATE UNIQUE INDEX tags_by_name_key ON tags (nameKey) WHERE deletedAt IS NULL;

CREATE TABLE book_tags (
    bookId TEXT NOT NULL REFERENCES books (id) ON DELETE CASCADE,
    tagId TEXT NOT NULL REFERENCES tags (id) ON DELETE CASCADE,
    deletedAt INTEGER,
    modifiedAt INTEGER NOT NULL,
    PRIMARY KEY (bookId, tagId)
);
CREATE INDEX book_tags_by_tag ON book_tags (tagId);

CREATE TABLE reading_sessions (
    id TEXT PRIMARY KEY,
    bookId TEXT NOT NULL REFERENCES books (id),
    startedAt INTEGER NOT NULL,
    endedAt INTEGER NOT NULL,
    pagesTurned INTEGER NOT NULL,
    seconds INTEGER NOT NULL,
    progressPctRead REAL NOT NULL DEFAULT 0
);
CREATE INDEX reading_sessions_by_end ON reading_sessions (endedAt);
CREATE INDEX reading_sessions_by_book ON reading_sessions (bookId);

CREATE TABLE queue_items (
    id TEXT PRIMARY KEY,
    workId TEXT NOT NULL UNIQUE,
    workUrl TEXT NOT NULL,
    title TEXT NOT NULL,
    author TEXT,
    addedAt INTEGER NOT NULL,
    importedBookId TEXT REFERENCES books (id) ON DELETE SET NULL,
    deletedAt INTEGER,
    modifiedAt INTEGER NOT NULL
);
`;
