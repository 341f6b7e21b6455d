import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { LoadingState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { showErrorToast } from '@/components/toast';
import { AppError } from '@/domain/errors';
import { describeError } from '@/i18n/i18n';
import type { PageCache } from './pageCache';

interface PageImageProps {
    readonly cache: PageCache;
    readonly pageIndex: number;
    readonly isZoomed: boolean;
    onLoad(pageIndex: number, aspectRatio: number): void;
}

/** One page of a comic or DjVu file, or its loading or error state. It fills its parent. */
export function PageImage({ cache, pageIndex, isZoomed, onLoad }: PageImageProps) {
    const { t } = useTranslation(['pages', 'common']);
    const state = useStore(cache.store, (states) => states[pageIndex]);
    const pageNumber = pageIndex + 1;

    if (state?.status === 'ready') {
        return (
            <Image
                accessible
                accessibilityLabel={t('pageLabel', { pageNumber })}
                source={{ uri: state.uri }}
                style={StyleSheet.absoluteFill}
                contentFit="contain"
                cachePolicy="none"
                // A page is decoded at full size only while it is zoomed.
                allowDownscaling={!isZoomed}
                draggable={false}
                onLoad={({ source }) => onLoad(pageIndex, source.width / source.height)}
                onError={({ error }) =>
                    cache.markFailed(pageIndex, new AppError('fileDamaged', error))
                }
            />
        );
    }
    return (
        <Box
            flex={1}
            backgroundColor="inset"
            alignItems="center"
            justifyContent="center"
            gap="s"
            padding="m"
        >
            {state ? (
                <>
                    <Icon icon={ImageOff} size={40} color="secondary" strokeWidth={1.5} />
                    <Text role="heading" variant="title" textAlign="center" marginTop="s">
                        {t('pageFailed', { pageNumber })}
                    </Text>
                    <Text color="secondary" textAlign="center">
                        {describeError(state.error)}
                    </Text>
                    <Button
                        label={t('common:retry')}
                        onPress={() => cache.retryPage(pageIndex).catch(showErrorToast)}
                        minWidth={140}
                        marginTop="s"
                    />
                </>
            ) : (
                <LoadingState message={t('pageLabel', { pageNumber })} />
            )}
        </Box>
    );
}
