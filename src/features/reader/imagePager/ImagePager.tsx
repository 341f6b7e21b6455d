import { useEffect, useEffectEvent, useMemo } from 'react';
import { useRuntime } from '@/runtime/RuntimeContext';
import type { BookViewProps } from '../bookView';
import { PageArea } from './PageArea';
import { createPageCache } from './pageCache';
import { PagedViewport } from './PagedViewport';
import { PageImage } from './PageImage';
import { buildSpreads, fitsTwoPages, type Size } from './pageLayout';
import type { PageViewportProps } from './pageViewport';
import { ScrollingViewport } from './ScrollingViewport';
import { useAspectRatios } from './useAspectRatios';
import { usePagePosition } from './usePagePosition';

/** Comic pages touch, since a scrolling comic is one picture cut into strips. */
const DOCUMENT_PAGE_GAP = 8;

/** Shows a comic or a DjVu file. */
export function ImagePager(props: BookViewProps) {
    return (
        <PageArea insets={props.insets}>
            {(size) => <MeasuredImagePager key={props.content.contentId} {...props} size={size} />}
        </PageArea>
    );
}

function MeasuredImagePager(props: BookViewProps & { readonly size: Size }) {
    const { size, book, content, appearance } = props;
    const { format, fileName } = book;
    const { contentId, chapterCount: pageCount } = content;
    const { core, converter } = useRuntime();
    const cache = useMemo(
        () => createPageCache(core.files, converter, { contentId, format, fileName, pageCount }),
        [core, converter, contentId, format, fileName, pageCount],
    );
    const { aspectRatios, recordAspectRatio } = useAspectRatios();

    const isPaged = appearance.layout === 'paged';
    const isTwoUp = isPaged && fitsTwoPages(size);
    const spreads = useMemo(
        () => buildSpreads(pageCount, isTwoUp, aspectRatios),
        [pageCount, isTwoUp, aspectRatios],
    );
    const { pageIndex, turnToPage } = usePagePosition(props, (index) =>
        spreads.find((spread) => spread.includes(index))!,
    );

    const reportError = useEffectEvent(props.onError);
    useEffect(() => {
        cache.loadAround(pageIndex).catch((error: unknown) => reportError(error));
        return cache.pause;
    }, [cache, pageIndex]);

    const viewportProps: PageViewportProps = {
        size,
        pageIndex,
        aspectRatios,
        renderPage: (index, isZoomed) => (
            <PageImage
                cache={cache}
                pageIndex={index}
                isZoomed={isZoomed}
                onLoad={recordAspectRatio}
            />
        ),
        onPageChange: turnToPage,
        onCenterTap: props.onCenterTap,
    };
    const sizeKey = `${size.width}x${size.height}`;
    if (!isPaged) {
        const gap = format === 'djvu' ? DOCUMENT_PAGE_GAP : 0;
        return (
            <ScrollingViewport key={sizeKey} {...viewportProps} pageCount={pageCount} gap={gap} />
        );
    }
    const { pageDirection } = appearance;
    const direction = pageDirection === 'auto' ? content.presentation.direction : pageDirection;
    return (
        <PagedViewport
            key={sizeKey}
            {...viewportProps}
            spreads={spreads}
            isRightToLeft={direction === 'rtl'}
        />
    );
}
