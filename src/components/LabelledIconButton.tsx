import type { LucideIcon } from 'lucide-react-native';
import { MIN_TOUCH_SIZE, type ThemeColor } from '@/theme/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface LabelledIconButtonProps extends Partial<TouchableProps> {
    readonly icon: LucideIcon;
    readonly label: string;
    readonly iconSize?: number;
    readonly color?: ThemeColor;
}

export function LabelledIconButton({
    icon,
    label,
    iconSize,
    color = 'text',
    ...props
}: LabelledIconButtonProps) {
    return (
        <Touchable
            accessibilityLabel={label}
            flex={1}
            minHeight={MIN_TOUCH_SIZE}
            alignItems="center"
            justifyContent="center"
            gap="xxs"
            {...props}
        >
            <Icon icon={icon} size={iconSize} color={color} />
            <Text
                variant="small"
                color={color}
                fontWeight="500"
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
            >
                {label}
            </Text>
        </Touchable>
    );
}
