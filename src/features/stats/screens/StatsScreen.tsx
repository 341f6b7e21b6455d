import { useNavigation } from '@react-navigation/native';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState, ErrorState, LoadingState } from '@/components/EmptyState';
import { Screen, ScrollScreen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { showErrorToast } from '@/components/toast';
import { APP_SETTINGS, updateAppSettings } from '@/core/appSettings';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePreference } from '@/hooks/usePreference';
import { useToday } from '@/hooks/useToday';
import { useRuntime } from '@/runtime/RuntimeContext';
import { DailyChart } from '../components/DailyChart';
import { MostReadList } from '../components/MostReadList';
import { StatTile } from '../components/StatTile';
import { TimeReadFigure } from '../components/TimeReadFigure';
import { useStreakDayCount } from '../hooks/useStreakDayCount';
import { loadReadingSummary } from '../readingSummary';

export function StatsScreen() {
    const { t } = useTranslation(['stats', 'common']);
    const { core } = useRuntime();
    const navigation = useNavigation();
    const [{ statsEnabled }] = usePreference(APP_SETTINGS);
    const [dayCount, setDayCount] = useState(7);
    const today = useToday();
    const streakDayCount = useStreakDayCount();
    const {
        data: summary,
        error,
        refetch,
    } = useDatabaseQuery({
        key: ['readingSummary', dayCount, today],
        tables: ['reading_sessions', 'books'],
        load: () => loadReadingSummary(core, dayCount),
        keepsPreviousData: true,
    });
    const enableStats = (): void =>
        void updateAppSettings(core, { statsEnabled: true }).catch(showErrorToast);

    if (!summary) {
        return (
            <Screen title={t('title')}>
                {error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />}
            </Screen>
        );
    }
    if (!summary.hasHistory) {
        return (
            <Screen title={t('title')}>
                {statsEnabled ? (
                    <EmptyState
                        icon={ChartNoAxesColumn}
                        title={t('emptyTitle')}
                        message={t('emptyMessage')}
                    >
                        <Button
                            label={t('common:goToLibrary')}
                            onPress={() => navigation.navigate('Tabs', { screen: 'Library' })}
                        />
                    </EmptyState>
                ) : (
                    <EmptyState
                        icon={ChartNoAxesColumn}
                        title={t('offTitle')}
                        message={t('offMessage')}
                    >
                        <Button label={t('turnOn')} onPress={enableStats} />
                    </EmptyState>
                )}
            </Screen>
        );
    }
    return (
        <ScrollScreen title={t('title')}>
            {!statsEnabled && (
                <Card
                    flexDirection="row"
                    alignItems="center"
                    gap="s"
                    paddingHorizontal="m"
                    paddingVertical="xs"
                >
                    <Text variant="caption" style={{ flex: 1 }}>
                        {t('offTitle')}
                    </Text>
                    <Button variant="text" label={t('turnOn')} onPress={enableStats} />
                </Card>
            )}
            <SegmentedControl<number>
                accessibilityLabel={t('period')}
                options={[
                    { value: 1, label: t('today') },
                    { value: 7, label: t('dayCount', { count: 7 }) },
                    { value: 30, label: t('dayCount', { count: 30 }) },
                ]}
                value={dayCount}
                onChange={setDayCount}
            />
            <TimeReadFigure seconds={summary.seconds} />
            <Box gap="ms">
                <DailyChart days={summary.chartDays} />
                <Box flexDirection="row" gap="ms">
                    <StatTile label={t('pagesRead')} value={summary.pagesTurned} />
                    <StatTile label={t('finished')} value={summary.finishedCount} />
                    <StatTile label={t('dayStreak')} value={streakDayCount} />
                </Box>
            </Box>
            <MostReadList totals={summary.mostRead} />
        </ScrollScreen>
    );
}
