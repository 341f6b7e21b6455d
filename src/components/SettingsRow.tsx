import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import { useAppTheme } from '@/theme/theme';
import { Box } from './Box';
import { Icon, IconTile } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ROW_PROPS = {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 'ms',
    minHeight: 60,
    paddingHorizontal: 'm',
    paddingVertical: 'ms',
} as const;

interface RowContentProps {
    readonly icon: LucideIcon;
    readonly label: string;
    readonly description?: string;
    /** Beside the label, or below it where both do not fit on a line. */
    readonly value?: string;
}

function RowContent({ icon, label, description, value }: RowContentProps) {
    return (
        <>
            <IconTile icon={icon} />
            <Box flex={1} gap="xxs">
                <Box
                    flexDirection="row"
                    flexWrap="wrap"
                    alignItems="center"
                    justifyContent="space-between"
                    columnGap="s"
                >
                    <Text>{label}</Text>
                    {value ? <Text variant="caption">{value}</Text> : null}
                </Box>
                {description ? <Text variant="small">{description}</Text> : null}
            </Box>
        </>
    );
}

interface SettingsRowProps extends RowContentProps {
    /** Replaces the chevron. Null shows nothing, for a row that acts without navigating. */
    readonly accessory?: ReactNode;
    readonly disabled?: boolean;
    onPress?(): void;
}

export function SettingsRow({ accessory, disabled, onPress, ...contentProps }: SettingsRowProps) {
    const { label, value, description } = contentProps;
    const content = (
        <>
            <RowContent {...contentProps} />
            {accessory === undefined && onPress ? (
                <Icon icon={ChevronRight} size={18} color="tertiary" />
            ) : (
                accessory
            )}
        </>
    );
    if (!onPress) return <Box {...ROW_PROPS}>{content}</Box>;
    return (
        <Touchable
            {...ROW_PROPS}
            accessibilityLabel={value ? `${label}, ${value}` : label}
            accessibilityHint={description}
            disabled={disabled}
            onPress={() => onPress()}
        >
            {content}
        </Touchable>
    );
}

interface SwitchRowProps extends Omit<RowContentProps, 'value'> {
    readonly isOn: boolean;
    readonly disabled?: boolean;
    onChange(isOn: boolean): void;
}

/** The whole row is the switch's touch target. When disabled, its description stays legible. */
export function SwitchRow({ isOn, disabled, onChange, ...contentProps }: SwitchRowProps) {
    const { colors } = useAppTheme();
    return (
        <Touchable
            {...ROW_PROPS}
            {...(disabled && { opacity: 1 })}
            role="switch"
            aria-checked={isOn}
            accessibilityLabel={contentProps.label}
            accessibilityHint={contentProps.description}
            disabled={disabled}
            onPress={() => onChange(!isOn)}
        >
            <RowContent {...contentProps} />
            <Box aria-hidden pointerEvents="none">
                <Switch
                    value={isOn}
                    disabled={disabled}
                    trackColor={{ false: colors.track, true: colors.accent }}
                    ios_backgroundColor={colors.track}
                    thumbColor="#FFFFFF"
                />
            </Box>
        </Touchable>
    );
}
