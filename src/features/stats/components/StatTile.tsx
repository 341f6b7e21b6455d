import { Box } from '@/components/Box';
import { Text } from '@/components/Text';
import { COMPACT_FONT_SCALE } from '@/theme/theme';

export function StatTile({ label, value }: { readonly label: string; readonly value: number }) {
    return (
        <Box
            accessible
            role="group"
            aria-label={`${label}: ${value}`}
            flex={1}
            padding="ms"
            borderRadius="l"
            backgroundColor="inset"
        >
            <Text variant="subheader" numberOfLines={1} adjustsFontSizeToFit>
                {value.toLocaleString()}
            </Text>
            <Text variant="caption" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                {label}
            </Text>
        </Box>
    );
}
