import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE } from '@/theme/theme';
import { Box } from './Box';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
    readonly accessibilityLabel: string;
    readonly options: readonly { readonly value: Value; readonly label: string }[];
    readonly value: Value;
    onChange(value: Value): void;
}

export function SegmentedControl<Value extends string | number>({
    accessibilityLabel,
    options,
    value,
    onChange,
}: SegmentedControlProps<Value>) {
    return (
        <Box
            role="tablist"
            aria-label={accessibilityLabel}
            flexDirection="row"
            borderRadius="l"
            backgroundColor="inset"
        >
            {options.map((option) => {
                const isSelected = option.value === value;
                return (
                    <Touchable
                        key={option.value}
                        role="tab"
                        accessibilityLabel={option.label}
                        aria-selected={isSelected}
                        onPress={() => onChange(option.value)}
                        flexGrow={1}
                        flexShrink={1}
                        minHeight={MIN_TOUCH_SIZE}
                        padding="xs"
                    >
                        <Box
                            flexGrow={1}
                            alignItems="center"
                            justifyContent="center"
                            paddingHorizontal="xxs"
                            borderRadius="m"
                            backgroundColor={isSelected ? 'raised' : 'transparent'}
                            style={isSelected && { boxShadow: '0 1px 3px rgba(12, 10, 9, 0.12)' }}
                        >
                            <Text
                                variant="label"
                                color={isSelected ? 'text' : 'secondary'}
                                numberOfLines={1}
                                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                            >
                                {option.label}
                            </Text>
                        </Box>
                    </Touchable>
                );
            })}
        </Box>
    );
}
