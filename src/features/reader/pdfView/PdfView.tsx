import type { BookViewProps } from '../bookView';

export function PdfView(_props: BookViewProps) {
    return null;
}
