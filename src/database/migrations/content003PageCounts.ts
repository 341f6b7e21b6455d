/** The reader page's measurements of a book, for each recent layout. The highest id is the newest. */
export const content003PageCounts = `
CREATE TABLE page_counts (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    bookNumber INTEGER NOT NULL REFERENCES contents (bookNumber) ON DELETE CASCADE,
    layoutKey TEXT NOT NULL,
    measurements TEXT NOT NULL,
    UNIQUE (bookNumber, layoutKey)
);
`;
