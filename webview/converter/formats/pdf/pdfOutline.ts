import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { SourceTocEntry } from '../../sourceBook';
import { getPagePath } from '../pageChapters';

type OutlineItem = Awaited<ReturnType<PDFDocumentProxy['getOutline']>>[number];

/** Returns null for a destination that is a web address or that names no page. */
async function findPageIndex(pdf: PDFDocumentProxy, { dest }: OutlineItem): Promise<number | null> {
    try {
        const destination = typeof dest === 'string' ? await pdf.getDestination(dest) : dest;
        const page = destination?.[0];
        return typeof page === 'number' ? page : await pdf.getPageIndex(page);
    } catch {
        return null;
    }
}

async function convertItems(
    pdf: PDFDocumentProxy,
    items: readonly OutlineItem[],
): Promise<SourceTocEntry[]> {
    const entries: SourceTocEntry[] = [];
    for (const item of items) {
        const pageIndex = await findPageIndex(pdf, item);
        const children = await convertItems(pdf, item.items);
        const href = pageIndex === null ? children[0]?.href : getPagePath(pageIndex);
        if (href) entries.push({ label: item.title.trim(), href, children });
    }
    return entries;
}

export async function readPdfOutline(pdf: PDFDocumentProxy): Promise<SourceTocEntry[]> {
    return convertItems(pdf, (await pdf.getOutline()) ?? []);
}
