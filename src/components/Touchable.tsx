import { createBox, type BoxProps } from '@shopify/restyle';
import { useState, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import type { Theme } from '@/theme/theme';

interface BaseProps extends Omit<PressableProps, 'style' | 'children'> {
    readonly style?: StyleProp<ViewStyle>;
    readonly children?: ReactNode;
}

export type TouchableProps = BaseProps & BoxProps<Theme> & { readonly accessibilityLabel: string };

const PressableBox = createBox<Theme, BaseProps>(Pressable);

/** A `Box` that is a button, and dims while pressed or disabled. */
export function Touchable({ onPressIn, onPressOut, ...props }: TouchableProps) {
    const [isPressed, setIsPressed] = useState(false);
    const enabledOpacity = isPressed ? 0.6 : 1;
    return (
        <PressableBox
            role="button"
            opacity={props.disabled ? 0.4 : enabledOpacity}
            onPressIn={(event) => {
                setIsPressed(true);
                onPressIn?.(event);
            }}
            onPressOut={(event) => {
                setIsPressed(false);
                onPressOut?.(event);
            }}
            {...props}
        />
    );
}
