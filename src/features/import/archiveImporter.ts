import { getErrorCode } from '@/domain/errors';
import { getTemporaryPath } from '@/domain/storagePaths';
import type { ArchiveEntry } from '@/features/conversion/converter';
import type { ImportContext } from './importContext';
import type { Importer, ImportOutcome, ImportRequest } from './importer';
import type { ImportStore } from './importStore';
import { assertFreeSpace, type StagedFile } from './stageFile';
import type { TaskTracker } from './taskTracker';

interface Dependencies extends Pick<ImportContext, 'core' | 'converter'> {
    readonly store: ImportStore;
    readonly tracker: TaskTracker;
    importRequest(request: ImportRequest, taskId: string): Promise<ImportOutcome>;
}

export interface ArchiveImporter extends Pick<
    Importer,
    'importArchiveEntries' | 'discardArchive' | 'waitForArchive'
> {
    /** Offers the entries to the user. Takes ownership of the staged file. */
    openArchive(importId: string, file: StagedFile, entries: readonly ArchiveEntry[]): void;
}

interface StagedArchive {
    readonly file: StagedFile;
    readonly outcomes: Promise<ImportOutcome[]>;
    resolveOutcomes(outcomes: ImportOutcome[]): void;
}

interface Extraction {
    readonly entryPath: string;
    readonly outputPath: string;
    readonly fileName: string;
    readonly size: number;
    readonly taskId: string;
}

export function createArchiveImporter(dependencies: Dependencies): ArchiveImporter {
    const { core, converter, store, tracker, importRequest } = dependencies;
    const stagedArchives = new Map<string, StagedArchive>();

    async function extractEntries(file: StagedFile, extractions: readonly Extraction[]) {
        const totalSize = extractions.reduce((total, { size }) => total + size, 0);
        await assertFreeSpace(core, totalSize);
        const taskId = extractions[0]?.taskId ?? '';
        await converter.extractArchiveEntries({
            path: file.path,
            fileName: file.fileName,
            entries: extractions.map(({ entryPath, outputPath }) => ({
                entryPath,
                outputPath,
            })),
            onProgress: (progress) => store.tasks.update(taskId, { step: 'extracting', progress }),
        });
    }

    function removeOutput({ outputPath }: Extraction): Promise<void> {
        return core.files.remove(outputPath);
    }

    async function importEntries(file: StagedFile, extractions: readonly Extraction[]) {
        // One call decodes a solid archive once. If it fails, each entry gets its own attempt.
        const batchErrorCode = await extractEntries(file, extractions).then(
            () => null,
            (error: unknown) => getErrorCode(error),
        );
        const importEntry = async (extraction: Extraction): Promise<ImportOutcome> => {
            const { entryPath, outputPath, fileName, size, taskId } = extraction;
            try {
                if (batchErrorCode !== null) {
                    await removeOutput(extraction);
                    await extractEntries(file, [extraction]);
                }
            } catch (error) {
                await removeOutput(extraction);
                throw error;
            }
            const sourceArchivePath = `${file.fileName}/${entryPath}`;
            const source = { path: outputPath };
            return importRequest({ fileName, size, source, sourceArchivePath }, taskId);
        };
        return Promise.all(
            extractions.map((extraction) =>
                tracker.runTask(extraction.taskId, () => importEntry(extraction), false),
            ),
        );
    }

    async function importArchiveEntries(importId: string, entryPaths: readonly string[]) {
        const archive = store.archives.get(importId);
        const stagedArchive = stagedArchives.get(importId);
        if (!archive || !stagedArchive) return [];
        store.archives.delete(importId);
        store.tasks.delete(importId);

        const remainingPaths = new Set(entryPaths);
        const extractions = archive.entries
            .filter((entry) => entry.supported && remainingPaths.delete(entry.path))
            .map(({ path, size }) => {
                const fileName = path.slice(path.lastIndexOf('/') + 1);
                const outputPath = getTemporaryPath(core.createId());
                const taskId = tracker.addTask(fileName);
                return { entryPath: path, outputPath, fileName, size, taskId };
            });
        const { file } = stagedArchive;
        const outcomes = extractions.length > 0 ? await importEntries(file, extractions) : [];
        await core.files.remove(file.path).catch(console.warn);
        stagedArchives.delete(importId);
        stagedArchive.resolveOutcomes(outcomes);
        return outcomes;
    }

    return {
        openArchive(importId, file, entries) {
            let resolveOutcomes: StagedArchive['resolveOutcomes'] = () => undefined;
            const outcomes = new Promise<ImportOutcome[]>((resolve) => (resolveOutcomes = resolve));
            stagedArchives.set(importId, { file, outcomes, resolveOutcomes });
            store.archives.set(importId, { importId, fileName: file.fileName, entries });
        },
        importArchiveEntries,
        discardArchive: (importId) => void importArchiveEntries(importId, []),
        waitForArchive: async (importId) => stagedArchives.get(importId)?.outcomes ?? [],
    };
}
