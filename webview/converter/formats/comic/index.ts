import { AppError } from '@/domain/errors';
import type { OpenBook } from '../../sourceBook';
import { createPageChapters } from '../pageChapters';
import { findXmlEncoding } from '../reflowable/markup';
import { parseComicInfo } from './comicInfo';
import { buildDirectoryToc, findImageType, listPagePaths } from './comicPages';

const COMIC_INFO_PATTERN = /(^|\/)comicinfo\.xml$/i;

function createImage(path: string, bytes: Uint8Array<ArrayBuffer>): Blob {
    return new Blob([bytes], { type: findImageType(path) });
}

export const openBook: OpenBook = async ({ openArchive, decodeText }) => {
    const archive = await openArchive();
    const entryPaths = archive.entries.map((entry) => entry.path);
    const pagePaths = listPagePaths(entryPaths);
    if (pagePaths.length === 0) {
        throw new AppError('fileDamaged', `none of ${entryPaths.length} entries is an image`);
    }
    const infoPath = entryPaths.find((path) => COMIC_INFO_PATTERN.test(path));
    const infoBytes = infoPath ? await archive.readEntry(infoPath) : new Uint8Array();
    const info = parseComicInfo(await decodeText(infoBytes, findXmlEncoding(infoBytes) ?? 'utf-8'));

    return {
        metadata: { ...info.metadata, pageCount: pagePaths.length },
        loadContent: async () => ({
            presentation: { direction: info.isRightToLeft ? 'rtl' : 'ltr' },
            chapters: createPageChapters(pagePaths.length),
            loadToc: async () => buildDirectoryToc(pagePaths),
        }),
        async loadCover() {
            const path = pagePaths[info.coverPageIndex] ?? pagePaths[0]!;
            return createImage(path, await archive.readEntry(path));
        },
        async *renderPages(pageIndexes) {
            const paths = pageIndexes.flatMap((pageIndex) => pagePaths[pageIndex] ?? []);
            for await (const { path, bytes } of archive.readEntries(paths)) {
                yield { pageIndex: pagePaths.indexOf(path), image: createImage(path, bytes) };
            }
        },
    };
};
