import type { BookDetails, BookDeviceState } from '@/domain/book';
import { deriveTitleFromFileName } from '@/domain/formats';
import { getBookFilePath, getCoverPath } from '@/domain/storagePaths';
import type { BookInspection } from './inspectFile';
import type { StagedFile } from './stageFile';

/** Returns the synced fields that come from the file. */
export function getFileDetails(
    { fileName, fileSize, fileHash }: Pick<StagedFile, 'fileName' | 'fileSize' | 'fileHash'>,
    { format, metadata }: BookInspection,
) {
    return {
        title: metadata.title?.trim() || deriveTitleFromFileName(fileName),
        author: metadata.author?.trim() || null,
        description: metadata.description ?? null,
        subjects: metadata.subjects ?? [],
        series: metadata.series ?? null,
        seriesIndex: metadata.seriesIndex ?? null,
        language: metadata.language ?? null,
        pageCount: metadata.pageCount ?? null,
        workId: metadata.workId ?? null,
        work: metadata.work ?? null,
        format,
        fileName,
        fileSize,
        fileHash,
    } satisfies Partial<BookDetails>;
}

/** Returns the device's fields of a book whose file is stored and not yet converted. */
export function getReadyState(contentId: string, { format, hasCover }: BookInspection) {
    return {
        status: 'ready',
        errorCode: null,
        contentId,
        filePath: getBookFilePath(contentId, format),
        coverPath: hasCover ? getCoverPath(contentId) : null,
        isIndexed: false,
        searchable: null,
    } satisfies Partial<BookDeviceState>;
}
