import { openImportSheet } from '../importSheetStore';
import { useClearReportedTasks } from './useClearReportedTasks';

/** Returns a function that opens the Import sheet for a new batch. */
export function useAddBooks(): () => void {
    const clearReportedTasks = useClearReportedTasks();
    return () => {
        clearReportedTasks();
        openImportSheet();
    };
}
