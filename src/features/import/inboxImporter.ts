import { getErrorCode, type ErrorCode } from '@/domain/errors';
import type { InboxItem, IncomingFile, ShareInbox } from '@/platform/importSources';
import { createSerialQueue } from '@/utils/serialQueue';
import type { Importer, ImportOutcome } from './importer';

/** These are not the file's fault, so its item stays in the inbox for the next launch. */
const DEFERRING_CODES: readonly ErrorCode[] = ['storageFull', 'databaseUnavailable'];

export interface InboxImporter {
    /** Imports the items that this run has not seen, and returns the outcome of each file. */
    importNewItems(): Promise<ImportOutcome[]>;
}

export function createInboxImporter(importer: Importer, shareInbox: ShareInbox): InboxImporter {
    const seenItemIds = new Set<string>();
    const enqueueListing = createSerialQueue();

    async function importFile(file: IncomingFile): Promise<ImportOutcome[]> {
        const outcome = await importer.importFile({ ...file, isSourceTemporary: true });
        return outcome.kind === 'archive' ? importer.waitForArchive(outcome.importId) : [outcome];
    }

    async function importItem(item: InboxItem): Promise<ImportOutcome[]> {
        seenItemIds.add(item.id);
        const outcomes = (await Promise.all(item.files.map(importFile))).flat();
        const isDeferred = outcomes.some(
            (outcome) => outcome.kind === 'failed' && DEFERRING_CODES.includes(outcome.errorCode),
        );
        if (!isDeferred) await item.remove();
        return outcomes;
    }

    return {
        async importNewItems() {
            const { items, errors } = await enqueueListing(() => shareInbox.collectItems());
            const newItems = items.filter((item) => !seenItemIds.has(item.id));
            const failures = errors.map((error): ImportOutcome => ({
                kind: 'failed',
                errorCode: getErrorCode(error, 'fileUnreadable'),
            }));
            return [...(await Promise.all(newItems.map(importItem))).flat(), ...failures];
        },
    };
}
