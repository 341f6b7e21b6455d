import type { OpenBook } from '../../sourceBook';
import { encodeCanvas } from '../encodeCanvas';
import { createPageChapters } from '../pageChapters';
import { openDjvuDocument } from './djvuDocument';
import type { RenderedPage } from './renderPage';

function encodePage({ width, height, pixels, isBitonal }: RenderedPage): Promise<Blob> {
    const canvas = document.createElement('canvas');
    canvas.width = width;
    canvas.height = height;
    const imageData = new ImageData(new Uint8ClampedArray(pixels.buffer), width, height);
    // The option keeps the canvas in main memory, from where it is encoded.
    canvas.getContext('2d', { willReadFrequently: true })?.putImageData(imageData, 0, 0);
    return encodeCanvas(canvas, isBitonal ? 'image/png' : 'image/jpeg');
}

export const openBook: OpenBook = async ({ file }) => {
    const djvu = await openDjvuDocument(file);
    return {
        // The pages of a book with damaged annotations or a damaged outline are still readable.
        metadata: { ...(await djvu.readMetadata().catch(() => ({}))), pageCount: djvu.pageCount },
        loadContent: async () => ({
            chapters: createPageChapters(djvu.pageCount),
            loadToc: () => djvu.readOutline().catch(() => []),
        }),
        loadCover: async () => encodePage(await djvu.renderPage(0)),
        async *renderPages(pageIndexes) {
            for (const pageIndex of pageIndexes) {
                yield { pageIndex, image: await encodePage(await djvu.renderPage(pageIndex)) };
            }
        },
    };
};
