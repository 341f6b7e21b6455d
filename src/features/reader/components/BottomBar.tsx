import Headphones from 'lucide-react-native/icons/headphones';
import Highlighter from 'lucide-react-native/icons/highlighter';
import List from 'lucide-react-native/icons/list';
import Type from 'lucide-react-native/icons/type';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Box } from '@/components/Box';
import { MAX_CONTENT_WIDTH } from '@/theme/theme';
import { LabelledIconButton } from './LabelledIconButton';
import { ReaderBar } from './ReaderBar';

export const BOTTOM_BAR_HEIGHT = 132;

interface BottomBarProps {
    readonly scrubber: ReactNode;
    readonly isListening: boolean;
    onOpenContents(): void;
    onOpenMarks(): void;
    onOpenAppearance(): void;
    onListen(): void;
}

export function BottomBar(props: BottomBarProps) {
    const { t } = useTranslation('reader');
    return (
        <ReaderBar edge="bottom" height={BOTTOM_BAR_HEIGHT}>
            <Box
                flex={1}
                width="100%"
                maxWidth={MAX_CONTENT_WIDTH}
                alignSelf="center"
                paddingTop="ms"
            >
                {props.scrubber}
                <Box flex={1} flexDirection="row" paddingHorizontal="s" paddingBottom="s">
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
                        onPress={props.onListen}
                    />
                </Box>
            </Box>
        </ReaderBar>
    );
}
