import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { TextRun } from './textLines';

type TextContent = Awaited<ReturnType<PDFPageProxy['getTextContent']>>;
type TextItem = Extract<TextContent['items'][number], { str: string }>;

/** Measures `item` along its own writing direction, so that rotated and vertical text reflow too. */
function convertItem(item: TextItem): TextRun {
    const [a = 1, b = 0, c = 0, d = 1, x = 0, y = 0] = item.transform as number[];
    const isVertical = item.dir === 'ttb';
    const angle = Math.atan2(b, a) - (isVertical ? Math.PI / 2 : 0);
    const left = x * Math.cos(angle) + y * Math.sin(angle);
    return {
        text: item.str,
        left,
        right: left + Math.abs(isVertical ? item.height : item.width),
        baseline: x * Math.sin(angle) - y * Math.cos(angle),
        fontSize: Math.hypot(c, d),
        isRightToLeft: item.dir === 'rtl',
    };
}

/** Returns the runs in drawing order. `getTextContent` iterates a stream, which WebKit cannot. */
export async function readTextRuns(page: PDFPageProxy): Promise<TextRun[]> {
    const stream: ReadableStream<TextContent> = page.streamTextContent();
    const reader = stream.getReader();
    const runs: TextRun[] = [];
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
        for (const item of chunk.value.items) {
            if ('str' in item && item.str.trim() !== '') runs.push(convertItem(item));
        }
    }
    return runs;
}
