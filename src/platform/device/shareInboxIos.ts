import { Directory, File, Paths } from 'expo-file-system';
import { Linking } from 'react-native';
import { createEmitter } from '@/utils/emitter';
import type { IncomingFile, ShareInbox } from '../importSources';
import { addInboxItem, listInboxItems } from './inboxDirectory';

const APP_GROUP_ID = 'group.app.inkleaf.reader';

/** The share extension in targets/share writes to the same directory. */
function getInboxDirectory(): Directory {
    const container = Paths.appleSharedContainers[APP_GROUP_ID];
    // A build signed without the app group still has "Open with". Documents/Inbox is the system's.
    return container ? new Directory(container, 'Inbox') : new Directory(Paths.document, 'shared');
}

function listFiles(itemDirectory: Directory): IncomingFile[] {
    return itemDirectory
        .list()
        .filter((entry) => entry instanceof File)
        .map((file) => ({ fileName: file.name, size: file.size, source: { uri: file.uri } }));
}

export function createIosShareInbox(): ShareInbox {
    const deliveries = createEmitter();
    const deliveredUrls: string[] = [];
    const initialDelivery = Linking.getInitialURL().then((url) => url && deliveredUrls.push(url));
    Linking.addEventListener('url', ({ url }) => {
        deliveredUrls.push(url);
        deliveries.emit();
    });

    return {
        async collectItems() {
            await initialDelivery;
            const inbox = getInboxDirectory();
            const errors: unknown[] = [];
            // "Open with" delivers the URL of a copy, which is the app's to move.
            for (const uri of deliveredUrls.splice(0).filter((url) => url.startsWith('file:'))) {
                await addInboxItem(inbox, (directory) => new File(uri).move(directory)).catch(
                    (error: unknown) => errors.push(error),
                );
            }
            return { items: listInboxItems(inbox, listFiles), errors };
        },
        subscribe: deliveries.subscribe,
    };
}
