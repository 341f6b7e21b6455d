/**
 * A row is a pending conversion of the book with that `contentId`, in `rowid` order. `attemptCount`
 * counts the runs that started and never ended, which happens when the app is killed.
 */
export const library003Import = `
CREATE TABLE conversion_jobs (
    contentId TEXT NOT NULL UNIQUE,
    attemptCount INTEGER NOT NULL DEFAULT 0,
    shouldReanchor INTEGER NOT NULL
);
`;
