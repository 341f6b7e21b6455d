import type { Core } from '@/core/core';
import { findContent } from '@/database/contentRepository';
import { findSegment } from '@/database/segmentRepository';
import { listStylesheets } from '@/database/stylesheetRepository';
import { CHUNK_ID_STRIDE, listTextChunks } from '@/database/textChunkRepository';
import type { BookContent, Segment, TextChunk } from '@/domain/content';

/** Everything that the converter stored for one book. */
export interface ConvertedOutput {
    readonly content: BookContent;
    readonly chunks: readonly TextChunk[];
    readonly chapterTexts: readonly string[];
    /** The text of all chapters. */
    readonly text: string;
    readonly segments: readonly Segment[];
    /** The HTML of all segments. */
    readonly html: string;
    /** The stylesheets that any segment uses. */
    readonly css: string;
}

export async function readConvertedOutput(
    { contentDatabase }: Core,
    contentId: string,
): Promise<ConvertedOutput> {
    const content = await findContent(contentDatabase, contentId);
    if (!content) throw new Error(`contentId ${contentId} has no converted output`);

    const chunks = await listTextChunks(contentDatabase, contentId, 0, CHUNK_ID_STRIDE);
    const chapterTexts = content.chapters.map(() => '');
    for (const chunk of chunks) chapterTexts[chunk.chapterIndex] += chunk.text;

    const segments: Segment[] = [];
    for (const [chapterIndex, { segmentOffsets }] of content.chapters.entries()) {
        for (const offset of segmentOffsets) {
            const segment = await findSegment(contentDatabase, contentId, { chapterIndex, offset });
            if (segment) segments.push(segment);
        }
    }
    const stylesheetIndexes = [
        ...new Set(segments.flatMap((segment) => segment.stylesheetIndexes)),
    ];
    const stylesheets = await listStylesheets(contentDatabase, contentId, stylesheetIndexes);
    return {
        content,
        chunks,
        chapterTexts,
        text: chapterTexts.join(''),
        segments,
        html: segments.map((segment) => segment.html).join(''),
        css: stylesheets.map((stylesheet) => stylesheet.css).join('\n'),
    };
}
