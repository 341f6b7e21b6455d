import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';
import {
    COMPACT_FONT_SCALE,
    MAX_FONT_SCALE,
    MIN_TOUCH_SIZE,
    useAppTheme,
    type ThemeColor,
} from '@/theme/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANT_COLORS = {
    primary: { background: 'primary', foreground: 'onPrimary' },
    secondary: { background: 'inset', foreground: 'text' },
    destructive: { background: 'error', foreground: 'onPrimary' },
    text: { background: 'transparent', foreground: 'accent' },
} satisfies Record<string, { background: ThemeColor; foreground: ThemeColor }>;

interface ButtonProps extends Partial<TouchableProps> {
    readonly label: string;
    readonly variant?: keyof typeof VARIANT_COLORS;
    readonly icon?: LucideIcon;
    readonly isBusy?: boolean;
}

export function Button({
    label,
    variant = 'primary',
    icon,
    isBusy = false,
    disabled,
    ...props
}: ButtonProps) {
    const { colors } = useAppTheme();
    const { background, foreground } = VARIANT_COLORS[variant];
    const isText = variant === 'text';
    return (
        <Touchable
            accessibilityLabel={label}
            aria-busy={isBusy}
            disabled={disabled || isBusy}
            flexDirection="row"
            alignItems="center"
            justifyContent="center"
            gap="s"
            minHeight={isText ? MIN_TOUCH_SIZE : 50}
            minWidth={MIN_TOUCH_SIZE}
            paddingHorizontal={isText ? 'xs' : 'm'}
            paddingVertical="s"
            borderRadius="l"
            backgroundColor={background}
            {...props}
        >
            {isBusy ? (
                <ActivityIndicator color={colors[foreground]} />
            ) : (
                icon && <Icon icon={icon} size={isText ? 17 : 20} color={foreground} />
            )}
            <Text
                variant={isText ? 'label' : 'bodyStrong'}
                color={foreground}
                textAlign="center"
                maxFontSizeMultiplier={isText ? COMPACT_FONT_SCALE : MAX_FONT_SCALE}
                style={{ flexShrink: 1 }}
            >
                {label}
            </Text>
        </Touchable>
    );
}
