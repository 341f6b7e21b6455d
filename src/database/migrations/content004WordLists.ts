/** The words of a long book, with the chunks in which the rarer ones occur. */
export const content004WordLists = `
CREATE TABLE word_lists (
    bookNumber INTEGER PRIMARY KEY REFERENCES contents (bookNumber) ON DELETE CASCADE,
    wordList TEXT NOT NULL
);
`;
