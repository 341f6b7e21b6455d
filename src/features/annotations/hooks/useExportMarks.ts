import { showErrorToast } from '@/components/toast';
import type { Book } from '@/domain/book';
import { useRuntime } from '@/runtime/RuntimeContext';
import { exportMarks } from '../exportMarks';

/** Returns a function that hands a book's marks to the share sheet as Markdown. */
export function useExportMarks(): (book: Book) => void {
    const { core, services } = useRuntime();
    return (book) => void exportMarks(core, book).then(services.shareFile).catch(showErrorToast);
}
