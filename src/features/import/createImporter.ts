import type { Core } from '@/core/core';
import { updateBookDeviceState } from '@/database/bookRepository';
import { failInterruptedImports, isContentReferenced } from '@/database/importRepository';
import { AppError } from '@/domain/errors';
import { getCoverPath, getTemporaryPath, STORAGE_DIRECTORIES } from '@/domain/storagePaths';
import type { Converter } from '@/features/conversion/converter';
import { createKeyedQueue } from '@/utils/keyedQueue';
import { createSerialQueue } from '@/utils/serialQueue';
import { createArchiveImporter } from './archiveImporter';
import { createConversionQueue } from './conversionQueue';
import type { ImportContext } from './importContext';
import type { ImportAnswer, Importer, ImportOutcome, ImportRequest } from './importer';
import { importStagedFile, restoreBook } from './importStagedFile';
import { createImportStore } from './importStore';
import { verifyBookFile } from './missingFiles';
import { prepareBook } from './prepareBook';
import { stageFile, type StagedFile } from './stageFile';
import { getLiveBook } from './storeBook';
import { sweepStorage } from './sweepStorage';
import { createTaskTracker } from './taskTracker';

/** The sweep reads every book, so it waits until the first screen has loaded. */
const SWEEP_DELAY_MS = 2000;

type StagedFileHandler = (context: ImportContext, file: StagedFile) => Promise<ImportOutcome>;

export function createImporter(core: Core, converter: Converter): Importer {
    const { files, libraryDatabase } = core;
    const store = createImportStore();
    const conversionQueue = createConversionQueue(core, converter);
    const tracker = createTaskTracker(core, store, retryBook);
    const shared = { core, converter, conversionQueue, runExclusively: createKeyedQueue() };
    const archiveImporter = createArchiveImporter({ ...shared, store, tracker, importRequest });
    const enqueueStaging = createSerialQueue();
    const newContentIds = new Set<string>();
    let runSweep = (): Promise<void> => Promise.resolve();

    conversionQueue.subscribe(tracker.handleConversionEvent);

    function createContext(taskId: string, isSilent: boolean): ImportContext {
        return {
            ...shared,
            reportProgress: (step, fraction) =>
                store.tasks.update(taskId, { step, progress: fraction ?? null }),
            async askUser(details) {
                if (isSilent) return { isAccepted: false };
                store.tasks.update(taskId, { step: 'asking', progress: null });
                const id = core.createId();
                const answer = await new Promise<ImportAnswer>((resolve) =>
                    store.questions.set(id, { ...details, id, answer: resolve }),
                );
                store.questions.delete(id);
                store.tasks.update(taskId, { step: 'queued' });
                return answer;
            },
        };
    }

    async function removeUnusedFiles(contentId: string, stagedPath: string): Promise<void> {
        if (await isContentReferenced(libraryDatabase, contentId)) return;
        await files.remove(stagedPath);
        await files.remove(getCoverPath(contentId));
    }

    /** Stages the file for `handleFile`, then removes it unless a book or an open archive has it. */
    async function withStagedFile(
        request: ImportRequest,
        taskId: string,
        handleFile: StagedFileHandler,
    ): Promise<ImportOutcome> {
        const context = createContext(taskId, request.isSilent ?? false);
        const contentId = core.createId();
        const path = getTemporaryPath(contentId);
        newContentIds.add(contentId);
        let outcome: ImportOutcome | undefined;
        try {
            const file = await enqueueStaging(() => {
                context.reportProgress('copying');
                return stageFile(core, request, { contentId, path });
            });
            context.reportProgress('queued');
            outcome = await context.runExclusively(file.fileHash, () => handleFile(context, file));
            return outcome;
        } finally {
            if (outcome?.kind !== 'archive') {
                await removeUnusedFiles(contentId, path).catch(console.warn);
            }
            conversionQueue.resume();
        }
    }

    function importRequest(request: ImportRequest, taskId: string): Promise<ImportOutcome> {
        return withStagedFile(request, taskId, async (context, file) => {
            const result = await importStagedFile(context, file);
            if (result.kind !== 'archive') return result;
            archiveImporter.openArchive(taskId, file, result.entries);
            if (request.isSilent) archiveImporter.discardArchive(taskId);
            return { kind: 'archive', importId: taskId };
        });
    }

    /** Works on a copy, so that the book keeps its file whatever happens. */
    async function retryBook(bookId: string, taskId: string): Promise<ImportOutcome> {
        const book = await getLiveBook(libraryDatabase, bookId);
        if (book.filePath === null || !(await verifyBookFile(core, book))) {
            throw new AppError('fileMissing', `book ${bookId} has no file`);
        }
        if (book.status === 'ready') return { kind: 'imported', bookId };
        const { fileName, fileSize, filePath } = book;
        const request = { fileName, size: fileSize, source: { uri: files.getUri(filePath) } };
        return withStagedFile(request, taskId, async (context, file) => {
            const currentBook = await getLiveBook(libraryDatabase, bookId);
            if (currentBook.status === 'ready') return { kind: 'imported', bookId };
            await updateBookDeviceState(libraryDatabase, bookId, { status: 'importing' });
            return restoreBook(context, { ...currentBook, status: 'failed' }, file);
        });
    }

    return {
        async start() {
            // A full disk must not stop the launch: the next launch repeats these steps.
            const [temporaryNames] = await Promise.all([
                files.listDirectory(STORAGE_DIRECTORIES.temporary),
                failInterruptedImports(libraryDatabase).catch(console.warn),
            ]);
            let sweep: Promise<void> | undefined;
            runSweep = () =>
                (sweep ??= sweepStorage(core, { temporaryNames, newContentIds })
                    .catch(console.warn)
                    .then(conversionQueue.resume));
            core.clock.schedule(() => void runSweep(), SWEEP_DELAY_MS);
            conversionQueue.resume();
        },
        importFile: (request) =>
            tracker.runTask(
                request.isSilent ? core.createId() : tracker.addTask(request.fileName),
                (taskId) => importRequest(request, taskId),
                'uri' in request.source && !request.isSourceTemporary && !request.isSilent,
            ),
        retryImport: (bookId) =>
            tracker.runTask(core.createId(), (taskId) => retryBook(bookId, taskId), false),
        prepareBook: (bookId) => prepareBook(core, conversionQueue, bookId),
        importArchiveEntries: archiveImporter.importArchiveEntries,
        discardArchive: archiveImporter.discardArchive,
        waitForArchive: archiveImporter.waitForArchive,
        retryTask: tracker.retryTask,
        clearFinishedTasks: tracker.clearFinishedTasks,
        getState: store.getState,
        subscribe: store.subscribe,
        async waitUntilIdle() {
            await runSweep();
            await conversionQueue.waitUntilIdle();
        },
    };
}
