import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { shareAsync } from 'expo-sharing';
import * as SplashScreen from 'expo-splash-screen';
import { AppState, BackHandler, Linking, Share, type AppStateStatus } from 'react-native';
import { getTemporaryPath } from '@/domain/storagePaths';
import type { Unsubscribe } from '@/utils/emitter';
import { sanitizeFileName } from '@/utils/fileName';
import { version } from '../../../package.json';
import type { FileStore } from '../storage';
import type { AppLifecycleState, SystemServices } from '../system';
import { createDeviceBrightness } from './brightness';
import { DeviceLocalPageView } from './DeviceLocalPageView';

function toUnsubscribe(subscription: { remove(): void }): Unsubscribe {
    return () => subscription.remove();
}

function toLifecycleState(status: AppStateStatus): AppLifecycleState {
    return status === 'background' || status === 'inactive' ? status : 'active';
}

export function createDeviceSystemServices(files: FileStore): SystemServices {
    void SplashScreen.preventAutoHideAsync();

    return {
        LocalPageView: DeviceLocalPageView,
        appVersion: version,
        appLifecycle: {
            getState: () => toLifecycleState(AppState.currentState),
            subscribe: (listener) =>
                toUnsubscribe(
                    AppState.addEventListener('change', (status) =>
                        listener(toLifecycleState(status)),
                    ),
                ),
        },
        network: {
            isOnline: async () => (await getNetworkStateAsync()).isConnected === true,
            subscribe: (listener) =>
                toUnsubscribe(
                    addNetworkStateListener((state) => listener(state.isConnected === true)),
                ),
        },
        brightness: createDeviceBrightness(),
        links: {
            getInitialUrl: () => Linking.getInitialURL(),
            subscribe: (listener) =>
                toUnsubscribe(Linking.addEventListener('url', ({ url }) => listener(url))),
            openExternalUrl: (url) => Linking.openURL(url),
        },
        subscribeToBackButton: (listener) =>
            toUnsubscribe(
                BackHandler.addEventListener('hardwareBackPress', () => {
                    listener();
                    return true;
                }),
            ),
        keepScreenAwake() {
            const tag = randomUUID();
            void activateKeepAwakeAsync(tag);
            return () => void deactivateKeepAwake(tag);
        },
        playHaptic: () => void impactAsync(ImpactFeedbackStyle.Light),
        copyText: async (text) => void (await setStringAsync(text)),
        shareText: async (text) => void (await Share.share({ message: text })),
        async shareFile({ path, fileName, mimeType }) {
            // The receiver takes the name from the path. It can read after `shareAsync` resolves,
            // so the copy stays until the next launch.
            const copyPath = `${getTemporaryPath(randomUUID())}/${sanitizeFileName(fileName)}`;
            await files.copyFromUri(files.getUri(path), copyPath);
            await shareAsync(files.getUri(copyPath), { mimeType });
        },
        hideSplashScreen: SplashScreen.hide,
    };
}
