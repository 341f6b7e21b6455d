import { useTranslation } from 'react-i18next';
import { showErrorToast, showToast } from '@/components/toast';
import { useRuntime } from '@/runtime/RuntimeContext';
import { useAddBooks } from './useAddBooks';
import { useAnnounceOutcomes } from './useAnnounceOutcomes';

type PickerSource = 'files' | 'cloudDrive';

/** Returns a function that opens the system picker and imports what the user picks. */
export function usePickFiles(): (source: PickerSource) => void {
    const { t } = useTranslation('importing');
    const { services, importer } = useRuntime();
    const addBooks = useAddBooks();
    const announceOutcomes = useAnnounceOutcomes();

    async function pickAndImport(source: PickerSource): Promise<void> {
        const files = await services.pickFiles();
        if (files.length === 0) {
            // Neither system lets an app open the picker at a cloud drive.
            if (source === 'cloudDrive') showToast(t('cloudDriveHint'), { tone: 'info' });
            return;
        }
        addBooks();
        announceOutcomes(await Promise.all(files.map((file) => importer.importFile(file))));
    }

    return (source) => void pickAndImport(source).catch(showErrorToast);
}
