import { AppError } from '@/domain/errors';

const JPEG_QUALITY = 0.88;

/** Encodes `canvas` and frees its pixels, which WebKit otherwise counts until garbage collection. */
export async function encodeCanvas(
    canvas: HTMLCanvasElement,
    type: 'image/jpeg' | 'image/png',
): Promise<Blob> {
    const size = `${canvas.width}x${canvas.height}`;
    const image = await new Promise<Blob | null>((resolve) =>
        canvas.toBlob(resolve, type, JPEG_QUALITY),
    );
    canvas.width = 0;
    if (!image) throw new AppError('conversionFailed', `cannot encode a ${size} canvas as ${type}`);
    return image;
}
