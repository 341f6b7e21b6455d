import { useQuery } from '@tanstack/react-query';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import { Box } from '@/components/Box';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatPercent } from '@/i18n/format';
import { useRuntime } from '@/runtime/RuntimeContext';
import { MIN_TOUCH_SIZE } from '@/theme/theme';
import { SliderBlock } from './SliderBlock';

const BRIGHTNESS_RANGE = { min: 0, max: 100 };

interface BrightnessBlockProps {
    /** Null follows the system. */
    readonly level: number | null;
    onChange(level: number | null): void;
}

export function BrightnessBlock({ level, onChange }: BrightnessBlockProps) {
    const { t } = useTranslation('reader');
    const { brightness } = useRuntime().services;
    const isAutomatic = level === null;
    const { data: screenLevel = 50 } = useQuery({
        queryKey: ['screenBrightness', isAutomatic],
        queryFn: () => brightness.getLevel(),
    });
    const shownLevel = level ?? screenLevel;
    return (
        <SliderBlock
            icon={Sun}
            label={t('appearance.brightness')}
            value={shownLevel}
            valueText={formatPercent(shownLevel)}
            range={BRIGHTNESS_RANGE}
            step={1}
            onChange={onChange}
            accessory={
                <Touchable
                    role="switch"
                    aria-checked={isAutomatic}
                    accessibilityLabel={t('appearance.systemBrightness')}
                    onPress={() => onChange(isAutomatic ? shownLevel : null)}
                    minHeight={MIN_TOUCH_SIZE}
                    justifyContent="center"
                    paddingRight="s"
                >
                    <Box
                        paddingHorizontal="ms"
                        paddingVertical="xs"
                        borderRadius="full"
                        backgroundColor={isAutomatic ? 'primary' : 'raised'}
                    >
                        <Text
                            variant="label"
                            color={isAutomatic ? 'onPrimary' : 'text'}
                            maxFontSizeMultiplier={1.3}
                        >
                            {t('appearance.auto')}
                        </Text>
                    </Box>
                </Touchable>
            }
        />
    );
}
