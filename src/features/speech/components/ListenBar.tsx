import AudioLines from 'lucide-react-native/icons/audio-lines';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Timer from 'lucide-react-native/icons/timer';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, useWindowDimensions } from 'react-native';
import { Box } from '@/components/Box';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Book } from '@/domain/book';
import { usePreference } from '@/hooks/usePreference';
import { useRuntime } from '@/runtime/RuntimeContext';
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, useAppTheme } from '@/theme/theme';
import { useSpeechState } from '../hooks/useSpeechState';
import { SPEECH_SPEED } from '../speechSettings';
import type { SpeechState } from '../speechState';
import { SleepTimerSheet } from './SleepTimerSheet';
import { formatSpeed, SpeedSheet } from './SpeedSheet';
import { VoiceSheet } from './VoiceSheet';

const PILL_HEIGHT = 58;
const MAX_PILL_WIDTH = 400;
/** Below this screen width the seven full-size touch targets take the whole pill. */
const MIN_SPACIOUS_WIDTH = 375;

interface ListenBarProps {
    readonly book: Book;
    readonly bottomOffset: number;
}

export function ListenBar({ book, bottomOffset }: ListenBarProps) {
    const state = useSpeechState(book.id);
    return state && <ListenPill state={state} bottomOffset={bottomOffset} />;
}

function PlayButton({ status, size }: Pick<SpeechState, 'status'> & { readonly size: number }) {
    const { t } = useTranslation('speech');
    const { speechPlayer } = useRuntime();
    const { colors } = useAppTheme();
    const isPaused = status === 'paused';
    return (
        <Touchable
            accessibilityLabel={t(isPaused ? 'play' : 'pause')}
            aria-busy={status === 'waiting'}
            onPress={() => (isPaused ? speechPlayer.play() : speechPlayer.pause())}
            width={size}
            height={size}
            borderRadius="full"
            backgroundColor="primary"
            alignItems="center"
            justifyContent="center"
        >
            {status === 'waiting' ? (
                <ActivityIndicator color={colors.onPrimary} />
            ) : (
                <Icon icon={isPaused ? Play : Pause} size={20} color="onPrimary" isFilled />
            )}
        </Touchable>
    );
}

interface ListenPillProps {
    readonly state: SpeechState;
    readonly bottomOffset: number;
}

function ListenPill({ state, bottomOffset }: ListenPillProps) {
    const { t } = useTranslation('speech');
    const { speechPlayer } = useRuntime();
    const { isDark } = useAppTheme();
    const [speed] = usePreference(SPEECH_SPEED);
    const [sheet, setSheet] = useState<'speed' | 'voice' | 'sleepTimer' | null>(null);
    const isSpacious = useWindowDimensions().width >= MIN_SPACIOUS_WIDTH;
    const closeSheet = (): void => setSheet(null);
    return (
        <Box
            pointerEvents="box-none"
            position="absolute"
            left={0}
            right={0}
            bottom={bottomOffset}
            alignItems="center"
            paddingHorizontal={isSpacious ? 'm' : 'xxs'}
        >
            <Box
                role="toolbar"
                aria-label={t('controls')}
                flexDirection="row"
                alignItems="center"
                justifyContent="space-between"
                width="100%"
                maxWidth={MAX_PILL_WIDTH}
                height={PILL_HEIGHT}
                paddingLeft={isSpacious ? 's' : 'xs'}
                paddingRight={isSpacious ? 'xs' : 'none'}
                borderRadius="full"
                borderWidth={1}
                borderColor="border"
                backgroundColor={isDark ? 'inset' : 'surface'}
                style={{ boxShadow: FLOATING_SHADOW }}
            >
                <Touchable
                    accessibilityLabel={t('speed.button', { speed: formatSpeed(speed) })}
                    onPress={() => setSheet('speed')}
                    width={isSpacious ? 54 : MIN_TOUCH_SIZE}
                    height={MIN_TOUCH_SIZE}
                    justifyContent="center"
                >
                    <Box
                        height={36}
                        justifyContent="center"
                        borderRadius="full"
                        backgroundColor={isDark ? 'raised' : 'inset'}
                    >
                        <Text variant="label" textAlign="center" maxFontSizeMultiplier={1.2}>
                            {formatSpeed(speed)}
                        </Text>
                    </Box>
                </Touchable>
                <IconButton
                    icon={AudioLines}
                    iconSize={20}
                    accessibilityLabel={t('voice.title')}
                    onPress={() => setSheet('voice')}
                />
                <IconButton
                    icon={SkipBack}
                    iconSize={20}
                    accessibilityLabel={t('previousSentence')}
                    onPress={() => speechPlayer.skipSentence('previous')}
                />
                <PlayButton status={state.status} size={isSpacious ? 48 : MIN_TOUCH_SIZE} />
                <IconButton
                    icon={SkipForward}
                    iconSize={20}
                    accessibilityLabel={t('nextSentence')}
                    onPress={() => speechPlayer.skipSentence('next')}
                />
                <IconButton
                    icon={Timer}
                    iconSize={20}
                    color={state.sleepTimer ? 'onPrimary' : 'text'}
                    backgroundColor={state.sleepTimer ? 'accent' : 'transparent'}
                    accessibilityLabel={t(state.sleepTimer ? 'sleepTimer.on' : 'sleepTimer.title')}
                    onPress={() => setSheet('sleepTimer')}
                />
                <IconButton
                    icon={X}
                    iconSize={20}
                    accessibilityLabel={t('stop')}
                    onPress={() => speechPlayer.stop(state.bookId)}
                />
            </Box>
            <SpeedSheet isOpen={sheet === 'speed'} onClose={closeSheet} />
            <VoiceSheet
                isOpen={sheet === 'voice'}
                voices={state.voices}
                selectedVoice={state.voice}
                onSelect={speechPlayer.setVoice}
                onClose={closeSheet}
            />
            <SleepTimerSheet
                isOpen={sheet === 'sleepTimer'}
                timer={state.sleepTimer}
                onSelect={speechPlayer.setSleepTimer}
                onClose={closeSheet}
            />
        </Box>
    );
}
