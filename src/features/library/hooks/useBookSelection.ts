import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { showErrorToast } from '@/components/toast';
import { listBookIds } from '@/database/bookListing';
import type { BookFilter } from '@/domain/bookListing';
import { useBackButton } from '@/hooks/useBackButton';
import { useRuntime } from '@/runtime/RuntimeContext';

/** `selectedIds` is null outside selection mode. */
export function useBookSelection(filter: BookFilter) {
    const { core } = useRuntime();
    const isFocused = useIsFocused();
    const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
    const endSelection = (): void => setSelectedIds(null);
    useBackButton(isFocused && selectedIds !== null, endSelection);

    function toggleBook(bookId: string): void {
        setSelectedIds((previousIds) => {
            const ids = new Set(previousIds);
            if (!ids.delete(bookId)) ids.add(bookId);
            return ids;
        });
    }

    function selectAll(): void {
        listBookIds(core.libraryDatabase, filter).then(
            (ids) => setSelectedIds(new Set(ids)),
            showErrorToast,
        );
    }

    return { selectedIds, toggleBook, selectAll, endSelection };
}
