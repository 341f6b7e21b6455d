import { Box } from '@/components/Box';
import { Text } from '@/components/Text';
import { HIGHLIGHT_HEX_COLORS } from '@/domain/readerColors';
import { useAppTheme } from '@/theme/theme';
import { getMarkText, isHighlight, type Mark } from '../marks';

interface MarkQuoteProps {
    readonly mark: Mark;
    readonly lineCount: number;
}

/** The marked text beside a bar in its colour. */
export function MarkQuote({ mark, lineCount }: MarkQuoteProps) {
    const { colors } = useAppTheme();
    const text = getMarkText(mark);
    if (text === '') return null;
    const backgroundColor = isHighlight(mark) ? HIGHLIGHT_HEX_COLORS[mark.color] : colors.track;
    return (
        <Box flexDirection="row" gap="ms">
            <Box width={4} borderRadius="full" style={{ backgroundColor }} />
            <Text variant="quote" numberOfLines={lineCount} style={{ flex: 1 }}>
                {text}
            </Text>
        </Box>
    );
}
