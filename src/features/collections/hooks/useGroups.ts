import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { countGroupLinks, GROUP_TABLES, listGroups } from '../groups';

export function useGroups() {
    return useDatabaseQuery({ key: ['groups'], tables: ['collections', 'tags'], load: listGroups });
}

/** Loads every group, with how many of `bookIds` it has. */
export function useGroupLinks(bookIds: readonly string[]) {
    return useDatabaseQuery({
        key: ['groupLinks', bookIds],
        tables: GROUP_TABLES,
        async load(core) {
            const [groups, linkCounts] = await Promise.all([
                listGroups(core),
                countGroupLinks(core, bookIds),
            ]);
            return groups.map((group) => ({ ...group, linkCount: linkCounts[group.id] ?? 0 }));
        },
    });
}
