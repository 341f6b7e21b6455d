import { z } from 'zod';
import type { ImportSourceServices, InboxItem } from '@/platform/importSources';
import type { FileStore } from '@/platform/storage';
import { createEmitter } from '@/utils/emitter';
import { addAction } from '../preview/controls';
import type { PreviewEnvironment } from '../preview/previewEnvironment';

const INBOX_DIRECTORY = 'preview-inbox';

/** The argument of the `shareFile` action. Without one, the action opens a file chooser. */
const sharedFileSchema = z.object({ fileName: z.string(), uri: z.string() });

function chooseFiles(): Promise<File[]> {
    const input = Object.assign(document.createElement('input'), { type: 'file', multiple: true });
    return new Promise((resolve) => {
        input.addEventListener('change', () => resolve([...(input.files ?? [])]));
        input.addEventListener('cancel', () => resolve([]));
        input.click();
    });
}

async function pickFiles() {
    return (await chooseFiles()).map((file) => ({
        fileName: file.name,
        size: file.size,
        source: { uri: URL.createObjectURL(file) },
    }));
}

/** The name is written last, so an item without one is still being copied. */
async function readItem(files: FileStore, id: string): Promise<InboxItem | null> {
    const directory = `${INBOX_DIRECTORY}/${id}`;
    if (!(await files.getFileSize(`${directory}/name`))) return null;
    const file = {
        fileName: await files.readText(`${directory}/name`),
        size: await files.getFileSize(`${directory}/content`),
        source: { uri: files.getUri(`${directory}/content`) },
    };
    return { id, files: [file], remove: () => files.remove(directory) };
}

export function createPreviewImportSourceServices({
    files,
    isLocked,
}: PreviewEnvironment): ImportSourceServices {
    const deliveries = createEmitter();

    async function shareFile(fileName: string, uri: string): Promise<void> {
        const directory = `${INBOX_DIRECTORY}/${crypto.randomUUID()}`;
        await files.copyFromUri(uri, `${directory}/content`);
        await files.write(`${directory}/name`, fileName);
    }

    addAction('shareFile', 'Share a file to Inkleaf…', async (argument) => {
        if (argument) {
            const { fileName, uri } = sharedFileSchema.parse(JSON.parse(argument));
            await shareFile(fileName, uri);
        } else {
            for (const file of await pickFiles()) await shareFile(file.fileName, file.source.uri);
        }
        if (!isLocked.get()) deliveries.emit();
    });

    return {
        pickFiles,
        shareInbox: {
            async collectItems() {
                const ids = await files.listDirectory(INBOX_DIRECTORY);
                const items = await Promise.all(ids.map((id) => readItem(files, id)));
                return { items: items.filter((item) => item !== null), errors: [] };
            },
            subscribe: deliveries.subscribe,
        },
    };
}
