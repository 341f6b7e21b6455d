import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { OpenBook } from '../../sourceBook';
import { createPageChapters } from '../pageChapters';
import { renderPdfCover } from './pdfCover';
import { convertPdfInfo } from './pdfMetadata';
import { readPdfOutline } from './pdfOutline';
import { openPdfSession } from './pdfSession';
import { readTextRuns } from './pdfTextRuns';
import { createRunningLineFilter } from './runningLines';
import { buildTextBlocks, type TextBlock } from './textBlocks';
import { buildTextLines, type TextRun } from './textLines';

/** A page that pdf.js cannot parse has no text. The other pages of the book still convert. */
async function readPageRuns(pdf: PDFDocumentProxy, pageIndex: number): Promise<TextRun[]> {
    try {
        const page = await pdf.getPage(pageIndex + 1);
        const runs = await readTextRuns(page);
        page.cleanup();
        return runs;
    } catch {
        return [];
    }
}

function createPageDocument(blocks: readonly TextBlock[]): Document {
    const page = document.implementation.createHTMLDocument();
    for (const { tagName, text } of blocks) {
        const element = page.body.appendChild(page.createElement(tagName));
        element.dir = 'auto';
        // The setter turns each line feed into a <br>.
        element.innerText = text;
    }
    return page;
}

export const openBook: OpenBook = async ({ file, password }) => {
    const session = await openPdfSession(file, password);
    const { info, pageCount } = await session.runTask(async (pdf) => ({
        info: (await pdf.getMetadata()).info,
        pageCount: pdf.numPages,
    }));
    const removeRunningLines = createRunningLineFilter();
    const chapters = createPageChapters(pageCount, async (pageIndex) => {
        const runs = await session.runTask((pdf) => readPageRuns(pdf, pageIndex));
        return createPageDocument(buildTextBlocks(removeRunningLines(buildTextLines(runs))));
    });

    return {
        metadata: { ...convertPdfInfo(info), pageCount },
        loadContent: async () => ({ chapters, loadToc: () => session.runTask(readPdfOutline) }),
        loadCover: () => session.runTask(renderPdfCover),
        close: session.close,
    };
};
