import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Box } from '@/components/Box';
import { FloatingCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE } from '@/theme/theme';
import { PAGE_BAND_HEIGHT } from '../hooks/useReaderInsets';

interface PillProps {
    /** The distance of the pill's band from the top or the bottom of the screen. */
    readonly offset: { readonly top: number } | { readonly bottom: number };
    readonly children: ReactNode;
}

/** A row of buttons that takes the place of the running header or the footer, clear of the text. */
export function Pill({ offset, children }: PillProps) {
    return (
        <Box
            pointerEvents="box-none"
            position="absolute"
            left={12}
            right={12}
            height={PAGE_BAND_HEIGHT}
            alignItems="center"
            justifyContent="center"
            {...offset}
        >
            <FloatingCard
                flexDirection="row"
                alignItems="center"
                maxWidth="100%"
                borderRadius="full"
                style={{ boxShadow: '0 2px 8px rgba(12, 10, 9, 0.12)' }}
            >
                {children}
            </FloatingCard>
        </Box>
    );
}

interface PillButtonProps {
    readonly icon: LucideIcon;
    readonly label: string;
    readonly accessibilityLabel?: string;
    onPress(): void;
}

export function PillButton({ icon, label, accessibilityLabel = label, onPress }: PillButtonProps) {
    return (
        <Touchable
            accessibilityLabel={accessibilityLabel}
            onPress={() => onPress()}
            flexDirection="row"
            alignItems="center"
            flexShrink={1}
            gap="s"
            height={MIN_TOUCH_SIZE}
            paddingHorizontal="m"
        >
            <Icon icon={icon} size={17} color="accent" strokeWidth={2.2} />
            <Text
                variant="label"
                numberOfLines={1}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                style={{ flexShrink: 1 }}
            >
                {label}
            </Text>
        </Touchable>
    );
}
