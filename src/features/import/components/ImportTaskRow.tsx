import Archive from 'lucide-react-native/icons/archive';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Clock from 'lucide-react-native/icons/clock';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { formatPercent } from '@/i18n/format';
import { useRuntime } from '@/runtime/RuntimeContext';
import { useAppTheme } from '@/theme/theme';
import { describeTask } from '../describeTask';
import { isFailure, type ImportTask } from '../importer';

function StatusIcon({ task: { step, progress, outcome } }: { readonly task: ImportTask }) {
    const { colors } = useAppTheme();
    if (outcome === null && (step === 'queued' || step === 'asking')) {
        return <Icon icon={Clock} color="tertiary" />;
    }
    if (outcome === null || progress !== null) {
        return <ActivityIndicator color={colors.secondary} aria-hidden />;
    }
    if (isFailure(outcome)) return <Icon icon={CircleAlert} color="error" />;
    if (outcome.kind === 'archive') return <Icon icon={Archive} color="secondary" />;
    return outcome.kind === 'failed' || outcome.kind === 'duplicate' ? (
        <Icon icon={CircleMinus} color="tertiary" />
    ) : (
        <Icon icon={CircleCheck} color="success" />
    );
}

interface ImportTaskRowProps {
    readonly task: ImportTask;
    onOpenBook(bookId: string): void;
}

export const ImportTaskRow = memo(function ImportTaskRow({ task, onOpenBook }: ImportTaskRowProps) {
    const { t } = useTranslation(['importing', 'common']);
    const { importer } = useRuntime();
    const { outcome, progress } = task;
    const title = task.title ?? task.fileName;
    const description = describeTask(task);
    return (
        <Box
            role="listitem"
            flexDirection="row"
            alignItems="center"
            gap="ms"
            minHeight={52}
            paddingVertical="xs"
        >
            <Box width={22} alignItems="center">
                <StatusIcon task={task} />
            </Box>
            <Box flex={1}>
                <Text numberOfLines={1} ellipsizeMode={task.title ? 'tail' : 'middle'}>
                    {title}
                </Text>
                {description !== null && (
                    <Text
                        variant="caption"
                        color={outcome && isFailure(outcome) ? 'error' : 'secondary'}
                    >
                        {description}
                    </Text>
                )}
                {progress !== null && (
                    <Box flexDirection="row" alignItems="center" gap="s">
                        <ProgressBar
                            flex={1}
                            percent={progress * 100}
                            accessibilityLabel={t(`steps.${task.step}`)}
                        />
                        <Text variant="small">{formatPercent(progress * 100)}</Text>
                    </Box>
                )}
            </Box>
            {outcome && 'bookId' in outcome && (
                <Button
                    variant="text"
                    label={t('common:open')}
                    accessibilityLabel={t('openBook', { title })}
                    onPress={() => onOpenBook(outcome.bookId)}
                />
            )}
            {task.canRetry && (
                <Button
                    variant="text"
                    label={t('common:retry')}
                    accessibilityLabel={t('retryFile', { title })}
                    onPress={() => importer.retryTask(task.id)}
                />
            )}
        </Box>
    );
});
