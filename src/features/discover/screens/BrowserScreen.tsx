import { useIsFocused } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box } from '@/components/Box';
import { IconButton } from '@/components/IconButton';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { showErrorToast } from '@/components/toast';
import { useBackButton } from '@/hooks/useBackButton';
import { useContentPadding } from '@/hooks/useContentPadding';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import type { RootScreenProps } from '@/navigation/routes';
import type { BrowserHandle } from '@/platform/discover';
import { useRuntime } from '@/runtime/RuntimeContext';
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE } from '@/theme/theme';
import { BrowserError } from '../components/BrowserError';
import { WorkActions } from '../components/WorkActions';
import { useArchiveBrowser } from '../hooks/useArchiveBrowser';

const MAX_TOOLBAR_WIDTH = 520;
/** A short window has the work's buttons beside the history buttons, which leaves the page more height. */
const INLINE_TOOLBAR_PROPS = {
    flexDirection: 'row-reverse',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: 'l',
} as const;

export function BrowserScreen({ route, navigation }: RootScreenProps<'Browser'>) {
    const { t } = useTranslation('discover');
    const { BrowserView, shareText } = useRuntime().services;
    const insets = useSafeAreaInsets();
    const isFocused = useIsFocused();
    const isShortWindow = useIsShortWindow();
    const { paddingHorizontal } = useContentPadding(isShortWindow ? undefined : MAX_TOOLBAR_WIDTH);
    const viewRef = useRef<BrowserHandle>(null);
    const browser = useArchiveBrowser(route.params.url);
    const { url, canGoBack, canGoForward } = browser.navigation;
    const sideInsets = { marginLeft: insets.left, marginRight: insets.right };

    function runCommand(command: keyof BrowserHandle): void {
        browser.clearError();
        viewRef.current?.[command]();
    }

    useBackButton(isFocused && canGoBack, () => runCommand('goBack'));

    return (
        <Box flex={1} backgroundColor="background" style={{ paddingTop: insets.top }}>
            <Box flexDirection="row" alignItems="center" padding="xs" style={sideInsets}>
                <IconButton
                    icon={X}
                    accessibilityLabel={t('closeBrowser')}
                    onPress={() => navigation.goBack()}
                />
                <Box flex={1} alignItems="center" style={{ marginRight: MIN_TOUCH_SIZE }}>
                    <Text
                        role="heading"
                        variant="label"
                        numberOfLines={1}
                        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                    >
                        {url.split('/')[2]}
                    </Text>
                    <Text
                        variant="small"
                        numberOfLines={1}
                        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                    >
                        {t('browserNotice')}
                    </Text>
                </Box>
            </Box>
            <Box flex={1} borderTopWidth={1} borderBottomWidth={1} borderColor="border">
                <Box
                    collapsable={false}
                    flex={1}
                    aria-hidden={browser.error !== null}
                    style={sideInsets}
                >
                    <BrowserView key={browser.viewKey} ref={viewRef} {...browser.viewProps} />
                </Box>
                {browser.progress < 1 && (
                    <ProgressBar
                        accessibilityLabel={t('pageProgress')}
                        percent={Math.max(10, browser.progress * 100)}
                        position="absolute"
                        top={0}
                        left={0}
                        right={0}
                        height={3}
                        borderRadius="none"
                    />
                )}
                {browser.error && (
                    <BrowserError status={browser.error.status} onRetry={browser.retry} />
                )}
            </Box>
            <Box
                {...(isShortWindow && INLINE_TOOLBAR_PROPS)}
                style={{ paddingHorizontal, paddingBottom: insets.bottom }}
            >
                {browser.workPage && (
                    <Box
                        flex={isShortWindow ? 1 : undefined}
                        paddingTop={isShortWindow ? 's' : 'ms'}
                    >
                        <WorkActions page={browser.workPage} />
                    </Box>
                )}
                <Box
                    flexDirection="row"
                    width={isShortWindow ? 4 * MIN_TOUCH_SIZE : '100%'}
                    justifyContent="space-between"
                    paddingVertical="xs"
                >
                    <IconButton
                        icon={ChevronLeft}
                        iconSize={26}
                        accessibilityLabel={t('previousPage')}
                        disabled={!canGoBack}
                        onPress={() => runCommand('goBack')}
                    />
                    <IconButton
                        icon={ChevronRight}
                        iconSize={26}
                        accessibilityLabel={t('nextPage')}
                        disabled={!canGoForward}
                        onPress={() => runCommand('goForward')}
                    />
                    <IconButton
                        icon={RotateCw}
                        iconSize={20}
                        accessibilityLabel={t('reload')}
                        onPress={() => runCommand('reload')}
                    />
                    <IconButton
                        icon={Share}
                        iconSize={20}
                        accessibilityLabel={t('share')}
                        onPress={() => void shareText(url).catch(showErrorToast)}
                    />
                </Box>
            </Box>
        </Box>
    );
}
