import Headphones from 'lucide-react-native/icons/headphones';
import Highlighter from 'lucide-react-native/icons/highlighter';
import List from 'lucide-react-native/icons/list';
import Type from 'lucide-react-native/icons/type';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Box } from '@/components/Box';
import { LabelledIconButton } from '@/components/LabelledIconButton';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { MAX_CONTENT_WIDTH } from '@/theme/theme';
import { ReaderBar } from './ReaderBar';

const STACKED_LAYOUT = {
    height: 132,
    barProps: { maxWidth: MAX_CONTENT_WIDTH },
    scrubberProps: {},
    buttonRowProps: { flex: 1 },
} as const;
/** A short window has the buttons beside the scrubber. */
const INLINE_LAYOUT = {
    height: 76,
    barProps: { flexDirection: 'row' },
    scrubberProps: { flex: 1 },
    buttonRowProps: { width: 340 },
} as const;

export function useBottomBarLayout() {
    return useIsShortWindow() ? INLINE_LAYOUT : STACKED_LAYOUT;
}

interface BottomBarProps {
    readonly scrubber: ReactNode;
    readonly isListening: boolean;
    readonly canListen: boolean;
    onOpenContents(): void;
    onOpenMarks(): void;
    onOpenAppearance(): void;
    onListen(): void;
}

export function BottomBar(props: BottomBarProps) {
    const { t } = useTranslation('reader');
    const { height, barProps, scrubberProps, buttonRowProps } = useBottomBarLayout();
    return (
        <ReaderBar edge="bottom" height={height}>
            <Box flex={1} width="100%" alignSelf="center" paddingTop="ms" {...barProps}>
                <Box {...scrubberProps}>{props.scrubber}</Box>
                <Box
                    flexDirection="row"
                    paddingHorizontal="s"
                    paddingBottom="s"
                    {...buttonRowProps}
                >
                    <LabelledIconButton
                        icon={List}
                        label={t('contents.title')}
                        onPress={props.onOpenContents}
                    />
                    <LabelledIconButton
                        icon={Highlighter}
                        label={t('marks')}
                        onPress={props.onOpenMarks}
                    />
                    <LabelledIconButton
                        icon={Type}
                        label={t('appearance.title')}
                        onPress={props.onOpenAppearance}
                    />
                    <LabelledIconButton
                        icon={Headphones}
                        label={t('listen')}
                        color={props.isListening ? 'accent' : 'text'}
                        disabled={!props.canListen}
                        onPress={props.onListen}
                    />
                </Box>
            </Box>
        </ReaderBar>
    );
}
