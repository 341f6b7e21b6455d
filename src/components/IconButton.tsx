import type { LucideIcon } from 'lucide-react-native';
import { MIN_TOUCH_SIZE, type ThemeColor } from '@/theme/theme';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
    readonly icon: LucideIcon;
    readonly color?: ThemeColor;
    readonly iconSize?: number;
    readonly isFilled?: boolean;
}

export function IconButton({ icon, color, iconSize, isFilled, ...props }: IconButtonProps) {
    return (
        <Touchable
            width={MIN_TOUCH_SIZE}
            height={MIN_TOUCH_SIZE}
            borderRadius="full"
            alignItems="center"
            justifyContent="center"
            {...props}
        >
            <Icon icon={icon} color={color} size={iconSize} isFilled={isFilled} />
        </Touchable>
    );
}
