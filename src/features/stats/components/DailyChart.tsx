import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { Box } from '@/components/Box';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { formatDuration } from '@/i18n/format';
import type { DayTotal } from '../readingSummary';

const MAX_BAR_HEIGHT = 108;
const MIN_BAR_HEIGHT = 3;
const LABEL_HEIGHT = 24;

function AxisLabel({ children }: { readonly children: string | number }) {
    return (
        <Text variant="small" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {children}
        </Text>
    );
}

/** A week labels each bar. A month is too dense for that, so it names its ends and its best day. */
export function DailyChart({ days }: { readonly days: readonly DayTotal[] }) {
    const { t } = useTranslation('stats');
    const isWeek = days.length <= 7;
    const maxSeconds = Math.max(...days.map((day) => day.seconds));
    const averageMinutes = Math.round(
        days.reduce((total, day) => total + day.seconds, 0) / days.length / 60,
    );
    return (
        <Card padding="m" gap="s">
            <Box
                flexDirection="row"
                flexWrap="wrap"
                justifyContent="space-between"
                alignItems="baseline"
                columnGap="s"
            >
                <Text role="heading" variant="bodyStrong">
                    {t('minutesPerDay')}
                </Text>
                <Text variant="caption">{t('average', { minutes: averageMinutes })}</Text>
            </Box>
            <Box
                flexDirection="row"
                alignItems="flex-end"
                gap={isWeek ? 'ms' : 'xxs'}
                minHeight={MAX_BAR_HEIGHT + LABEL_HEIGHT * (isWeek ? 2 : 1)}
            >
                {days.map(({ startTime, seconds }, index) => (
                    <Box
                        key={startTime}
                        accessible
                        role="img"
                        aria-label={`${dayjs(startTime).format('dddd, MMMM D')}: ${formatDuration(seconds)}`}
                        flex={1}
                        alignItems="center"
                        gap="xs"
                    >
                        {isWeek && seconds > 0 && <AxisLabel>{Math.round(seconds / 60)}</AxisLabel>}
                        <Box
                            width="100%"
                            maxWidth={56}
                            height={Math.max(
                                MIN_BAR_HEIGHT,
                                (seconds / Math.max(60, maxSeconds)) * MAX_BAR_HEIGHT,
                            )}
                            borderRadius={isWeek ? 'm' : 's'}
                            backgroundColor={index === days.length - 1 ? 'accent' : 'track'}
                        />
                        {isWeek && <AxisLabel>{dayjs(startTime).format('dd').charAt(0)}</AxisLabel>}
                    </Box>
                ))}
            </Box>
            {!isWeek && (
                <Box flexDirection="row" justifyContent="space-between">
                    <AxisLabel>{dayjs(days[0]?.startTime).format('MMM D')}</AxisLabel>
                    <AxisLabel>{t('bestDay', { duration: formatDuration(maxSeconds) })}</AxisLabel>
                    <AxisLabel>{t('today')}</AxisLabel>
                </Box>
            )}
        </Card>
    );
}
