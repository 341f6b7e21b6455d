import type { Book } from '@/domain/book';

export function ListenBar(_props: { readonly book: Book; readonly bottomOffset: number }) {
    return null;
}
