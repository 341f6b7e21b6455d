import { FLOATING_SHADOW, useAppTheme } from '@/theme/theme';
import { Box, type BoxProps } from './Box';

/** Spread these on a `Touchable` to make a card that can be pressed. */
export const CARD_PROPS = {
    backgroundColor: 'surface',
    borderRadius: 'l',
    borderWidth: 1,
    borderColor: 'border',
} as const;

export function Card(props: BoxProps) {
    return <Box {...CARD_PROPS} {...props} />;
}

/** A card above other content. A shadow does not show in a dark theme, so there the card is lighter. */
export function FloatingCard({ style, ...props }: BoxProps) {
    const { isDark } = useAppTheme();
    return (
        <Card
            backgroundColor={isDark ? 'inset' : 'surface'}
            borderRadius="xl"
            borderColor="track"
            style={[{ boxShadow: FLOATING_SHADOW }, style]}
            {...props}
        />
    );
}

export function Divider(props: BoxProps) {
    return <Box height={1} backgroundColor="border" {...props} />;
}
