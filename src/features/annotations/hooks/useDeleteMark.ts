import { useTranslation } from 'react-i18next';
import { showErrorToast, showToast } from '@/components/toast';
import { useRuntime } from '@/runtime/RuntimeContext';
import { deleteMarks, restoreMark } from '../markEditing';
import { isHighlight, type Mark } from '../marks';

/** Returns a function that deletes a mark and offers Undo. */
export function useDeleteMark(): (mark: Mark) => void {
    const { t } = useTranslation(['annotations', 'common']);
    const { core } = useRuntime();

    async function deleteMark(mark: Mark): Promise<void> {
        await deleteMarks(core, [mark]);
        showToast(t(isHighlight(mark) ? 'highlightDeleted' : 'bookmarkDeleted'), {
            action: {
                label: t('common:undo'),
                onPress: () => void restoreMark(core, mark).catch(showErrorToast),
            },
        });
    }

    return (mark) => void deleteMark(mark).catch(showErrorToast);
}
