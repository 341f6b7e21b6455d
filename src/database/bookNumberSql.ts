/** A subquery that takes a `contentId` parameter and gives the key of the content tables. */
export const BOOK_NUMBER_SQL = '(SELECT bookNumber FROM contents WHERE contentId = ?)';
