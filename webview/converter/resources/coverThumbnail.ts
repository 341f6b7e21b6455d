import type { SourceData } from '../sourceBook';
import { identifyMedia, loadImage } from './media';

const THUMBNAIL_WIDTH = 480;
const MAX_THUMBNAIL_HEIGHT = 960;
const JPEG_QUALITY = 0.85;

/** Returns a JPEG as base64, or null if `cover` is not a readable image. */
export async function createCoverThumbnail(
    cover: SourceData | null | undefined,
): Promise<string | null> {
    const media = await identifyMedia(cover);
    const image = media && (await loadImage(media));
    if (!media || !image?.naturalWidth || !image.naturalHeight) return null;

    const width =
        media.extension === 'svg' ? THUMBNAIL_WIDTH : Math.min(THUMBNAIL_WIDTH, image.naturalWidth);
    const height = Math.ceil((width * image.naturalHeight) / image.naturalWidth);
    const canvas = document.createElement('canvas');
    canvas.width = width;
    // The first page of a scrolling comic is a long strip, of which the top is kept.
    canvas.height = Math.min(height, MAX_THUMBNAIL_HEIGHT);
    const context = canvas.getContext('2d', { willReadFrequently: true });
    if (!context) return null;

    context.fillStyle = 'white';
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.imageSmoothingQuality = 'medium';
    context.drawImage(image, 0, 0, width, height);
    return canvas.toDataURL('image/jpeg', JPEG_QUALITY).split(',')[1] ?? null;
}
