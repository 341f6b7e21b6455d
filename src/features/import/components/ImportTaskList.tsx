import { useTranslation } from 'react-i18next';
import { Box } from '@/components/Box';
import { Text } from '@/components/Text';
import { useImportState } from '../hooks/useImportState';
import { hasChangedLibrary, type ImportTask } from '../importer';
import { ImportTaskRow } from './ImportTaskRow';

/** The sheet is not a virtualised list, so a larger batch shows only the rows that matter most. */
const MAX_ROW_COUNT = 40;
/** In a longer list a failure could be scrolled out of view, so failures and running tasks come first. */
const MAX_UNSORTED_ROW_COUNT = 6;

function selectVisibleTasks(tasks: readonly ImportTask[]): readonly ImportTask[] {
    if (tasks.length <= MAX_UNSORTED_ROW_COUNT) return tasks;
    const failed = tasks.filter(({ outcome }) => outcome?.kind === 'failed');
    const running = tasks.filter(({ outcome }) => outcome === null);
    const finished = tasks.filter(({ outcome }) => outcome && outcome.kind !== 'failed');
    return [...failed, ...running, ...finished].slice(0, MAX_ROW_COUNT);
}

interface ImportTaskListProps {
    onOpenBook(bookId: string): void;
}

export function ImportTaskList({ onOpenBook }: ImportTaskListProps) {
    const { t } = useTranslation('importing');
    const tasks = useImportState((state) => state.tasks);
    if (tasks.length === 0) return null;

    const total = tasks.length;
    const outcomes = tasks.flatMap((task) => task.outcome ?? []);
    const isFinished = outcomes.length === total;
    const added = outcomes.filter(hasChangedLibrary);
    const visibleTasks = selectVisibleTasks(tasks);
    return (
        <Box gap="xs">
            <Text role="heading" variant="overline" aria-live="polite">
                {isFinished
                    ? t('addedCount', { added: added.length, total })
                    : t('importingCount', { position: outcomes.length + 1, total })}
            </Text>
            <Box role="list">
                {visibleTasks.map((task) => (
                    <ImportTaskRow key={task.id} task={task} onOpenBook={onOpenBook} />
                ))}
            </Box>
            {visibleTasks.length < total && (
                <Text variant="caption" marginTop="s">
                    {t('moreTasks', { count: total - visibleTasks.length })}
                </Text>
            )}
        </Box>
    );
}
