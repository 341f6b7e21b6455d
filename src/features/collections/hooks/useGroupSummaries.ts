import type { Core } from '@/core/core';
import { countBooks, listBooks } from '@/database/bookListing';
import type { Book } from '@/domain/book';
import type { BookGroup } from '@/domain/bookListing';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { STACKED_COVER_COUNT } from '../components/CoverStack';
import { GROUP_TABLES, listGroups } from '../groups';

export type GroupSummary = BookGroup & {
    readonly bookCount: number;
    /** Empty for a tag. */
    readonly recentBooks: readonly Book[];
};

async function summarizeGroup({ libraryDatabase }: Core, group: BookGroup): Promise<GroupSummary> {
    const bookCount = await countBooks(libraryDatabase, group);
    const recentBooks =
        group.kind === 'collection'
            ? await listBooks(libraryDatabase, {
                  filter: group,
                  sort: 'recent',
                  limit: STACKED_COVER_COUNT,
              })
            : [];
    return { ...group, bookCount, recentBooks };
}

export function useGroupSummaries() {
    return useDatabaseQuery({
        key: ['groupSummaries'],
        tables: [...GROUP_TABLES, 'books'],
        async load(core) {
            const groups = await listGroups(core);
            return Promise.all(groups.map((group) => summarizeGroup(core, group)));
        },
    });
}
