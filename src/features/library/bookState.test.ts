import { addTestBook } from '@dev/testing/testBooks';
import { createTestCore } from '@dev/testing/testCore';
import type { Book } from '@/domain/book';
import { describeBookState } from './bookState';

const UNFINISHED_WORK = {
    fandoms: [],
    rating: null,
    tags: [],
    wordCount: null,
    chapterCount: 10,
    plannedChapterCount: null,
};

test.each<[string, Partial<Book>]>([
    ['Unread', {}],
    ['52%', { progressPct: 52.9 }],
    ['Finished', { progressPct: 99, finishedAt: 1 }],
    ['Caught up', { progressPct: 99, finishedAt: 1, work: UNFINISHED_WORK }],
    ['2 new chapters', { progressPct: 83, newChapterCount: 2, work: UNFINISHED_WORK }],
    ['Import file to read', { status: 'missing', progressPct: 52 }],
    ['This file is damaged or incomplete', { status: 'failed', errorCode: 'fileDamaged' }],
])('describes a book as "%s"', async (expectedText, fields) => {
    const record = await addTestBook(await createTestCore());
    const book = { ...record, progressPct: 0, locator: null, chapterLabel: null, ...fields };

    expect(describeBookState(book)).toBe(expectedText);
});
