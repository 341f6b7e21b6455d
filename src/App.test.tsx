// Renders the app with the phone's React Native, which refuses things that a browser accepts.
import { addTestBook } from '@dev/testing/testBooks';
import { addMarkableBook } from '@dev/testing/testMarks';
import { listStringsOutsideText, renderApp } from '@dev/testing/renderApp';
import { createTestCore } from '@dev/testing/testCore';
import { configure, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { PageMessage } from '@webview/protocol/readerEvents';
import { View } from 'react-native';
import { updateAppSettings } from './core/appSettings';
import { saveSession } from './database/sessionRepository';
import type { BookFormat } from './domain/formats';
import { getBookFilePath } from './domain/storagePaths';
import { createGroup } from './features/collections/groups';
import { closeImportSheet } from './features/import/importSheetStore';
import { PageArea } from './features/reader/imagePager/PageArea';
import { i18n } from './i18n/i18n';

configure({ asyncUtilTimeout: 10_000 });

// Libraries warn that Jest's views have no native handle.
jest.spyOn(console, 'warn').mockImplementation(() => undefined);

beforeEach(closeImportSheet);

const TITLE = 'The Salt Road';
const HIGHLIGHTED_WORDS = 'salt marsh';
const COLLECTION_NAME = 'Journeys';

/** Starts the app with one book that has marks, a collection and a reading session. */
async function startApp(format: BookFormat = 'epub') {
    const core = await createTestCore();
    const chapterTexts = [`The road crossed the ${HIGHLIGHTED_WORDS}.`, 'It ended at the sea.'];
    const { book, ...marks } = await addMarkableBook(core, chapterTexts, { title: TITLE, format });
    await core.files.write(getBookFilePath(book.contentId, format), 'content');
    await marks.highlightWords(HIGHLIGHTED_WORDS);
    await marks.bookmarkWords('ended');
    const collection = await createGroup(core, 'collection', COLLECTION_NAME, [book.id]);
    await saveSession(core.libraryDatabase, {
        id: core.createId(),
        bookId: book.id,
        startedAt: core.clock.now() - 60_000,
        endedAt: core.clock.now(),
        pagesTurned: 2,
        seconds: 60,
        progressPctRead: 10,
    });
    await updateAppSettings(core, { discoveryEnabled: true });
    return { ...(await renderApp(core.storageServices)), bookId: book.id, collection };
}

async function pressControl(role: 'button' | 'tab', name: string | RegExp): Promise<void> {
    fireEvent.press(await screen.findByRole(role, { name }));
}

async function sendReaderMessage(message: PageMessage): Promise<void> {
    fireEvent(await screen.findByTestId('readerPage'), 'message', JSON.stringify(message));
}

/** Gives the reader's page area a size, without which it renders no page. */
async function layOutPageArea(): Promise<void> {
    const pageArea = await waitFor(() => screen.UNSAFE_getByType(PageArea).findByType(View));
    fireEvent(pageArea, 'layout', { nativeEvent: { layout: { width: 390, height: 700 } } });
}

async function expectScreenWithText(text: string): Promise<void> {
    expect(await screen.findAllByText(text, { exact: false })).not.toHaveLength(0);
    expect(listStringsOutsideText()).toEqual([]);
}

test.each([
    ['Library', TITLE],
    ['Search', i18n.t('search:introTitle')],
    ['Collections', COLLECTION_NAME],
    ['Discover', i18n.t('discover:emptyQueueTitle')],
    ['Stats', i18n.t('stats:mostRead')],
] as const)('renders the %s tab', async (tabName, expectedText) => {
    await startApp();

    await pressControl('tab', i18n.t(`tabs.${tabName}`));

    await expectScreenWithText(expectedText);
});

test.each([
    ['AllNotes', HIGHLIGHTED_WORDS],
    ['WifiTransfer', i18n.t('transfer:nothingReceived')],
    ['Settings', i18n.t('settings:appTheme')],
    ['DefaultAppearance', i18n.t('reader:appearance.themes.sepia')],
    ['Storage', i18n.t('settings:storage.books')],
    ['Sync', i18n.t('sync:offTitle')],
    ['Backup', i18n.t('backup:title')],
    ['About', i18n.t('settings:about.privacy')],
    ['Licenses', '7-Zip'],
] as const)('renders the %s screen', async (screenName, expectedText) => {
    const { navigateTo } = await startApp();

    navigateTo(screenName);

    await expectScreenWithText(expectedText);
});

test('renders the details of a book', async () => {
    const { navigateTo, bookId } = await startApp();

    navigateTo('BookDetails', { bookId });

    await expectScreenWithText(COLLECTION_NAME);
});

test('renders the books of a collection', async () => {
    const { navigateTo, collection } = await startApp();

    navigateTo('FilteredLibrary', collection);

    await expectScreenWithText(COLLECTION_NAME);
    await expectScreenWithText(TITLE);
});

test('renders the contents of an archive', async () => {
    const { navigateTo } = await startApp();

    navigateTo('ArchiveContents', { importId: 'unknown' });

    await expectScreenWithText(i18n.t('importing:archive.emptyTitle'));
});

test('renders the archive browser', async () => {
    const { navigateTo } = await startApp();

    navigateTo('Browser', { url: 'https://archive.invalid/works/1' });

    expect(await screen.findByTestId('browserView')).toBeOnTheScreen();
});

test('renders the import sheet', async () => {
    await startApp();

    await pressControl('button', i18n.t('library:addBooks'));

    await expectScreenWithText(i18n.t('transfer:title'));
});

test.each([
    [i18n.t('reader:contents.title'), 'Chapter 2'],
    [i18n.t('reader:marks'), i18n.t('reader:contents.tabs.highlights')],
    [i18n.t('reader:appearance.title'), i18n.t('reader:appearance.themes.sepia')],
    [i18n.t('reader:search.title'), i18n.t('reader:search.promptTitle')],
])('renders the reader’s %s panel', async (buttonName, expectedText) => {
    const { navigateTo, bookId } = await startApp();
    navigateTo('Reader', { bookId });
    await sendReaderMessage({ type: 'centerTap' });

    await pressControl('button', buttonName);

    await expectScreenWithText(expectedText);
});

test('renders the listening bar', async () => {
    const { navigateTo, bookId } = await startApp();
    navigateTo('Reader', { bookId });
    await sendReaderMessage({ type: 'centerTap' });

    await pressControl('button', i18n.t('reader:listen'));

    expect(await screen.findByRole('button', { name: i18n.t('speech:pause') })).toBeOnTheScreen();
    expect(listStringsOutsideText()).toEqual([]);
});

test('disables Listen while the book is being prepared', async () => {
    const core = await createTestCore();
    const book = await addTestBook(core);
    await core.files.write(getBookFilePath(book.contentId, 'epub'), 'content');
    const { navigateTo } = await renderApp(core.storageServices);

    navigateTo('Reader', { bookId: book.id });

    expect(await screen.findByRole('button', { name: i18n.t('reader:listen') })).toBeDisabled();
});

test('renders the selection menu', async () => {
    const { navigateTo, bookId } = await startApp();
    navigateTo('Reader', { bookId });
    const range = { start: { chapterIndex: 0, offset: 0 }, end: { chapterIndex: 0, offset: 3 } };
    const rect = { x: 20, y: 200, width: 40, height: 20 };

    await sendReaderMessage({ type: 'selection', selection: { range, rect } });

    expect(await screen.findByLabelText(i18n.t('reader:selection.copy'))).toBeOnTheScreen();
    expect(listStringsOutsideText()).toEqual([]);
});

test('renders a PDF', async () => {
    const { navigateTo, bookId } = await startApp('pdf');
    navigateTo('Reader', { bookId });

    await layOutPageArea();

    expect(await screen.findByTestId('pdfView')).toBeOnTheScreen();
});

test('renders a comic', async () => {
    const { navigateTo, bookId } = await startApp('cbz');
    navigateTo('Reader', { bookId });

    await layOutPageArea();

    await expectScreenWithText(i18n.t('pages:pageLabel', { pageNumber: 1 }));
});
