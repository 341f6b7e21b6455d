import { Image } from 'expo-image';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';
import { IconButton } from '@/components/IconButton';
import { Overlay } from '@/components/Overlay';
import { READER_COLORS } from '@/domain/readerColors';
import type { PageImage } from '../bookView';

const MAX_SCALE = 8;

interface ImageViewerProps {
    readonly isOpen: boolean;
    readonly image: PageImage;
    onClose(): void;
}

function ZoomableImage({
    image,
    onClose,
    progress,
}: ImageViewerProps & { readonly progress: SharedValue<number> }) {
    const { t } = useTranslation('reader');
    const insets = useSafeAreaInsets();
    const windowSize = useWindowDimensions();
    const animatedStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
    const size = fitContainer(image.width / image.height || 1, windowSize);
    return (
        <Animated.View
            style={[{ flex: 1, backgroundColor: READER_COLORS.black.page }, animatedStyle]}
        >
            <ResumableZoom maxScale={MAX_SCALE} onTap={() => onClose()}>
                {/* Line art with a transparent ground would vanish on black. */}
                <Image
                    source={{ uri: image.uri }}
                    contentFit="contain"
                    style={[size, { backgroundColor: READER_COLORS.light.page }]}
                />
            </ResumableZoom>
            <IconButton
                icon={X}
                accessibilityLabel={t('links.closeImage')}
                onPress={onClose}
                position="absolute"
                top={insets.top + 12}
                right={insets.right + 12}
                backgroundColor="inset"
            />
        </Animated.View>
    );
}

export function ImageViewer(props: ImageViewerProps) {
    const { t } = useTranslation('reader');
    return (
        <Overlay
            isOpen={props.isOpen}
            accessibilityLabel={t('links.image')}
            isDimmed={false}
            onClose={props.onClose}
        >
            {(progress) => <ZoomableImage {...props} progress={progress} />}
        </Overlay>
    );
}
