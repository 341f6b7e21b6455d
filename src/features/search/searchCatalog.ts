import type { Core } from '@/core/core';
import { listCatalogEntries, type CatalogEntry } from '@/database/indexStateRepository';
import { toIndexText } from './indexText';
import type { LibraryQuery } from './libraryQuery';

export type { CatalogEntry };

export interface SearchCatalog {
    readonly entries: readonly CatalogEntry[];
    readonly entriesByContentId: ReadonlyMap<string | null, CatalogEntry>;
    /** The folded title and author of each entry, in the same order. */
    readonly foldedNames: readonly string[];
    readonly counts: Readonly<Record<CatalogEntry['textState'], number>>;
}

export async function loadSearchCatalog({ libraryDatabase }: Core): Promise<SearchCatalog> {
    const entries = await listCatalogEntries(libraryDatabase);
    const counts = { indexed: 0, indexing: 0, notSearchable: 0 };
    for (const entry of entries) counts[entry.textState] += 1;
    return {
        entries,
        entriesByContentId: new Map(entries.map((entry) => [entry.contentId, entry])),
        foldedNames: entries.map(({ title, author }) =>
            toIndexText(` ${title} ${author ?? ''}`).replace(/[^\p{L}\p{N}\p{M}]+/gu, ' '),
        ),
        counts,
    };
}

/** Returns the books where each word of `query`, in any order, starts a word of the title or author. */
export function findNameMatches(
    { entries, foldedNames }: SearchCatalog,
    query: LibraryQuery,
): CatalogEntry[] {
    const wordStarts = query.words.map((word) => ` ${word}`);
    return entries.filter((_, index) =>
        wordStarts.every((wordStart) => foldedNames[index]?.includes(wordStart)),
    );
}
