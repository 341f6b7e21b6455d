import {
    createAudioPlayer,
    setAudioModeAsync,
    setIsAudioActiveAsync,
    type AudioMetadata,
    type AudioPlayer,
} from 'expo-audio';
import { Platform } from 'react-native';
import { createEmitter } from '@/utils/emitter';
import silentTrack from '../../../assets/silence.wav';
import type { MediaCommand, MediaSession, NowPlaying } from '../speech';
import type { FileStore } from '../storage';

/** A change of state is reported at once. This spaces only the reports of elapsed time. */
const STATUS_INTERVAL_MS = 5000;
const CLOSED_NOW_PLAYING: NowPlaying = { title: 'Inkleaf', subtitle: '', coverPath: null };

/**
 * expo-speech has no audio session, background service or lock-screen controls. expo-audio has them
 * for its own players, so one loops a silent track for as long as speech plays.
 */
export function createDeviceMediaSession(files: FileStore): MediaSession {
    const commands = createEmitter<MediaCommand>();
    let player: AudioPlayer | undefined;
    let isOpen = false;
    let hasLockScreenControls = false;
    let lastStatus = 'paused';

    /** iOS keeps the previous artist if the new one is undefined, so it is always a string. */
    function toMetadata({ title, subtitle, coverPath }: NowPlaying): AudioMetadata {
        const artworkUrl = coverPath === null ? undefined : files.getUri(coverPath);
        return { title, artist: subtitle, artworkUrl };
    }

    function handleStatusUpdate(audioPlayer: AudioPlayer): void {
        // The event's own status can predate a later `play` or `pause`. Only a change counts, since
        // a track that is still loading reports "paused".
        const status = audioPlayer.currentStatus.timeControlStatus;
        if (status === lastStatus || (status !== 'playing' && status !== 'paused')) return;
        lastStatus = status;
        if (status === 'paused') return commands.emit('pause');
        // The controls outlive the session on iOS, and silence must never play alone.
        if (!isOpen) return audioPlayer.pause();
        // The listener calls `play`, which takes the audio focus that Android's lock screen does not.
        commands.emit('play');
    }

    function createPlayer(): AudioPlayer {
        const audioPlayer = createAudioPlayer(silentTrack, {
            updateInterval: STATUS_INTERVAL_MS,
            // Otherwise each pause gives up the iOS audio session, which a resume needs.
            keepAudioSessionActive: true,
        });
        audioPlayer.loop = true;
        audioPlayer.addListener('playbackStatusUpdate', () => handleStatusUpdate(audioPlayer));
        return audioPlayer;
    }

    function setNowPlaying(nowPlaying: NowPlaying): void {
        player?.updateLockScreenMetadata(toMetadata(nowPlaying));
    }

    return {
        async open(nowPlaying) {
            await setAudioModeAsync({
                playsInSilentMode: true,
                shouldPlayInBackground: true,
                interruptionMode: 'doNotMix',
            });
            player ??= createPlayer();
            isOpen = true;
            if (hasLockScreenControls) return setNowPlaying(nowPlaying);
            // As a live stream it has no scrubber.
            player.setActiveForLockScreen(true, toMetadata(nowPlaying), { isLiveStream: true });
            hasLockScreenControls = true;
        },
        setNowPlaying,
        play: () => player?.play(),
        pause: () => player?.pause(),
        close() {
            if (!isOpen) return;
            isOpen = false;
            player?.pause();
            if (Platform.OS === 'ios') {
                // The controls stay: each activation adds command handlers that are never removed,
                // so a second one would make the headset button toggle twice.
                setNowPlaying(CLOSED_NOW_PLAYING);
                setIsAudioActiveAsync(false).catch(console.warn);
            } else {
                player?.setActiveForLockScreen(false);
                hasLockScreenControls = false;
            }
        },
        subscribe: commands.subscribe,
    };
}
