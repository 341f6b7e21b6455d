import type { PageSettings } from '../../protocol/readerCommands';
import type { BookStyles } from '../book/bookStyles';
import { Section, type ImageLoading } from '../book/section';
import type { SegmentStore } from '../book/segmentStore';
import { wrapWideTables } from '../book/wideTables';
import { listLayoutFontLoads, loadFacesFor } from '../styles/fonts';
import { measureEnd, placeSection } from './columnLayout';
import type { PageGeometry } from './pageGeometry';
import { Pagination } from './pagination';

const REQUEST_BATCH_SIZE = 4;

/** Thrown into work that outlives its layout, to end it. */
export class LayoutDisposedError extends Error {}

/** The book at one font, size and screen. A change of any of them replaces the whole layout. */
export class BookLayout {
    readonly pagination: Pagination;
    private readonly measureArea = document.createElement('ink-measure');
    private isDisposed = false;

    constructor(
        readonly segments: SegmentStore,
        private readonly styles: BookStyles,
        readonly settings: PageSettings,
        readonly geometry: PageGeometry,
        measurements: string | undefined,
    ) {
        this.pagination = new Pagination(segments, geometry, measurements);
        document.body.append(this.measureArea);
    }

    dispose(): void {
        this.isDisposed = true;
        this.measureArea.remove();
    }

    /** Resolves as `promise` does, unless the layout is disposed by then. */
    async guard<Value>(promise: Promise<Value>): Promise<Value> {
        const value = await promise;
        if (this.isDisposed) throw new LayoutDisposedError();
        return value;
    }

    /** Builds a section, has `attach` put it in the document, and resolves once its layout is final. */
    async renderSection(
        index: number,
        attach: (section: Section) => void,
        imageLoading: ImageLoading = 'eager',
    ): Promise<Section> {
        const segment = await this.guard(this.segments.load(index));
        const section = new Section(index, segment, imageLoading);
        attach(section);
        const { body, excerpt } = section;
        const excerptText = excerpt
            ? section.text.text.slice(excerpt.start, excerpt.end)
            : undefined;
        // Started first, so that the faces load while the book's styles are parsed.
        const faceLoads = segment.viewport
            ? Promise.resolve()
            : loadFacesFor(this.settings.fontFamily, body, excerptText);
        this.styles.applyTo(section);
        await this.guard(faceLoads);
        await this.guard(Promise.allSettled(listLayoutFontLoads(section.flow)));
        if (!segment.viewport && !this.geometry.isVertical) wrapWideTables(section.body);
        return section;
    }

    /** Like `renderSection`, for a section that is laid out in columns. */
    renderColumns(
        index: number,
        attach: (section: Section) => void,
        imageLoading?: ImageLoading,
    ): Promise<Section> {
        const attachWithBreak = (section: Section): void => {
            const breakOffset = this.pagination.getBreakOffset(index);
            if (breakOffset) section.insertColumnBreak(breakOffset);
            attach(section);
        };
        return this.renderSection(index, attachWithBreak, imageLoading);
    }

    /** Measures, off screen, the first unmeasured segment of the range. Returns false if none is. */
    async measureNext(firstIndex: number, lastIndex: number): Promise<boolean> {
        const index = this.pagination.findUnmeasured(firstIndex, lastIndex);
        if (index === null) return false;
        this.segments.request(index, Math.min(lastIndex, index + REQUEST_BATCH_SIZE));
        const start = this.pagination.getStart(index)!;
        const { discardCount } = this.pagination;
        let firstColumn = 0;
        const attach = (section: Section): void => {
            firstColumn = placeSection(section, start, this.geometry);
            this.measureArea.append(section.element);
        };
        const section = await this.renderColumns(index, attach, 'lazy');
        // `start` may be one of the measurements that were discarded while the segment loaded.
        if (this.pagination.discardCount === discardCount)
            this.pagination.setEnd(index, measureEnd(section, firstColumn, this.geometry));
        section.element.remove();
        return true;
    }

    /** Measures the segments that precede segment `index` in its flow, so that its start is known. */
    async measureUpTo(index: number): Promise<void> {
        const { firstIndex } = this.pagination.getFlow(index);
        while (await this.measureNext(firstIndex, index - 1));
    }
}
