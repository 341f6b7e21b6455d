import type { InputFile, JobOfKind } from '@webview/protocol/converterCommands';
import type { ConversionResult } from '@webview/protocol/converterEvents';
import type { Presentation } from '@/domain/content';
import { AppError } from '@/domain/errors';
import { isImageFormat, isPageFormat } from '@/domain/formats';
import { createPathLookup } from '../paths';
import type { SourceBook, SourceContent } from '../sourceBook';
import { cleanLabel } from '../text/cleanText';
import { splitIntoChunks } from '../text/splitIntoChunks';
import { startBatchWriter } from './batchWriter';
import { createChapterConverter, type ConvertedChapter } from './chapterConverter';
import { createMemoryPressureReporter } from './memoryPressure';
import { withOpenBook } from './openBooks';
import {
    buildTocFromHeadings,
    flattenToc,
    resolveToc,
    type ChapterOutline,
} from './tableOfContents';

const IMAGE_PAGE: ConvertedChapter = { text: '', segments: [], anchors: new Map(), headings: [] };
const RIGHT_TO_LEFT_LANGUAGE_PATTERN = /^(ar|he|iw|fa|ur|yi|ps)\b/i;
/** The length in a message of a row's keys and numbers, or of one anchor. */
const ROW_OVERHEAD = 100;

function getPresentation({ metadata }: SourceBook, { presentation }: SourceContent): Presentation {
    const isRightToLeft = RIGHT_TO_LEFT_LANGUAGE_PATTERN.test(metadata.language ?? '');
    return {
        layout: presentation?.layout ?? 'reflowable',
        direction: presentation?.direction ?? (isRightToLeft ? 'rtl' : 'ltr'),
        writingMode: presentation?.writingMode ?? 'horizontal',
    };
}

async function storeBook(
    book: SourceBook,
    { format, resourceDirectory }: JobOfKind<'convert'>,
): Promise<ConversionResult> {
    const content = await book.loadContent();
    const { chapters } = content;
    if (chapters.length === 0) throw new AppError('fileDamaged', 'the book has no chapters');

    const presentation = getPresentation(book, content);
    const writer = await startBatchWriter({ chapterCount: chapters.length, presentation });
    const findChapterIndex = createPathLookup(chapters.map(({ path }, index) => [path, index]));
    const convertChapter = createChapterConverter({
        content,
        presentation,
        resourceDirectory,
        writer,
        findChapterIndex,
    });
    const tocTargets = flattenToc((await content.loadToc?.()) ?? [], findChapterIndex);
    // Reversed, so that the first entry of each chapter is the one that remains.
    const tocLabels = new Map(
        tocTargets.map(({ chapterIndex, label }) => [chapterIndex, label] as const).reverse(),
    );
    const outlines: ChapterOutline[] = [];
    const reportMemoryPressure = createMemoryPressureReporter();
    let chunkNo = 0;
    let searchable = false;

    for (const [chapterIndex, source] of chapters.entries()) {
        const { text, segments, anchors, headings } = isImageFormat(format)
            ? IMAGE_PAGE
            : await convertChapter(source);
        for (const segment of segments)
            await writer.add(
                'segments',
                { ...segment, chapterIndex },
                segment.html.length + ROW_OVERHEAD,
            );
        for (const chunk of splitIntoChunks(text))
            await writer.add(
                'chunks',
                { ...chunk, chapterIndex, chunkNo: chunkNo++ },
                chunk.text.length + ROW_OVERHEAD,
            );

        const label = cleanLabel(source.label);
        const chapter = {
            chapterIndex,
            label: tocLabels.get(chapterIndex) ?? (label || (headings[0]?.label ?? '')),
            textLength: text.length,
            segmentOffsets: segments.map((segment) => segment.startOffset),
            anchors: Object.fromEntries(anchors),
        };
        await writer.add('chapters', chapter, (anchors.size + 1) * ROW_OVERHEAD);
        await writer.endChapter();
        outlines.push({ label, textLength: text.length, anchors, headings });
        searchable ||= /[\p{L}\p{N}]/u.test(text);
        reportMemoryPressure(text.length);
    }

    const usesHeadings = tocTargets.length === 0 && !isPageFormat(format);
    await writer.complete(
        usesHeadings ? buildTocFromHeadings(outlines) : resolveToc(tocTargets, outlines),
    );
    return { searchable };
}

export function convertBook(
    input: InputFile,
    job: JobOfKind<'convert'>,
): Promise<ConversionResult> {
    const keepsOpen = isImageFormat(job.format);
    return withOpenBook(input, job.format, keepsOpen, (book) => storeBook(book, job));
}
