import { AppError } from '@/domain/errors';
import type { Bytes } from '../../files/loadBytes';
import { getFileName } from '../../paths';
import { loadMedia } from '../../resources/media';
import type { OpenBook, SourceChapter } from '../../sourceBook';
import { openContainer, type EpubContainer } from './container';
import { findCoverPath } from './cover';
import { readEncryption } from './encryption';
import { readMetadata } from './metadata';
import { readToc } from './navigation';
import { readPackageDocument, readPresentation, type ManifestItem } from './packageDocument';
import { readWorkPreface } from './workPreface';

/** The preface of a fan-fiction download is its first page, or its second if a cover was added. */
const PREFACE_SEARCH_COUNT = 2;
const MAX_PREFACE_SIZE = 256 * 1024;

function createChapter(
    container: EpubContainer,
    { path, mediaType }: ManifestItem,
    resolution: string,
): SourceChapter {
    const [width, height] = resolution.match(/\d+/g)?.map(Number) ?? [];
    const isPicture = mediaType.startsWith('image/') && !mediaType.includes('svg');
    return {
        path,
        viewport: width && height ? { width, height } : undefined,
        loadHtml: async () =>
            isPicture
                ? `<img src="${encodeURIComponent(getFileName(path))}">`
                : container.readText(path),
    };
}

export const openBook: OpenBook = async (context) => {
    const container = await openContainer(context);
    const packageDocument = await readPackageDocument(container);
    const { spine, getMeta } = packageDocument;
    if (spine.length === 0) throw new AppError('fileDamaged', 'the EPUB has no chapters');
    const deobfuscate = await readEncryption(container, packageDocument);

    const metadata = readMetadata(packageDocument);
    for (const { path } of spine.slice(0, PREFACE_SEARCH_COUNT))
        if (!metadata.workId && container.getFileSize(path) <= MAX_PREFACE_SIZE)
            Object.assign(metadata, readWorkPreface(await container.readText(path)));

    async function loadResource(path: string): Promise<Bytes | null> {
        const bytes = await container.readBytes(path);
        return bytes && deobfuscate(path, bytes);
    }

    const resolution = getMeta('rendition:viewport') || getMeta('original-resolution');
    return {
        metadata,
        loadContent: async () => ({
            presentation: readPresentation(packageDocument, metadata.language),
            chapters: spine.map((item) => createChapter(container, item, resolution)),
            loadToc: () => readToc(container, packageDocument),
            loadResource,
        }),
        async loadCover() {
            const path = await findCoverPath(container, packageDocument);
            const cover = path === undefined ? null : await loadMedia({ loadResource }, path);
            return cover?.bytes ?? null;
        },
    };
};
