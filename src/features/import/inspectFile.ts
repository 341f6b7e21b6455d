import { getErrorCode } from '@/domain/errors';
import { getCoverPath } from '@/domain/storagePaths';
import type { FileInspection } from '@/features/conversion/converter';
import { pdfPasswords } from '@/features/reader/pdfView/pdfPasswords';
import type { ImportContext } from './importContext';
import type { StagedFile } from './stageFile';

export type BookInspection = Extract<FileInspection, { kind: 'book' }>;

export function isPasswordError(error: unknown): boolean {
    const errorCode = getErrorCode(error);
    return errorCode === 'passwordRequired' || errorCode === 'passwordIncorrect';
}

/** Inspects the file and writes its cover, asking for a PDF's password until it is correct. */
export async function inspectFile(
    { converter, reportProgress, askUser }: ImportContext,
    { contentId, path, fileName }: Pick<StagedFile, 'contentId' | 'path' | 'fileName'>,
    { skipsCover = false } = {},
): Promise<FileInspection> {
    let password = pdfPasswords.get(contentId);
    const coverPath = skipsCover ? undefined : getCoverPath(contentId);
    for (;;) {
        const request = { path, fileName, contentId, password, coverPath };
        try {
            reportProgress('inspecting');
            const inspection = await converter.inspectFile(request);
            if (password !== undefined) pdfPasswords.set(contentId, password);
            return inspection;
        } catch (error) {
            if (!isPasswordError(error)) throw error;
            const wasIncorrect = password !== undefined;
            const answer = await askUser({ kind: 'password', title: fileName, wasIncorrect });
            if (!answer.isAccepted) throw error;
            password = answer.password;
        }
    }
}
