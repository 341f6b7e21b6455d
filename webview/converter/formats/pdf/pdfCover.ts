import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { encodeCanvas } from '../encodeCanvas';

const COVER_LONG_SIDE = 900;

export async function renderPdfCover(pdf: PDFDocumentProxy): Promise<Blob> {
    const page = await pdf.getPage(1);
    const { width, height } = page.getViewport({ scale: 1 });
    const viewport = page.getViewport({ scale: COVER_LONG_SIDE / Math.max(width, height) });
    const canvas = document.createElement('canvas');
    canvas.width = Math.ceil(viewport.width);
    canvas.height = Math.ceil(viewport.height);
    // The `display` intent waits for animation frames, which a hidden web view does not get.
    await page.render({ canvas, viewport, intent: 'print' }).promise;
    page.cleanup();
    return encodeCanvas(canvas, 'image/jpeg');
}
