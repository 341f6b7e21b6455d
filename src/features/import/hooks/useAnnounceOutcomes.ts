import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/toast';
import { useRuntime } from '@/runtime/RuntimeContext';
import { describeOutcome } from '../describeTask';
import { hasChangedLibrary, isFailure, type ImportOutcome } from '../importer';
import { openImportSheet, useIsImportSheetOpen } from '../importSheetStore';
import { useOpenBook } from './useOpenBook';

/** The entries of a shared archive are reported by both its screen and the share inbox. */
const announcedOutcomes = new WeakSet<ImportOutcome>();

/** Returns a function that sums up a batch in a toast, unless the Import sheet already shows it. */
export function useAnnounceOutcomes(): (outcomes: readonly ImportOutcome[]) => void {
    const { t } = useTranslation(['importing', 'common']);
    const { importer } = useRuntime();
    const openBook = useOpenBook();
    return useCallback(
        (allOutcomes) => {
            const outcomes = allOutcomes.filter(
                (outcome) => isFailure(outcome) || hasChangedLibrary(outcome),
            );
            const [first] = outcomes;
            if (!first || useIsImportSheetOpen.getState()) return;
            if (outcomes.every((outcome) => announcedOutcomes.has(outcome))) return;
            outcomes.forEach((outcome) => announcedOutcomes.add(outcome));
            const task = importer.getState().tasks.find(({ outcome }) => outcome === first);
            const subject = outcomes.length === 1 ? (task?.title ?? task?.fileName) : undefined;
            const failureCount = outcomes.filter(isFailure).length;
            if (failureCount > 0) {
                const title =
                    outcomes.length === 1
                        ? describeOutcome(first)
                        : t('toast.failed', { count: failureCount });
                const action = { label: t('toast.details'), onPress: openImportSheet };
                showToast(title, { tone: 'error', subject, action });
            } else if (outcomes.length === 1 && 'bookId' in first) {
                const action = { label: t('common:open'), onPress: () => openBook(first.bookId) };
                showToast(describeOutcome(first), { subject, action });
            } else {
                showToast(t('toast.added', { count: outcomes.length }));
            }
        },
        [importer, openBook, t],
    );
}
