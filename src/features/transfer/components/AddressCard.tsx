import Copy from 'lucide-react-native/icons/copy';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import QRCode from 'react-native-qrcode-svg';
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    withRepeat,
    withTiming,
} from 'react-native-reanimated';
import { Box } from '@/components/Box';
import { Card, Divider } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { showErrorToast, showToast } from '@/components/toast';
import { Touchable } from '@/components/Touchable';
import { useRuntime } from '@/runtime/RuntimeContext';
import { lightTheme } from '@/theme/theme';

function PulsingDot() {
    const opacity = useSharedValue(1);
    const style = useAnimatedStyle(() => ({ opacity: opacity.get() }));
    useEffect(
        () => opacity.set(withRepeat(withTiming(0.3, { duration: 900 }), -1, true)),
        [opacity],
    );
    return (
        <Animated.View style={style}>
            <Box width={8} height={8} borderRadius="full" backgroundColor="success" />
        </Animated.View>
    );
}

export function AddressCard({ url, pin }: { readonly url: string; readonly pin: string }) {
    const { t } = useTranslation('transfer');
    const { services } = useRuntime();
    const copyAddress = (): void =>
        void services.copyText(url).then(() => showToast(t('copied')), showErrorToast);
    return (
        <Card paddingHorizontal="m">
            <Touchable
                accessibilityLabel={t('copyAddress', { url })}
                onPress={copyAddress}
                paddingVertical="m"
                gap="xs"
            >
                <Box flexDirection="row" alignItems="center" gap="s">
                    <PulsingDot />
                    <Text variant="overline" style={{ flex: 1 }}>
                        {t('address')}
                    </Text>
                    <Icon icon={Copy} size={18} color="secondary" />
                </Box>
                <Text variant="title" fontWeight="700" maxFontSizeMultiplier={1.2}>
                    {url}
                </Text>
            </Touchable>
            <Divider />
            <Box
                flexDirection="row"
                flexWrap="wrap"
                alignItems="center"
                justifyContent="space-between"
                gap="ms"
                paddingVertical="m"
            >
                <Box
                    accessible
                    role="group"
                    aria-label={t('pinLabel', { digits: [...pin].join(' ') })}
                    gap="xs"
                >
                    <Text variant="overline">{t('pin')}</Text>
                    <Text variant="header" color="accent" letterSpacing={2}>
                        {`${pin.slice(0, 3)} ${pin.slice(3)}`}
                    </Text>
                </Box>
                {/* A scanner needs dark on light, whatever the theme. */}
                <Box role="img" aria-label={t('qrCode')} borderRadius="m" overflow="hidden">
                    <QRCode
                        value={`${url}/#${pin}`}
                        size={104}
                        quietZone={8}
                        color={lightTheme.colors.text}
                        backgroundColor={lightTheme.colors.surface}
                    />
                </Box>
            </Box>
        </Card>
    );
}
