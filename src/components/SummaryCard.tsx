import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import type { ThemeColor } from '@/theme/theme';
import { Box } from './Box';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

interface SummaryCardProps {
    readonly icon: LucideIcon;
    readonly iconColor: ThemeColor;
    readonly title: string;
    readonly message: string;
    readonly children?: ReactNode;
}

/** The card at the top of a settings screen: an icon, a heading, a sentence and the main action. */
export function SummaryCard({ icon, iconColor, title, message, children }: SummaryCardProps) {
    const isShortWindow = useIsShortWindow();
    return (
        <Card padding="m" paddingTop="l" gap="m">
            <Box alignItems="center" gap="s" paddingBottom="xs" aria-live="polite">
                {!isShortWindow && (
                    <Box
                        width={72}
                        height={72}
                        marginBottom="xs"
                        borderRadius="full"
                        backgroundColor="inset"
                        alignItems="center"
                        justifyContent="center"
                    >
                        <Icon icon={icon} size={32} color={iconColor} />
                    </Box>
                )}
                <Text role="heading" variant="title" textAlign="center">
                    {title}
                </Text>
                <Text variant="caption" textAlign="center" style={{ maxWidth: 400 }}>
                    {message}
                </Text>
            </Box>
            {children}
        </Card>
    );
}
