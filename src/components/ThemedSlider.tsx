import Slider, { type SliderProps } from '@react-native-community/slider';
import { MIN_TOUCH_SIZE, useAppTheme } from '@/theme/theme';

interface ThemedSliderProps extends Omit<SliderProps, 'ref'> {
    readonly accessibilityLabel: string;
    /** The value as a screen reader says it. */
    readonly valueText: string;
}

export function ThemedSlider({ valueText, style, ...props }: ThemedSliderProps) {
    const { colors } = useAppTheme();
    return (
        <Slider
            tapToSeek
            aria-valuetext={valueText}
            // The native slider is not a `View`, and so does not translate `aria-` props.
            accessibilityValue={{ text: valueText }}
            minimumTrackTintColor={colors.accent}
            maximumTrackTintColor={colors.track}
            thumbTintColor={colors.primary}
            style={[{ height: MIN_TOUCH_SIZE }, style]}
            {...props}
        />
    );
}
