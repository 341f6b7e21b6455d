import { listTablesContaining } from '@dev/testing/storedText';
import { addTestBook, addTestBookWithText } from '@dev/testing/testBooks';
import { createTestCore } from '@dev/testing/testCore';
import { findBook } from '@/database/bookRepository';
import { findContent } from '@/database/contentRepository';
import { findPosition, savePosition } from '@/database/positionRepository';
import { getBookFilePath } from '@/domain/storagePaths';
import { NOTE_DRAFTS, setNoteDraft } from '@/features/annotations/noteDrafts';
import { createGroup } from '@/features/collections/groups';
import { deleteBooks } from './deleteBooks';

test('removes the file and the converted output', async () => {
    const core = await createTestCore();
    const { id, contentId } = await addTestBookWithText(core, ['One sentence.']);
    const filePath = getBookFilePath(contentId, 'epub');
    await core.files.write(filePath, 'content');

    await deleteBooks(core, [id]);

    expect(await core.files.getFileSize(filePath)).toBeNull();
    expect(await findContent(core.contentDatabase, contentId)).toBeNull();
});

test('leaves a tombstone with the title and finishedAt', async () => {
    const core = await createTestCore();
    const { id, title } = await addTestBook(core, { finishedAt: 7 });
    core.clock.advance(1000);
    const now = core.clock.now();

    await deleteBooks(core, [id]);

    expect(await core.libraryDatabase.selectAll('SELECT * FROM books')).toMatchObject([
        { title, finishedAt: 7, deletedAt: now, modifiedAt: now, contentId: null, filePath: null },
    ]);
});

test('deletes the position and the links', async () => {
    const core = await createTestCore();
    const { id } = await addTestBook(core);
    await createGroup(core, 'tag', 'sea', [id]);
    await createGroup(core, 'collection', 'Sea', [id]);
    await savePosition(core.libraryDatabase, {
        bookId: id,
        locator: { chapterIndex: 0, offset: 5 },
        quote: null,
        progressPct: 10,
        chapterLabel: null,
        modifiedAt: 1,
    });

    await deleteBooks(core, [id]);

    expect(await findPosition(core.libraryDatabase, id)).toBeNull();
    expect(
        await core.libraryDatabase.selectAll(
            'SELECT bookId FROM book_tags UNION SELECT bookId FROM book_collections',
        ),
    ).toEqual([]);
});

test('keeps none of the details that the statistics do not show', async () => {
    const core = await createTestCore();
    const { id } = await addTestBook(core, {
        description: 'secret',
        subjects: ['secret'],
        series: 'secret',
        fileName: 'secret.epub',
        sourceUrl: 'https://archive.example/secret',
        sourceArchivePath: 'secret.zip/book.epub',
    });

    await deleteBooks(core, [id]);

    expect(await listTablesContaining(core, 'secret')).toEqual([]);
});

test('removes the draft of a note', async () => {
    const core = await createTestCore();
    const { id } = await addTestBook(core);
    await setNoteDraft(core, id, { highlightId: 'highlight', text: 'Unfinished' });

    await deleteBooks(core, [id]);

    expect(core.preferences.get(NOTE_DRAFTS)).toEqual({});
});

test('leaves other books unchanged', async () => {
    const core = await createTestCore();
    const [deletedBook, keptBook] = [await addTestBook(core), await addTestBook(core)];

    await deleteBooks(core, [deletedBook.id]);

    expect(await findBook(core.libraryDatabase, keptBook.id)).toMatchObject(keptBook);
});
