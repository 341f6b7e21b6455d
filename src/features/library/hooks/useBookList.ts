import { useState } from 'react';
import { countBooks, listBooks, LISTING_TABLES } from '@/database/bookListing';
import { getFilterKey, type BookFilter, type BookSort } from '@/domain/bookListing';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

/** Fills the first screen of a tablet. */
const FIRST_PAGE_SIZE = 48;

/** Loads the leading books of a listing. Each `loadMore` doubles their number. */
export function useBookList(filter: BookFilter, sort: BookSort) {
    const listKey = `${getFilterKey(filter)}/${sort}`;
    const [extent, setExtent] = useState({ listKey, limit: FIRST_PAGE_SIZE });
    const limit = extent.listKey === listKey ? extent.limit : FIRST_PAGE_SIZE;
    const query = useDatabaseQuery({
        key: ['bookList', listKey, limit],
        tables: LISTING_TABLES,
        keepsPreviousData: true,
        async load({ libraryDatabase }) {
            const [books, bookCount] = await Promise.all([
                listBooks(libraryDatabase, { filter, sort, limit }),
                countBooks(libraryDatabase, filter),
            ]);
            return { filter, books, bookCount };
        },
    });

    function loadMore(): void {
        if (query.data?.books.length === limit) setExtent({ listKey, limit: limit * 2 });
    }

    return { query, loadMore };
}
