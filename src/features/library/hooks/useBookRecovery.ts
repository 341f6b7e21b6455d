import FileDown from 'lucide-react-native/icons/file-down';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { showErrorToast, showToast } from '@/components/toast';
import type { Book } from '@/domain/book';
import { usePickFiles } from '@/features/import/hooks/usePickFiles';
import { describeErrorCode } from '@/i18n/i18n';
import { useRuntime } from '@/runtime/RuntimeContext';

/** Returns the action that makes a failed or missing book readable, or null for any other book. */
export function useBookRecovery(book: Book) {
    const { t } = useTranslation(['library', 'common']);
    const { importer } = useRuntime();
    const pickFiles = usePickFiles();

    async function retryImport(): Promise<void> {
        const outcome = await importer.retryImport(book.id);
        if (outcome.kind === 'failed')
            showToast(describeErrorCode(outcome.errorCode), { tone: 'error' });
    }

    if (book.status === 'failed')
        return {
            icon: RotateCw,
            label: t('common:retry'),
            onPress: () => void retryImport().catch(showErrorToast),
        };
    if (book.status === 'missing')
        return { icon: FileDown, label: t('action.importFile'), onPress: () => pickFiles('files') };
    return null;
}
