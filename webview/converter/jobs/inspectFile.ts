import type { InputFile, JobOfKind } from '@webview/protocol/converterCommands';
import type { Inspection } from '@webview/protocol/converterEvents';
import { isArchiveFormat } from '@/domain/formats';
import type { BookMetadata } from '@/domain/metadata';
import { detectFormat } from '../detection/detectFormat';
import { openStoredFile } from '../files/storedFile';
import { createCoverThumbnail } from '../resources/coverThumbnail';
import type { SourceBook } from '../sourceBook';
import { cleanLabel, removeUnstorableCharacters } from '../text/cleanText';
import { listArchiveEntries } from './nestedArchives';
import { createOpenFile, keepBookOpen, openBook } from './openBooks';

const MAX_LABEL_LENGTH = 500;
const MAX_DESCRIPTION_LENGTH = 10_000;

/** Leaves out blank values and bounds the rest, whichever format they came from. */
function cleanMetadata(metadata: BookMetadata): BookMetadata {
    const cleanField = (value?: string): string | undefined =>
        cleanLabel(value?.trim().slice(0, MAX_LABEL_LENGTH)) || undefined;
    const description = metadata.description?.slice(0, MAX_DESCRIPTION_LENGTH) ?? '';
    return {
        ...metadata,
        title: cleanField(metadata.title),
        author: cleanField(metadata.author),
        series: cleanField(metadata.series),
        seriesIndex: Number.isFinite(metadata.seriesIndex) ? metadata.seriesIndex : undefined,
        language: cleanField(metadata.language),
        description: removeUnstorableCharacters(description).trim() || undefined,
        subjects: metadata.subjects && [
            ...new Set(metadata.subjects.flatMap((subject) => cleanField(subject) ?? [])),
        ],
    };
}

/** A damaged cover does not stop the book being read. */
async function readCover(
    book: SourceBook,
): Promise<{ coverBase64: string | null; isCoverDamaged: boolean }> {
    const cover = await book.loadCover?.().catch(() => new Blob());
    const coverBase64 = await createCoverThumbnail(cover);
    return { coverBase64, isCoverDamaged: Boolean(cover) && !coverBase64 };
}

export async function inspectFile(
    input: InputFile,
    { readsCover }: JobOfKind<'inspect'>,
): Promise<Inspection> {
    const source = createOpenFile(await openStoredFile(input));
    let isKeptOpen = false;
    try {
        const format = await detectFormat(source);
        if (isArchiveFormat(format))
            return {
                kind: 'archive',
                format,
                entries: await listArchiveEntries(await source.getArchive()),
            };

        const openedBook = await openBook(source, format);
        isKeptOpen = true;
        await keepBookOpen(openedBook);
        const { book } = openedBook;
        const coverState = readsCover
            ? await readCover(book)
            : { coverBase64: null, isCoverDamaged: false };
        return { kind: 'book', format, metadata: cleanMetadata(book.metadata), ...coverState };
    } finally {
        if (!isKeptOpen) await source.close();
    }
}
