import type { SegmentBatch } from '@webview/protocol/readerCommands';
import type { Core } from '@/core/core';
import { findSegment } from '@/database/segmentRepository';
import { listStylesheets } from '@/database/stylesheetRepository';
import { RESOURCE_URL_PREFIX, type Segment } from '@/domain/content';
import { AppError } from '@/domain/errors';
import { serializeLocator, type Locator } from '@/domain/locator';
import { getResourceDirectory } from '@/domain/storagePaths';

export type SegmentLoader = (locators: readonly Locator[]) => Promise<SegmentBatch>;

// Matches the prefix only inside a tag, so that a book's own text is never rewritten.
const TAG_WITH_RESOURCE_PATTERN = new RegExp(`<[^<>]*${RESOURCE_URL_PREFIX}[^<>]*>`, 'g');

/** Loads segments for one page, with resource URLs resolved and each stylesheet only once. */
export function createSegmentLoader(core: Core, contentId: string): SegmentLoader {
    const resourceUri = `${core.files.getUri(getResourceDirectory(contentId))}/`;
    const loadedStylesheetIndexes = new Set<number>();

    function resolveUrls(source: string): string {
        return source.split(RESOURCE_URL_PREFIX).join(resourceUri);
    }

    async function loadSegment(locator: Locator): Promise<Segment> {
        const segment = await findSegment(core.contentDatabase, contentId, locator);
        if (!segment) {
            const message = `contentId ${contentId} has no segment at ${serializeLocator(locator)}`;
            throw new AppError('conversionFailed', message);
        }
        if (!segment.html.includes(RESOURCE_URL_PREFIX)) return segment;
        return { ...segment, html: segment.html.replace(TAG_WITH_RESOURCE_PATTERN, resolveUrls) };
    }

    return async (locators) => {
        const segments = await Promise.all(locators.map(loadSegment));
        const newIndexes = segments
            .flatMap((segment) => segment.stylesheetIndexes)
            .filter((index) => !loadedStylesheetIndexes.has(index));
        if (newIndexes.length === 0) return { segments, stylesheets: [] };

        const stylesheets = await listStylesheets(core.contentDatabase, contentId, newIndexes);
        for (const index of newIndexes) loadedStylesheetIndexes.add(index);
        return {
            segments,
            stylesheets: stylesheets.map((sheet) => ({ ...sheet, css: resolveUrls(sheet.css) })),
        };
    };
}
