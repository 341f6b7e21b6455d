import { createBookLinkRepository } from './bookLinkRepository';

export const bookTagRepository = createBookLinkRepository('book_tags', 'tagId');
