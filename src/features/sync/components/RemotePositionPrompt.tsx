import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { FloatingCard } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { compareLocators, type Locator } from '@/domain/locator';
import { formatPercent } from '@/i18n/format';
import { COMPACT_FONT_SCALE } from '@/theme/theme';
import { useRemotePositionOffer } from '../hooks/useRemotePositionOffer';

interface RemotePositionPromptProps {
    readonly bookId: string;
    /** Where the reader is now. */
    readonly locator: Locator;
    onJump(locator: Locator): void;
}

/** Offers the jump when another device has read on. The page never moves by itself. */
export function RemotePositionPrompt({ bookId, locator, onJump }: RemotePositionPromptProps) {
    const { t } = useTranslation('sync');
    const insets = useSafeAreaInsets();
    const [offer, dismissOffer] = useRemotePositionOffer(bookId);
    if (!offer || compareLocators(offer.locator, locator) <= 0) return null;

    const percent = formatPercent(offer.progressPct);
    return (
        <Box
            position="absolute"
            top={Math.max(insets.top, 4)}
            left={insets.left + 12}
            right={insets.right + 12}
            alignItems="center"
            pointerEvents="box-none"
        >
            <FloatingCard
                role="alert"
                flexDirection="row"
                alignItems="center"
                gap="xs"
                width="100%"
                maxWidth={480}
                paddingLeft="m"
                paddingRight="xs"
                paddingVertical="xs"
            >
                <Box flex={1} gap="xxs">
                    <Text variant="label" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                        {t('remotePosition.title')}
                    </Text>
                    <Text
                        variant="small"
                        numberOfLines={1}
                        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                    >
                        {offer.chapterLabel
                            ? t('remotePosition.location', { chapter: offer.chapterLabel, percent })
                            : percent}
                    </Text>
                </Box>
                <Button
                    variant="text"
                    label={t('remotePosition.jump')}
                    onPress={() => {
                        dismissOffer();
                        onJump(offer.locator);
                    }}
                />
                <IconButton
                    icon={X}
                    iconSize={18}
                    color="secondary"
                    accessibilityLabel={t('remotePosition.dismiss')}
                    onPress={dismissOffer}
                />
            </FloatingCard>
        </Box>
    );
}
