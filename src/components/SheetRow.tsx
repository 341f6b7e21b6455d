import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { Box } from './Box';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface SheetRowProps extends Partial<TouchableProps> {
    readonly label: string;
    readonly description?: string;
    readonly icon?: LucideIcon;
    readonly isDestructive?: boolean;
    /** Leave undefined for a row that is an action, not a choice. */
    readonly isSelected?: boolean;
}

export function SheetRow({
    label,
    description,
    icon,
    isDestructive = false,
    isSelected,
    role = 'radio',
    ...props
}: SheetRowProps) {
    const color = isDestructive ? 'error' : 'text';
    return (
        <Touchable
            accessibilityLabel={label}
            role={isSelected === undefined ? 'button' : role}
            aria-checked={isSelected}
            flexDirection="row"
            alignItems="center"
            gap="m"
            minHeight={56}
            paddingVertical="s"

            {...props}
        >
            {icon && <Icon icon={icon} color={color} />}
            <Box flex={1}>
                <Text variant={isSelected ? 'bodyStrong' : 'body'} color={color}>
                    {label}
                </Text>
                {description ? <Text variant="caption">{description}</Text> : null}
            </Box>
            {isSelected && <Icon icon={Check} color="accent" strokeWidth={2.4} />}
        </Touchable>
    );
}
