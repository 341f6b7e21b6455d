import { RESOURCE_URL_PREFIX } from '@/domain/content';
import { splitIntoWrites } from '../files/writeFile';
import type { BatchWriter } from '../jobs/batchWriter';
import { resolveReference } from '../paths';
import type { SourceContent } from '../sourceBook';
import { identifyMedia, loadImage, loadMedia, type Media } from './media';

export interface StoredImage {
    readonly url: string;
    /** The natural size. 1 by 1 for a font. */
    readonly width: number;
    readonly height: number;
}

/** Stores an image or font once. Returns null if it is absent, damaged, remote or of another type. */
export type StoreResource = (reference: string, basePath: string) => Promise<StoredImage | null>;

async function loadDataUrl(url: string): Promise<Media | null> {
    const response = await fetch(url).catch(() => null);
    return identifyMedia(await response?.blob());
}

async function measureMedia(media: Media): Promise<Omit<StoredImage, 'url'> | null> {
    if (media.mediaType.startsWith('font/')) return { width: 1, height: 1 };
    const image = await loadImage(media);
    // An SVG without a size has the default size of a replaced element.
    return image && { width: image.naturalWidth || 300, height: image.naturalHeight || 150 };
}

export function createResourceStore(
    content: SourceContent,
    directory: string,
    writer: BatchWriter,
): StoreResource {
    const storedResources = new Map<string, Promise<StoredImage | null>>();
    let fileCount = 0;

    async function storeMedia(loadingMedia: Promise<Media | null>): Promise<StoredImage | null> {
        const fileNumber = fileCount++;
        const media = await loadingMedia;
        const size = media && (await measureMedia(media));
        if (!media || !size) return null;
        const fileName = `${fileNumber}.${media.extension}`;
        for (const file of splitIntoWrites(`${directory}/${fileName}`, media.bytes))
            await writer.add('files', file, file.base64.length);
        return { url: RESOURCE_URL_PREFIX + fileName, ...size };
    }

    return async (reference, basePath) => {
        if (/^\s*data:/i.test(reference)) return storeMedia(loadDataUrl(reference));
        const path = resolveReference(reference, basePath)?.path;
        if (path === undefined || reference.trim() === '') return null;
        const resource = storedResources.get(path) ?? storeMedia(loadMedia(content, path));
        storedResources.set(path, resource);
        return resource;
    };
}
