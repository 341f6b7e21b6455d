import type { Core } from '@/core/core';
import { markFileMissing } from '@/database/importRepository';
import type { Book } from '@/domain/book';
import { getBookFilePath } from '@/domain/storagePaths';
import { removeUnreferencedContent } from './storeBook';

/** Returns whether the book's file exists. If it is gone, as on a restored phone, marks it missing. */
export async function verifyBookFile(
    core: Core,
    { contentId, format }: Pick<Book, 'contentId' | 'format'>,
): Promise<boolean> {
    if (contentId === null) return false;
    if ((await core.files.getFileSize(getBookFilePath(contentId, format))) !== null) return true;
    await markFileMissing(core.libraryDatabase, contentId);
    await removeUnreferencedContent(core, contentId, format);
    return false;
}
