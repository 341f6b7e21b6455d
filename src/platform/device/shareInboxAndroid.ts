import { Directory, File, Paths } from 'expo-file-system';
import { AppError } from '@/domain/errors';
import { MAX_FILE_SIZE } from '@/domain/formats';
import type { IncomingFile, ShareInbox } from '../importSources';
import { toNativePath } from './fileStore';
import { addInboxItem, listInboxItems } from './inboxDirectory';
import { getIncomingFilesModule, type Delivery } from './incomingFilesModule';

// The sender chooses the file's name, so it is stored as text and never becomes a path.
const CONTENT_FILE_NAME = 'content';
const NAME_FILE_NAME = 'name.txt';

async function addDelivery(inbox: Directory, delivery: Delivery): Promise<void> {
    if (delivery.uri === undefined) throw new AppError('formatUnsupported', 'share has no file');
    const { uri, fileName, size } = delivery;
    if (size > MAX_FILE_SIZE) {
        throw new AppError('fileTooLarge', `size ${size} exceeds ${MAX_FILE_SIZE}`);
    }
    await addInboxItem(inbox, async (directory) => {
        new File(directory, NAME_FILE_NAME).write(fileName);
        const contentPath = toNativePath(new File(directory, CONTENT_FILE_NAME).uri);
        await getIncomingFilesModule().copyContent(uri, contentPath);
    });
}

function listFiles(itemDirectory: Directory): IncomingFile[] {
    const contentFile = new File(itemDirectory, CONTENT_FILE_NAME);
    const nameFile = new File(itemDirectory, NAME_FILE_NAME);
    // A kill in the middle of an item's removal can leave one of the two.
    if (!contentFile.exists || !nameFile.exists) return [];
    const { size, uri } = contentFile;
    return [{ fileName: nameFile.textSync(), size, source: { uri } }];
}

export function createAndroidShareInbox(): ShareInbox {
    const inbox = new Directory(Paths.document, 'shared');
    return {
        async collectItems() {
            const errors: unknown[] = [];
            for (const delivery of await getIncomingFilesModule().takeDeliveries()) {
                await addDelivery(inbox, delivery).catch((error: unknown) => errors.push(error));
            }
            return { items: listInboxItems(inbox, listFiles), errors };
        },
        // Android pauses and resumes the app around each intent, and a resume collects the items.
        subscribe: () => () => undefined,
    };
}
