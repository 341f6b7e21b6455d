import type { ReactNode } from 'react';
import type { AspectRatios, Size } from './pageLayout';

/** What the paged and the scrolling layout have in common. Remount either when `size` changes. */
export interface PageViewportProps {
    readonly size: Size;
    readonly pageIndex: number;
    readonly aspectRatios: AspectRatios;
    /** The page fills its parent, which has the page's shape. */
    renderPage(pageIndex: number, isZoomed: boolean): ReactNode;
    /** The user has moved to another page. */
    onPageChange(pageIndex: number): void;
    onCenterTap(): void;
}
