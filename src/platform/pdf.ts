import type { ComponentType } from 'react';

/** The view loads its document once. Remount it to change `uri`, `password`, `layout` or `size`. */
export interface PdfPageViewProps {
    readonly uri: string;
    readonly password?: string;
    readonly layout: 'paged' | 'scroll';
    readonly size: { readonly width: number; readonly height: number };
    readonly backgroundColor: string;
    /** The view moves to this page whenever it changes. */
    readonly pageIndex: number;
    onLoad(): void;
    /** The user asks for another page, which may lie outside the document. */
    onPageChange(pageIndex: number): void;
    onCenterTap(): void;
    /** A link that leaves the document. The view does not open it. */
    onLinkPress(url: string): void;
    /** An `AppError`: `passwordRequired` for a missing or wrong password, otherwise `fileDamaged`. */
    onError(error: unknown): void;
}

export interface PdfServices {
    readonly PdfPageView: ComponentType<PdfPageViewProps>;
}
