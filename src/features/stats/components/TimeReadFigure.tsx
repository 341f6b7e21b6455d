import { useTranslation } from 'react-i18next';
import { Box } from '@/components/Box';
import { Text } from '@/components/Text';
import { formatDuration, splitDuration } from '@/i18n/format';

function Quantity({ value, unit }: { readonly value: number; readonly unit: string }) {
    return (
        <>
            <Text
                fontSize={56}
                lineHeight={64}
                fontWeight="700"
                letterSpacing={-1.5}
                maxFontSizeMultiplier={1.2}
            >
                {value}
            </Text>
            <Text
                fontSize={20}
                lineHeight={26}
                color="secondary"
                marginRight="xs"
                maxFontSizeMultiplier={1.2}
            >
                {unit}
            </Text>
        </>
    );
}

export function TimeReadFigure({ seconds }: { readonly seconds: number }) {
    const { t } = useTranslation('stats');
    const { hours, minutes } = splitDuration(seconds);
    return (
        <Box
            accessible
            role="group"
            aria-label={`${t('timeRead')}: ${formatDuration(seconds)}`}
            alignItems="center"
        >
            <Text variant="overline">{t('timeRead')}</Text>
            <Box flexDirection="row" alignItems="baseline" gap="xs">
                {hours > 0 && <Quantity value={hours} unit={t('hourUnit')} />}
                <Quantity value={minutes} unit={t('minuteUnit')} />
            </Box>
        </Box>
    );
}
