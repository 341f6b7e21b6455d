import { stat } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { removeContent } from '@/core/removeContent';
import { IMAGE_CHARACTER } from '@/domain/content';
import { AppError, getErrorCode, type ErrorCode } from '@/domain/errors';
import { findFormatByFileName, MAX_FILE_SIZE } from '@/domain/formats';
import { getBookFilePath, getCoverPath, getTemporaryPath } from '@/domain/storagePaths';
import { buildConverterIfStale } from './converterBuild';
import { launchConverterBrowser, openNodeConverter, type NodeConverter } from './converterHost';
import { readConvertedOutput } from './converterOutput';

export interface ImportReport {
    readonly path: string;
    readonly outcome: 'ready' | 'archive' | 'failed' | 'unsupported' | 'protected';
    /** Taken from the file name where the file did not open. */
    readonly format: string;
    readonly title?: string;
    readonly author?: string;
    /** Whether the file declares one. */
    readonly hasCover?: boolean;
    readonly pageCount?: number;
    readonly searchable?: boolean;
    readonly entries?: readonly { readonly path: string; readonly supported: boolean }[];
    readonly text?: string;
    readonly error?: string;
}

const OUTCOMES: Partial<Record<ErrorCode, ImportReport['outcome']>> = {
    formatUnsupported: 'unsupported',
    drmProtected: 'protected',
    passwordProtected: 'protected',
    passwordRequired: 'protected',
    archiveProtected: 'protected',
};

async function importFile(
    { core, converter }: NodeConverter,
    filePath: string,
): Promise<Omit<ImportReport, 'path'>> {
    const { size } = await stat(filePath);
    if (size > MAX_FILE_SIZE)
        throw new AppError('fileTooLarge', `size ${size} exceeds ${MAX_FILE_SIZE}`);

    const contentId = core.createId();
    const input = {
        path: getTemporaryPath(contentId),
        fileName: path.basename(filePath),
        contentId,
    };
    try {
        await core.files.copyFromUri(pathToFileURL(filePath).href, input.path);
        const inspection = await converter.inspectFile({
            ...input,
            coverPath: getCoverPath(contentId),
        });
        if (inspection.kind === 'archive') {
            const entries = inspection.entries.map((entry) => ({
                path: entry.path,
                supported: entry.supported,
            }));
            return { outcome: 'archive', format: inspection.format, entries };
        }

        const { format, metadata } = inspection;
        const hasCover = inspection.hasCover || inspection.isCoverDamaged;
        const bookPath = getBookFilePath(contentId, format);
        await core.files.moveFile(input.path, bookPath);
        const { searchable } = await converter.convertBook({
            ...input,
            path: bookPath,
            format,
        });
        const text = (await readConvertedOutput(core, contentId)).text.replaceAll(
            IMAGE_CHARACTER,
            '',
        );
        await removeContent(core, contentId, format);
        const { title, author, pageCount } = metadata;
        return { outcome: 'ready', format, title, author, hasCover, pageCount, searchable, text };
    } finally {
        await core.files.remove(input.path);
    }
}

function describeFailure(filePath: string, error: unknown): Omit<ImportReport, 'path'> {
    const code = getErrorCode(error, 'fileUnreadable');
    return {
        outcome: OUTCOMES[code] ?? 'failed',
        format: findFormatByFileName(filePath) ?? path.extname(filePath).slice(1).toLowerCase(),
        error: `${code}: ${error instanceof Error ? error.message : String(error)}`,
    };
}

/** Imports and converts each file in turn, in Chromium and on temporary storage. */
export async function* reportImports(
    filePaths: readonly string[],
    baseDirectory: string,
): AsyncGenerator<ImportReport> {
    await buildConverterIfStale();
    const browser = await launchConverterBrowser();
    const nodeConverter = await openNodeConverter(browser);
    try {
        for (const filePath of filePaths) {
            const result = await importFile(
                nodeConverter,
                path.resolve(baseDirectory, filePath),
            ).catch((error: unknown) => describeFailure(filePath, error));
            yield { path: filePath, ...result };
        }
    } finally {
        await nodeConverter.close();
        await browser.close();
    }
}
