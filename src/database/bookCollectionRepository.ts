import { createBookLinkRepository } from './bookLinkRepository';

export const bookCollectionRepository = createBookLinkRepository(
    'book_collections',
    'collectionId',
);
