import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/toast';
import { describeOutcome } from '../describeTask';
import { hasChangedLibrary, isFailure, type ImportOutcome } from '../importer';
import { openImportSheet, useIsImportSheetOpen } from '../importSheetStore';
import { useOpenBook } from './useOpenBook';

/** Returns a function that sums up a batch in a toast, unless the Import sheet already shows it. */
export function useAnnounceOutcomes(): (outcomes: readonly ImportOutcome[]) => void {
    const { t } = useTranslation(['importing', 'common']);
    const openBook = useOpenBook();
    return useCallback(
        (allOutcomes) => {
            const outcomes = allOutcomes.filter(
                (outcome) => isFailure(outcome) || hasChangedLibrary(outcome),
            );
            const [first] = outcomes;
            if (!first || useIsImportSheetOpen.getState()) return;
            const failureCount = outcomes.filter(isFailure).length;
            if (failureCount > 0) {
                const title =
                    outcomes.length === 1
                        ? describeOutcome(first)
                        : t('toast.failed', { count: failureCount });
                const action = { label: t('toast.details'), onPress: openImportSheet };
                showToast(title, { tone: 'error', action });
            } else if (outcomes.length === 1 && 'bookId' in first) {
                const action = { label: t('common:open'), onPress: () => openBook(first.bookId) };
                showToast(describeOutcome(first), { action });
            } else {
                showToast(t('toast.added', { count: outcomes.length }));
            }
        },
        [openBook, t],
    );
}
