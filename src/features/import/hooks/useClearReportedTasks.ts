import { useCallback } from 'react';
import { useRuntime } from '@/runtime/RuntimeContext';
import { useIsImportSheetOpen } from '../importSheetStore';

/**
 * Returns a function to call before a new batch. Tasks that finished while the Import sheet was
 * closed have been reported by a toast or by their own screen, so the sheet must not list them.
 */
export function useClearReportedTasks(): () => void {
    const { importer } = useRuntime();
    return useCallback(() => {
        if (!useIsImportSheetOpen.getState()) importer.clearFinishedTasks();
    }, [importer]);
}
