import { randomUUID } from 'expo-crypto';
import { Directory } from 'expo-file-system';
import type { InboxItem, IncomingFile } from '../importSources';

/** Marks an item's directory until its file is completely copied. */
const PARTIAL_SUFFIX = '.partial';
/** The share extension can be copying while the app runs, so only an old partial item is removed. */
const PARTIAL_MAX_AGE_MS = 24 * 60 * 60 * 1000;

/** Adds one directory to `inbox`. It is listed only once `writeFiles` has filled it. */
export async function addInboxItem(
    inbox: Directory,
    writeFiles: (itemDirectory: Directory) => Promise<void>,
): Promise<void> {
    const itemId = randomUUID();
    const directory = new Directory(inbox, itemId + PARTIAL_SUFFIX);
    directory.create({ intermediates: true });
    try {
        await writeFiles(directory);
        // On Android 7, `rename` leaves a directory's files behind.
        await directory.move(new Directory(inbox, itemId));
    } catch (error) {
        directory.delete();
        throw error;
    }
}

export function listInboxItems(
    inbox: Directory,
    listFiles: (itemDirectory: Directory) => IncomingFile[],
): InboxItem[] {
    const directories = (inbox.exists ? inbox.list() : []).filter(
        (entry) => entry instanceof Directory,
    );
    const isPartial = (directory: Directory): boolean => directory.name.endsWith(PARTIAL_SUFFIX);
    for (const directory of directories.filter(isPartial)) {
        const createdAt = directory.info().creationTime ?? 0;
        if (Date.now() - createdAt > PARTIAL_MAX_AGE_MS) directory.delete();
    }
    return directories
        .filter((directory) => !isPartial(directory))
        .map((directory) => ({
            id: directory.name,
            files: listFiles(directory),
            remove: async () => directory.delete(),
        }));
}
