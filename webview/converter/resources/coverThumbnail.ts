import type { SourceData } from '../sourceBook';
import { identifyMedia, loadImage, type Media } from './media';

const THUMBNAIL_WIDTH = 480;
const MAX_THUMBNAIL_HEIGHT = 960;
const JPEG_QUALITY = 0.85;
/** A JPEG decoder can scale its output to a whole number of eighths. */
const JPEG_SCALE_STEP_COUNT = 8;

/**
 * Decodes a JPEG at the smallest size that covers `minWidth`, in a third of the time that drawing
 * `image` takes. Returns null for another type, a damaged file, or in WebKit, which lacks the API.
 */
async function decodeScaledJpeg(
    { bytes, mediaType }: Media,
    { naturalWidth, naturalHeight }: HTMLImageElement,
    minWidth: number,
): Promise<VideoFrame | null> {
    if (mediaType !== 'image/jpeg' || typeof ImageDecoder === 'undefined') return null;
    const scale =
        Math.ceil((JPEG_SCALE_STEP_COUNT * minWidth) / naturalWidth) / JPEG_SCALE_STEP_COUNT;
    const decoder = new ImageDecoder({
        data: bytes,
        type: mediaType,
        desiredWidth: Math.ceil(naturalWidth * scale),
        desiredHeight: Math.ceil(naturalHeight * scale),
    });
    const result = await decoder.decode().catch(() => null);
    decoder.close();
    return result?.image ?? null;
}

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
    const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
    if (!context) return null;

    context.fillStyle = 'white';
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.imageSmoothingQuality = 'medium';
    const frame = await decodeScaledJpeg(media, image, width);
    context.drawImage(frame ?? image, 0, 0, width, height);
    frame?.close();
    return canvas.toDataURL('image/jpeg', JPEG_QUALITY).split(',')[1] ?? null;
}
