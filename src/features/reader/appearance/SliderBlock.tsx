import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Box } from '@/components/Box';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { ThemedSlider } from '@/components/ThemedSlider';
import { COMPACT_FONT_SCALE } from '@/theme/theme';

interface SliderBlockProps {
    readonly icon: LucideIcon;
    readonly label: string;
    readonly value: number;
    readonly valueText: string;
    readonly range: { readonly min: number; readonly max: number };
    readonly step: number;
    readonly accessory?: ReactNode;
    onChange(value: number): void;
}

export function SliderBlock({
    icon,
    label,
    value,
    valueText,
    range,
    step,
    accessory,
    onChange,
}: SliderBlockProps) {
    return (
        <Box
            flexDirection="row"
            alignItems="center"
            gap="s"
            paddingLeft="ms"
            paddingRight={accessory ? 'none' : 'ms'}
            borderRadius="l"
            backgroundColor="inset"
        >
            <Icon icon={icon} size={20} />
            <ThemedSlider
                accessibilityLabel={label}
                valueText={valueText}
                value={value}
                minimumValue={range.min}
                maximumValue={range.max}
                step={step}
                // The native slider reports single-precision floats, such as 1.2000000476837158.
                onValueChange={(nextValue) => onChange(Number(nextValue.toFixed(2)))}
                style={{ flex: 1 }}
            />
            <Text
                aria-hidden
                variant="caption"
                textAlign="right"
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                style={{ minWidth: 40 }}
            >
                {valueText}
            </Text>
            {accessory}
        </Box>
    );
}
