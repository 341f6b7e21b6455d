import Bookmark from 'lucide-react-native/icons/bookmark';
import { useTranslation } from 'react-i18next';
import type { AccessibilityActionEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box } from '@/components/Box';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { COMPACT_FONT_SCALE, useAppTheme } from '@/theme/theme';
import type { BookViewHandle } from '../bookView';
import { PAGE_BAND_HEIGHT } from '../hooks/useReaderInsets';

const SMALL_TEXT_PROPS = {
    variant: 'small',
    numberOfLines: 1,
    maxFontSizeMultiplier: COMPACT_FONT_SCALE,
} as const;

function useBandStyle() {
    const { spacing } = useAppTheme();
    const insets = useSafeAreaInsets();
    const side = Math.max(spacing.l, insets.left, insets.right);
    const style = {
        position: 'absolute',
        left: side,
        right: side,
        height: PAGE_BAND_HEIGHT,
    } as const;
    return { header: { ...style, top: insets.top }, footer: { ...style, bottom: insets.bottom } };
}

interface PageHeaderProps {
    readonly label: string;
    readonly isBookmarked: boolean;
}

export function PageHeader({ label, isBookmarked }: PageHeaderProps) {
    return (
        <Box pointerEvents="none" justifyContent="center" style={useBandStyle().header}>
            <Text
                {...SMALL_TEXT_PROPS}
                ellipsizeMode="middle"
                textAlign="center"
                marginHorizontal="l"
            >
                {label}
            </Text>
            {isBookmarked && (
                <Box position="absolute" right={0}>
                    <Icon icon={Bookmark} size={18} color="accent" isFilled />
                </Box>
            )}
        </Box>
    );
}

interface PageFooterProps {
    readonly pagesLeftInChapter: number | null;
    readonly positionText: string;
    onPress(): void;
    onTurnPage: BookViewHandle['turnPage'];
}

/** Also how a screen reader shows the controls and turns pages, since it cannot tap a page's zones. */
export function PageFooter({
    pagesLeftInChapter,
    positionText,
    onPress,
    onTurnPage,
}: PageFooterProps) {
    const { t } = useTranslation('reader');

    function handleAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
        if (actionName === 'next' || actionName === 'previous') onTurnPage(actionName);
    }

    return (
        <Touchable
            accessibilityLabel={t('showControls', { position: positionText })}
            accessibilityActions={[
                { name: 'next', label: t('nextPage') },
                { name: 'previous', label: t('previousPage') },
            ]}
            onAccessibilityAction={handleAction}
            onPress={onPress}
            flexDirection="row"
            alignItems="center"
            gap="s"
            style={useBandStyle().footer}
        >
            <Text {...SMALL_TEXT_PROPS} style={{ flex: 1 }}>
                {pagesLeftInChapter === null ? '' : t('pagesLeft', { count: pagesLeftInChapter })}
            </Text>
            <Text {...SMALL_TEXT_PROPS}>{positionText}</Text>
        </Touchable>
    );
}
