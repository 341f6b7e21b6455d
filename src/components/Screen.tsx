import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useContentPadding } from '@/hooks/useContentPadding';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { COMPACT_FONT_SCALE, useAppTheme } from '@/theme/theme';
import { Box } from './Box';
import { IconButton } from './IconButton';
import { Text } from './Text';

const TITLE_ROW_PROPS = {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: 'ms',
    paddingVertical: 's',
} as const;

interface ScreenProps {
    readonly title: string;
    readonly subtitle?: string;
    /** A pushed screen has a back button and a smaller title than a tab. */
    readonly hasBackButton?: boolean;
    /** Replaces what the back button does, which is to leave the screen. */
    onBack?(): void;
    readonly actions?: ReactNode;
    /** Pass the same value to `useContentPadding`, so that the header and the content align. */
    readonly maxWidth?: number;
    readonly children: ReactNode;
}

/** The header above content that scrolls by itself, such as a list padded by `useContentPadding`. */
export function Screen({
    title,
    subtitle,
    hasBackButton = false,
    onBack,
    actions,
    maxWidth,
    children,
}: ScreenProps) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { spacing } = useAppTheme();
    const insets = useSafeAreaInsets();
    const isShortWindow = useIsShortWindow();
    const { paddingHorizontal } = useContentPadding(maxWidth);
    return (
        <Box flex={1} backgroundColor="background">
            <Box
                flexDirection="row"
                alignItems="center"
                gap="xs"
                paddingBottom={isShortWindow ? 'xs' : 'ms'}
                style={{
                    paddingHorizontal,
                    paddingTop: Math.max(insets.top, spacing.s) + (isShortWindow ? 0 : spacing.s),
                }}
            >
                {hasBackButton && (
                    <IconButton
                        icon={ChevronLeft}
                        iconSize={26}
                        accessibilityLabel={t('back')}
                        onPress={onBack ?? (() => navigation.goBack())}
                        style={{ marginLeft: -spacing.ms }}
                    />
                )}
                <Box flex={1} {...(isShortWindow && TITLE_ROW_PROPS)}>
                    <Text
                        role="heading"
                        variant={hasBackButton || isShortWindow ? 'subheader' : 'header'}
                        numberOfLines={1}
                        maxFontSizeMultiplier={1.3}
                        style={{ flexShrink: 1 }}
                    >
                        {title}
                    </Text>
                    {subtitle ? (
                        <Text
                            variant="caption"
                            numberOfLines={1}
                            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                            style={{ flexShrink: 1 }}
                        >
                            {subtitle}
                        </Text>
                    ) : null}
                </Box>
                {/* The negative margin keeps the title where it is on a screen without actions. */}
                <Box
                    flexDirection="row"
                    alignItems="center"
                    gap="xs"
                    style={{ marginVertical: -spacing.xs }}
                >
                    {actions}
                </Box>
            </Box>
            <Box flex={1}>{children}</Box>
        </Box>
    );
}

/** A `Screen` whose children are a padded, scrolling column. */
export function ScrollScreen({ children, ...props }: ScreenProps) {
    const { spacing } = useAppTheme();
    const padding = useContentPadding(props.maxWidth);
    return (
        <Screen {...props}>
            <ScrollView
                keyboardShouldPersistTaps="handled"
                automaticallyAdjustKeyboardInsets
                contentContainerStyle={[
                    padding,
                    { flexGrow: 1, paddingTop: spacing.xs, gap: spacing.l },
                ]}
            >
                {children}
            </ScrollView>
        </Screen>
    );
}
