/**
 * Converted output, which can be rebuilt from the book files. A chunk's id is
 * `bookNumber * 2^20 + chunkNo`, so one book's chunks are one range of ids.
 */
export const content001Tables = `
CREATE TABLE contents (
    bookNumber INTEGER PRIMARY KEY AUTOINCREMENT,
    contentId TEXT NOT NULL UNIQUE,
    converterVersion INTEGER NOT NULL,
    isComplete INTEGER NOT NULL DEFAULT 0,
    chapterCount INTEGER NOT NULL,
    presentation TEXT NOT NULL,
    toc TEXT NOT NULL DEFAULT '[]'
);

CREATE TABLE chapters (
    bookNumber INTEGER NOT NULL REFERENCES contents (bookNumber) ON DELETE CASCADE,
    chapterIndex INTEGER NOT NULL,
    label TEXT NOT NULL,
    textLength INTEGER NOT NULL,
    segmentOffsets TEXT NOT NULL,
    anchors TEXT NOT NULL,
    PRIMARY KEY (bookNumber, chapterIndex)
);

CREATE TABLE segments (
    bookNumber INTEGER NOT NULL REFERENCES contents (bookNumber) ON DELETE CASCADE,
    chapterIndex INTEGER NOT NULL,
    startOffset INTEGER NOT NULL,
    properties TEXT NOT NULL,
    html TEXT NOT NULL,
    PRIMARY KEY (bookNumber, chapterIndex, startOffset)
);

CREATE TABLE stylesheets (
    bookNumber INTEGER NOT NULL REFERENCES contents (bookNumber) ON DELETE CASCADE,
    stylesheetIndex INTEGER NOT NULL,
    css TEXT NOT NULL,
    PRIMARY KEY (bookNumber, stylesheetIndex)
);

CREATE TABLE text_chunks (
    id INTEGER PRIMARY KEY,
    bookNumber INTEGER NOT NULL REFERENCES contents (bookNumber) ON DELETE CASCADE,
    chapterIndex INTEGER NOT NULL,
    startOffset INTEGER NOT NULL,
    sentenceOffsets TEXT NOT NULL,
    text TEXT NOT NULL
);
CREATE INDEX text_chunks_by_position ON text_chunks (bookNumber, chapterIndex, startOffset);
`;
