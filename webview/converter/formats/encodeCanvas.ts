const JPEG_QUALITY = 0.88;

/** Encodes `canvas` and frees its pixels, which WebKit otherwise counts until garbage collection. */
export async function encodeCanvas(
    canvas: HTMLCanvasElement,
    type: 'image/jpeg' | 'image/png',
): Promise<Blob> {
    // Chromium runs `toBlob` only in idle time, for which a hidden page can wait a second.
    const dataUrl = canvas.toDataURL(type, JPEG_QUALITY);
    canvas.width = 0;
    return (await fetch(dataUrl)).blob();
}
