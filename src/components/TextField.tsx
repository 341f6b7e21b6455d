import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { MAX_FONT_SCALE, useAppTheme } from '@/theme/theme';
import { Box } from './Box';
import { Text } from './Text';

export interface InputProps extends TextInputProps {
    readonly ref?: Ref<TextInput>;
}

/** A `TextInput` in the theme's colours, without a background. */
export function BareInput({ style, ...props }: InputProps) {
    const { colors, isDark } = useAppTheme();
    return (
        <TextInput
            placeholderTextColor={colors.tertiary}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            cursorColor={colors.accent}
            keyboardAppearance={isDark ? 'dark' : 'light'}
            style={[styles.input, { color: colors.text }, style]}
            {...props}
        />
    );
}

interface TextFieldProps extends InputProps {
    readonly label: string;
    readonly errorMessage?: string | null;
}

export function TextField({ label, errorMessage, style, ...props }: TextFieldProps) {
    return (
        <Box gap="xs">
            <Text variant="label" color="secondary">
                {label}
            </Text>
            <Box
                backgroundColor="inset"
                borderRadius="l"
                borderWidth={1}
                borderColor={errorMessage ? 'error' : 'inset'}
            >
                <BareInput accessibilityLabel={label} style={[styles.field, style]} {...props} />
            </Box>
            {errorMessage ? (
                <Text role="alert" variant="caption" color="error">
                    {errorMessage}
                </Text>
            ) : null}
        </Box>
    );
}

const styles = StyleSheet.create({
    input: { minHeight: 48, minWidth: 0, fontSize: 16, outlineWidth: 0, outlineStyle: 'solid' },
    field: { padding: 12 },
});
