import { MAX_SEGMENT_LENGTH, type Presentation, type Segment } from '@/domain/content';
import { applyStyles } from '../css/applyStyles';
import type { CssContext } from '../css/sanitizeCss';
import { createStylesheetStore } from '../css/stylesheetStore';
import { findSegmentBreaks } from '../html/findSegmentBreaks';
import { parseHtml } from '../html/parseHtml';
import { rewriteImages } from '../html/rewriteImages';
import { rewriteLinks, type LinkContext } from '../html/rewriteLinks';
import { sanitizeBody } from '../html/sanitizeBody';
import { serializeSegments } from '../html/serializeSegments';
import { tokenizeBody, type TokenizedBody } from '../html/tokenizeBody';
import { createResourceStore } from '../resources/resourceStore';
import type { SourceContent, SourceChapter } from '../sourceBook';
import { cleanLabel } from '../text/cleanText';
import type { BatchWriter } from './batchWriter';

export interface ConvertedChapter extends Omit<TokenizedBody, 'tokens'> {
    readonly segments: readonly Omit<Segment, 'chapterIndex'>[];
}

interface ChapterConverterOptions extends Pick<LinkContext, 'findChapterIndex'> {
    readonly content: SourceContent;
    readonly presentation: Presentation;
    readonly resourceDirectory: string;
    readonly writer: BatchWriter;
}

const DEFAULT_VIEWPORT = { width: 768, height: 1024 };

function readRootAttributes(element: Element): Record<string, string> {
    const attributes: Record<string, string> = {};
    for (const name of ['class', 'id', 'xml:lang', 'lang', 'dir']) {
        const value = cleanLabel(element.getAttribute(name));
        if (value) attributes[name.replace('xml:', '')] = value;
    }
    return attributes;
}

function readViewport(chapter: Document): Segment['viewport'] {
    const content = chapter.querySelector('meta[name="viewport"]')?.getAttribute('content') ?? '';
    const width = Number(/\bwidth\s*=\s*([\d.]+)/.exec(content)?.[1]);
    const height = Number(/\bheight\s*=\s*([\d.]+)/.exec(content)?.[1]);
    if (width && height) return { width, height };
    const viewBox = chapter.querySelector('svg')?.viewBox.baseVal;
    return viewBox?.width && viewBox.height
        ? { width: viewBox.width, height: viewBox.height }
        : null;
}

/** Returns a function that converts one chapter and stores the sheets, images and fonts it uses. */
export function createChapterConverter({
    content,
    presentation,
    resourceDirectory,
    writer,
    findChapterIndex,
}: ChapterConverterOptions): (source: SourceChapter) => Promise<ConvertedChapter> {
    const isFixedLayout = presentation.layout === 'fixed';
    const storeResource = createResourceStore(content, resourceDirectory, writer);
    const createCssContext = (basePath: string): CssContext => ({
        isFixedLayout,
        resolveUrl: async (reference) => (await storeResource(reference, basePath))?.url ?? null,
    });
    const storeStylesheets = createStylesheetStore(content, writer, createCssContext);

    return async (source) => {
        const chapter = parseHtml(await source.loadHtml());
        // A frameset takes the place of the body, and has no text of its own.
        if (chapter.body.localName !== 'body') chapter.body = chapter.createElement('body');
        const { body } = chapter;
        const sheets = await storeStylesheets(chapter, source.path);
        const properties = {
            htmlAttributes: readRootAttributes(chapter.documentElement),
            bodyAttributes: readRootAttributes(body),
            stylesheetIndexes: sheets.map((sheet) => sheet.stylesheetIndex),
            viewport: isFixedLayout
                ? (readViewport(chapter) ?? source.viewport ?? DEFAULT_VIEWPORT)
                : null,
        };

        if (!source.isEscapedText) sanitizeBody(body);
        rewriteLinks(body, { chapterPath: source.path, findChapterIndex });
        const styledElements = await applyStyles(chapter, sheets, createCssContext(source.path));
        await rewriteImages(
            body,
            (reference) => storeResource(reference, source.path),
            isFixedLayout,
        );

        const { tokens, ...tokenizedBody } = tokenizeBody(body, styledElements);
        const breaks = isFixedLayout ? [] : findSegmentBreaks(tokens, MAX_SEGMENT_LENGTH);
        const segments = serializeSegments(tokens, breaks).map((segment) => ({
            ...segment,
            ...properties,
        }));
        return { ...tokenizedBody, segments };
    };
}
