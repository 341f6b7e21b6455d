import type { LucideIcon } from 'lucide-react-native';
import { useAppTheme, type ThemeColor } from '@/theme/theme';
import { Box } from './Box';

interface IconProps {
    readonly icon: LucideIcon;
    readonly size?: number;
    readonly color?: ThemeColor;
    readonly isFilled?: boolean;
    readonly strokeWidth?: number;
}

export function Icon({
    icon: Glyph,
    size = 22,
    color = 'text',
    isFilled = false,
    strokeWidth = 1.8,
}: IconProps) {
    const { colors } = useAppTheme();
    return (
        <Glyph
            size={size}
            color={colors[color]}
            fill={isFilled ? colors[color] : 'none'}
            strokeWidth={strokeWidth}
            aria-hidden
        />
    );
}

/** An icon on a rounded inset square of side `size`. */
export function IconTile({ icon, size = 36, color }: IconProps) {
    return (
        <Box
            width={size}
            height={size}
            borderRadius={size > 40 ? 'l' : 'm'}
            backgroundColor="inset"
            alignItems="center"
            justifyContent="center"
        >
            <Icon icon={icon} size={size > 40 ? 22 : 19} color={color} />
        </Box>
    );
}
