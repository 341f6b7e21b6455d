import Check from 'lucide-react-native/icons/check';
import { Box } from '@/components/Box';
import { Touchable, type TouchableProps } from '@/components/Touchable';
import type { HighlightColor } from '@/domain/marks';
import { HIGHLIGHT_HEX_COLORS, READER_COLORS } from '@/domain/readerColors';
import { MIN_TOUCH_SIZE } from '@/theme/theme';

interface ColorSwatchProps extends TouchableProps {
    readonly color: HighlightColor;
    readonly isSelected: boolean;
}

export function ColorSwatch({ color, isSelected, ...props }: ColorSwatchProps) {
    return (
        <Touchable
            aria-selected={isSelected}
            width={MIN_TOUCH_SIZE}
            height={MIN_TOUCH_SIZE}
            alignItems="center"
            justifyContent="center"
            {...props}
        >
            <Box
                width={28}
                height={28}
                borderRadius="full"
                alignItems="center"
                justifyContent="center"
                style={{ backgroundColor: HIGHLIGHT_HEX_COLORS[color] }}
            >
                {isSelected && (
                    <Check
                        size={16}
                        strokeWidth={2.6}
                        color={READER_COLORS.light.text}
                        aria-hidden
                    />
                )}
            </Box>
        </Touchable>
    );
}
