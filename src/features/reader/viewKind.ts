import type { Appearance } from '@/domain/appearance';
import type { Book } from '@/domain/book';
import type { BookContent } from '@/domain/content';
import { isImageFormat } from '@/domain/formats';

export type ViewKind = 'text' | 'pdf' | 'images';

/** True for a book that has text, or may yet turn out to. */
export function hasText({ format, searchable }: Book): boolean {
    return !isImageFormat(format) && searchable !== false;
}

export function getViewKind(book: Book, { pdfView }: Appearance): ViewKind {
    if (isImageFormat(book.format)) return 'images';
    if (book.format !== 'pdf') return 'text';
    return pdfView === 'text' && hasText(book) ? 'text' : 'pdf';
}

/** Whether the next page lies to the left. */
export function isRightToLeft(
    book: Book,
    { presentation }: BookContent,
    { pageDirection }: Appearance,
): boolean {
    if (isImageFormat(book.format) && pageDirection !== 'auto') return pageDirection === 'rtl';
    return presentation.direction === 'rtl' || presentation.writingMode === 'vertical';
}
