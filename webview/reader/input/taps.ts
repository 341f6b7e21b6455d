import { IMAGE_CHARACTER } from '@/domain/content';
import { sendToApp } from '../appConnection';
import type { MarkPainter } from '../marks/markPainter';
import { getVisibleBounds } from '../marks/visibleBounds';
import type { Navigator } from '../navigator';

const EDGE_FRACTION = 0.25;
const MIN_ZOOMABLE_IMAGE_SIZE = 48;

function reportLink({ dataset: { url, target = '', note } }: HTMLElement): void {
    if (url) return sendToApp({ type: 'linkPress', link: { kind: 'external', url } });
    const [chapterIndex, ...anchorParts] = target.split('#');
    sendToApp({
        type: 'linkPress',
        link: {
            kind: 'internal',
            chapterIndex: Number(chapterIndex),
            anchorId: anchorParts.join('#') || null,
            isNote: note !== undefined,
        },
    });
}

/** Leaves out ornaments, and the images that make up a fixed-layout page. */
function isZoomableImage(target: Element): target is HTMLImageElement {
    return (
        target instanceof HTMLImageElement &&
        Math.min(target.width, target.height) >= MIN_ZOOMABLE_IMAGE_SIZE &&
        !target.closest('ink-section[data-fixed]')
    );
}

/** A book opens on its cover, where a tap has to reach the toolbar. */
function isCover(image: Element, { view }: Navigator): boolean {
    const section = view.listSections().find(({ body }) => body.contains(image));
    return section?.index === 0 && section.text.text.trim() === IMAGE_CHARACTER;
}

/** Acts on the first that applies: a link, a highlight, an edge of the page, an image, the centre. */
export function handleTap(event: MouseEvent, navigator: Navigator, painter: MarkPainter): void {
    const target = event.target as Element;
    const link = target.closest<HTMLElement>('[data-target], [data-url]');
    if (link) return reportLink(link);

    const highlight = painter.findHighlightAt(event.clientX, event.clientY);
    const rect = highlight && getVisibleBounds(highlight.rects);
    if (rect) return sendToApp({ type: 'highlightPress', highlightId: highlight.id, rect });

    const { geometry, settings } = navigator.layout;
    const fraction = event.clientX / geometry.viewport.width;
    const isEdge = fraction < EDGE_FRACTION || fraction > 1 - EDGE_FRACTION;
    if (isEdge && settings.layout === 'paged') {
        return navigator.turn(fraction > 0.5 !== geometry.isRtl ? 1 : -1);
    }

    if (!isZoomableImage(target) || isCover(target, navigator))
        return sendToApp({ type: 'centerTap' });
    const width = target.naturalWidth || target.width;
    const height = target.naturalHeight || target.height;
    sendToApp({ type: 'imagePress', image: { uri: target.src, width, height } });
}
