import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Linking, Platform } from 'react-native';
import { AppError } from '@/domain/errors';
import { createEmitter } from '@/utils/emitter';
import type { InboxItem, ShareInbox } from '../importSources';

const APP_GROUP_ID = 'group.app.inkleaf.reader';
/** Marks an item's directory until its file is completely copied. */
const PARTIAL_SUFFIX = '.partial';
/** The share extension can be copying while the app runs, so only an old partial item is removed. */
const PARTIAL_MAX_AGE_MS = 24 * 60 * 60 * 1000;
/** A `file:` URI from another Android app could name one of this app's private files. */
const INCOMING_URI_PREFIX = Platform.OS === 'ios' ? 'file:' : 'content:';

function getInboxDirectory(): Directory {
    const container = Paths.appleSharedContainers[APP_GROUP_ID];
    // Not Documents/Inbox, which on iOS belongs to the system.
    return container ? new Directory(container, 'Inbox') : new Directory(Paths.document, 'shared');
}

/** Shares on iOS go through the extension, which writes to the inbox itself. */
function takeSharedUris(): string[] {
    if (Platform.OS !== 'android') return [];
    const uris = getSharedPayloads().map(({ value }) => value);
    if (uris.length > 0) clearSharedPayloads();
    return uris;
}

async function addToInbox(uri: string): Promise<void> {
    const itemId = randomUUID();
    const directory = new Directory(getInboxDirectory(), itemId + PARTIAL_SUFFIX);
    directory.create({ intermediates: true });
    try {
        // Only a directory as destination gives the file the provider's display name. "Open with"
        // on iOS delivers a copy, which is the app's to move.
        const file = new File(uri);
        await (Platform.OS === 'ios' ? file.move(directory) : file.copy(directory));
        if (directory.list().length === 0) {
            throw new AppError('fileUnreadable', `uri ${uri} gave no file`);
        }
        directory.rename(itemId);
    } catch (error) {
        directory.delete();
        throw error;
    }
}

function toInboxItem(directory: Directory): InboxItem {
    return {
        id: directory.name,
        files: directory
            .list()
            .filter((entry) => entry instanceof File)
            .map((file) => ({ fileName: file.name, size: file.size, source: { uri: file.uri } })),
        remove: async () => directory.delete(),
    };
}

function listItems(): InboxItem[] {
    const inbox = getInboxDirectory();
    const directories = (inbox.exists ? inbox.list() : []).filter(
        (entry) => entry instanceof Directory,
    );
    const isPartial = (directory: Directory): boolean => directory.name.endsWith(PARTIAL_SUFFIX);
    for (const directory of directories.filter(isPartial)) {
        const createdAt = directory.info().creationTime ?? 0;
        if (Date.now() - createdAt > PARTIAL_MAX_AGE_MS) directory.delete();
    }
    return directories.filter((directory) => !isPartial(directory)).map(toInboxItem);
}

export function createDeviceShareInbox(): ShareInbox {
    const deliveries = createEmitter();
    const deliveredUrls: string[] = [];
    const initialDelivery = Linking.getInitialURL().then((url) => url && deliveredUrls.push(url));
    // A share on Android also arrives as a link, to the host `expo-sharing`.
    Linking.addEventListener('url', ({ url }) => {
        deliveredUrls.push(url);
        deliveries.emit();
    });

    return {
        async collectItems() {
            await initialDelivery;
            const uris = [...deliveredUrls.splice(0), ...takeSharedUris()];
            const errors: unknown[] = [];
            for (const uri of uris.filter((candidate) =>
                candidate.startsWith(INCOMING_URI_PREFIX),
            )) {
                await addToInbox(uri).catch((error: unknown) => errors.push(error));
            }
            return { items: listItems(), errors };
        },
        subscribe: deliveries.subscribe,
    };
}
