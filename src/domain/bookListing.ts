import { z } from 'zod';

export const BUILT_IN_FILTER_KINDS = ['all', 'favorites', 'unread', 'reading', 'finished'] as const;

const groupReferenceSchema = z.object({ kind: z.enum(['collection', 'tag']), id: z.string() });

export const bookFilterSchema = z.union([
    z.object({ kind: z.enum(BUILT_IN_FILTER_KINDS) }),
    groupReferenceSchema,
]);

export const bookSortSchema = z.enum(['recent', 'title', 'author', 'added']);

/** A group is a collection or a tag. */
export type GroupReference = z.infer<typeof groupReferenceSchema>;
export type GroupKind = GroupReference['kind'];
export type BookGroup = GroupReference & { readonly name: string };
export type BookFilter = z.infer<typeof bookFilterSchema>;
export type BookSort = z.infer<typeof bookSortSchema>;

export const ALL_BOOKS: BookFilter = { kind: 'all' };

export function getFilterKey(filter: BookFilter): string {
    return 'id' in filter ? `${filter.kind}:${filter.id}` : filter.kind;
}
