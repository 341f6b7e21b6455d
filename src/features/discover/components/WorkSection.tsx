import type { Book } from '@/domain/book';

export function WorkSection(_props: { readonly book: Book }) {
    return null;
}
