import { addTestBook } from '@dev/testing/testBooks';
import { createTestCore } from '@dev/testing/testCore';
import dayjs from 'dayjs';
import { updateBookDetails } from '@/database/bookRepository';
import { saveSession } from '@/database/sessionRepository';
import { loadReadingSummary } from './readingSummary';
import { countStreakDays } from './streak';

// Local times are in New York (jest.config.js), where 14 March 2027 has 23 hours.
async function createContext(localTime: string) {
    const core = await createTestCore();
    core.clock.advance(dayjs(localTime).valueOf() - core.clock.now());
    const book = await addTestBook(core);
    function addSession(start: dayjs.ConfigType, minutes: number, bookId = book.id) {
        const startedAt = dayjs(start).valueOf();
        const seconds = minutes * 60;
        return saveSession(core.libraryDatabase, {
            id: core.createId(),
            bookId,
            startedAt,
            endedAt: startedAt + seconds * 1000,
            seconds,
            pagesTurned: minutes,
            progressPctRead: 1,
        });
    }
    return { core, book, addSession };
}

test('splits a session at local midnight', async () => {
    const { core, addSession } = await createContext('2027-01-10 09:00');
    await addSession('2027-01-09 23:50', 30);

    const summary = await loadReadingSummary(core, 1);

    expect(summary).toMatchObject({ seconds: 20 * 60, pagesTurned: 20 });
    expect(summary.chartDays.at(-2)?.seconds).toBe(10 * 60);
});

test('keeps local days across a daylight-saving change', async () => {
    const { core, addSession } = await createContext('2027-03-15 00:30');
    await addSession('2027-03-13 23:30', 10);
    await addSession('2027-03-14 23:30', 20);

    const { chartDays } = await loadReadingSummary(core, 7);

    expect(dayjs('2027-03-15').diff('2027-03-14', 'hour')).toBe(23);
    expect(chartDays.map((day) => day.seconds / 60)).toEqual([0, 0, 0, 0, 10, 20, 0]);
});

test('leaves out the day before the period', async () => {
    const { core, addSession } = await createContext('2027-01-10 09:00');
    await addSession('2027-01-03 20:00', 10);
    await addSession('2027-01-04 20:00', 5);

    expect((await loadReadingSummary(core, 7)).seconds).toBe(5 * 60);
});

test('keeps the time and the finish of a deleted book', async () => {
    const { core, book, addSession } = await createContext('2027-01-10 09:00');
    const now = core.clock.now();
    await addSession('2027-01-10 08:00', 10);
    await updateBookDetails(
        core.libraryDatabase,
        book.id,
        { finishedAt: now, deletedAt: now },
        now,
    );

    const summary = await loadReadingSummary(core, 1);

    expect(summary).toMatchObject({
        finishedCount: 1,
        mostRead: [{ book: { title: book.title }, seconds: 600 }],
    });
});

test('ranks books by time read', async () => {
    const { core, book, addSession } = await createContext('2027-01-10 09:00');
    const otherBook = await addTestBook(core);
    await addSession('2027-01-10 07:00', 10);
    await addSession('2027-01-10 08:00', 25, otherBook.id);

    const { mostRead } = await loadReadingSummary(core, 1);

    expect(mostRead.map((total) => total.book.id)).toEqual([otherBook.id, book.id]);
});

test('keeps a streak alive before the first reading of today', async () => {
    const { core, addSession } = await createContext('2027-03-20 09:00');
    for (let dayOffset = 1; dayOffset <= 45; dayOffset += 1)
        await addSession(dayjs('2027-03-20 21:00').subtract(dayOffset, 'day'), 5);

    expect(await countStreakDays(core)).toBe(45);
});

test('ends a streak at a day without reading', async () => {
    const { core, addSession } = await createContext('2027-01-10 09:00');
    await addSession('2027-01-08 20:00', 5);
    await addSession('2027-01-10 08:00', 5);

    expect(await countStreakDays(core)).toBe(1);
});
