import type { LucideIcon } from 'lucide-react-native';
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, type ThemeColor } from '@/theme/theme';
import { Box } from './Box';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Partial<TouchableProps> {
    readonly label: string;
    /** Leave undefined for a chip that is an action, not a choice. */
    readonly isSelected?: boolean;
    readonly icon?: LucideIcon;
    readonly iconColor?: ThemeColor;
    readonly fontFamily?: string;
}

/** A 36-high pill inside a full-size touch target. */
export function Chip({
    label,
    isSelected,
    icon,
    iconColor,
    fontFamily,
    role = 'radio',
    ...props
}: ChipProps) {
    const color = isSelected ? 'onPrimary' : 'text';
    return (
        <Touchable
            accessibilityLabel={label}
            role={isSelected === undefined ? 'button' : role}
            aria-checked={isSelected}
            minHeight={MIN_TOUCH_SIZE}
            maxWidth={280}
            justifyContent="center"
            {...props}
        >
            <Box
                flexDirection="row"
                alignItems="center"
                justifyContent="center"
                gap="xs"
                minHeight={36}
                paddingHorizontal="m"
                borderRadius="full"
                backgroundColor={isSelected ? 'primary' : 'inset'}
            >
                {icon && <Icon icon={icon} size={15} color={iconColor ?? color} />}
                <Text
                    variant="label"
                    color={color}
                    numberOfLines={1}
                    maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                    style={[
                        { flexShrink: 1 },
                        fontFamily ? { fontFamily, fontWeight: 'normal' } : null,
                    ]}
                >
                    {label}
                </Text>
            </Box>
        </Touchable>
    );
}
