import type { UploadStatus } from '@webview/protocol/upload';
import type { Core } from '@/core/core';
import { AppError } from '@/domain/errors';
import { MAX_FILE_SIZE } from '@/domain/formats';
import { getTemporaryPath } from '@/domain/storagePaths';
import type { Importer, ImportOutcome } from '@/features/import/importer';
import { describeError, describeErrorCode, i18n } from '@/i18n/i18n';
import { createSerialQueue } from '@/utils/serialQueue';

export interface Upload extends UploadStatus {
    readonly fileName: string;
    readonly size: number;
    readonly bookId: string | null;
}

export interface Uploads {
    /** Rejects with an `AppError` if a file of `size` cannot be taken. */
    beginUpload(fileName: string, size: number): Promise<Upload>;
    findUpload(id: string): Upload | null;
    /**
     * Appends `bytes` if they start at the upload's `receivedSize` and fit, and otherwise changes
     * nothing, so that a chunk can be sent again. The last chunk starts the import.
     */
    appendChunk(id: string, offset: number, bytes: Uint8Array): Promise<void>;
    /** Fails every upload that is incomplete and removes its partial file. */
    abortAll(): Promise<void>;
}

function toUploadResult(outcome: ImportOutcome): Partial<Upload> {
    if (outcome.kind === 'failed')
        return { state: 'failed', message: describeErrorCode(outcome.errorCode) };
    return {
        state: 'succeeded',
        message: i18n.t(`outcomes.${outcome.kind}`, { ns: 'transfer' }),
        bookId: 'bookId' in outcome ? outcome.bookId : null,
    };
}

export function createUploads(
    { files, createId }: Core,
    importer: Pick<Importer, 'importFile'>,
    onChange: (upload: Upload) => void,
): Uploads {
    const uploadsById = new Map<string, Upload>();
    const enqueue = createSerialQueue();

    function saveUpload(upload: Upload): Upload {
        uploadsById.set(upload.id, upload);
        onChange(upload);
        return upload;
    }

    async function failUpload(upload: Upload, message: string): Promise<void> {
        saveUpload({ ...upload, state: 'failed', message });
        await files.remove(getTemporaryPath(upload.id));
    }

    async function importUpload(upload: Upload): Promise<void> {
        const { id, fileName, size } = saveUpload({ ...upload, state: 'importing' });
        const outcome = await importer.importFile({
            fileName,
            size,
            source: { path: getTemporaryPath(id) },
        });
        saveUpload({ ...upload, ...toUploadResult(outcome) });
    }

    return {
        beginUpload: (fileName, size) =>
            enqueue(async () => {
                if (size === 0) throw new AppError('fileEmpty', `size of ${fileName} is 0`);
                if (size > MAX_FILE_SIZE)
                    throw new AppError('fileTooLarge', `size ${size} exceeds ${MAX_FILE_SIZE}`);
                if (size > (await files.getFreeSpace()))
                    throw new AppError('storageFull', `size ${size} exceeds the free space`);
                return saveUpload({
                    id: createId(),
                    fileName,
                    size,
                    receivedSize: 0,
                    state: 'receiving',
                    message: null,
                    bookId: null,
                });
            }),
        findUpload: (id) => uploadsById.get(id) ?? null,
        appendChunk: (id, offset, bytes) =>
            enqueue(async () => {
                const upload = uploadsById.get(id);
                const receivedSize = offset + bytes.length;
                if (
                    upload?.state !== 'receiving' ||
                    offset !== upload.receivedSize ||
                    receivedSize > upload.size
                )
                    return;
                try {
                    await files.write(getTemporaryPath(id), bytes, { append: true });
                } catch (error) {
                    return failUpload(upload, describeError(error));
                }
                if (receivedSize === upload.size) void importUpload({ ...upload, receivedSize });
                else saveUpload({ ...upload, receivedSize });
            }),
        abortAll: () =>
            enqueue(async () => {
                for (const upload of uploadsById.values()) {
                    if (upload.state === 'receiving')
                        await failUpload(upload, i18n.t('interrupted', { ns: 'transfer' }));
                }
            }),
    };
}
