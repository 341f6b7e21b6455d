import { View } from 'react-native';
import type { Services } from '@/platform/services';
import type { StorageServices } from '@/platform/storage';
import { FakeSyncStore } from '../FakeSyncStore';
import { createFakeLifecycle } from './fakeLifecycle';
import { createFakeSpeech, createTestVoice } from './fakeSpeech';

const ARCHIVE_ORIGIN = 'https://archive.invalid';

const doNothing = (): void => undefined;
const resolveNothing = async (): Promise<void> => undefined;
const subscribeToNothing = () => doNothing;

/** A device on which nothing happens by itself. Its native views are empty, with a `testID`. */
export function createTestServices(storageServices: StorageServices): Services {
    return {
        ...storageServices,
        ...createFakeSpeech([createTestVoice('ava', 'en-US')]).services,
        LocalPageView: ({ pageName }) => <View testID={`${pageName}Page`} />,
        PdfPageView: () => <View testID="pdfView" />,
        BrowserView: () => <View testID="browserView" />,
        appVersion: '1.0.0',
        appLifecycle: createFakeLifecycle(),
        network: { isOnline: async () => true, subscribe: subscribeToNothing },
        brightness: {
            getLevel: async () => 70,
            setLevel: resolveNothing,
            restoreLevel: resolveNothing,
        },
        links: {
            getInitialUrl: async () => null,
            subscribe: subscribeToNothing,
            openExternalUrl: resolveNothing,
        },
        subscribeToBackButton: subscribeToNothing,
        keepScreenAwake: subscribeToNothing,
        playHaptic: doNothing,
        copyText: resolveNothing,
        shareText: resolveNothing,
        shareFile: resolveNothing,
        hideSplashScreen: doNothing,
        listZipEntries: async () => [],
        extractZipEntries: resolveNothing,
        archiveSite: { origin: ARCHIVE_ORIGIN, origins: [ARCHIVE_ORIGIN] },
        downloadFile: resolveNothing,
        pickFiles: async () => [],
        shareInbox: {
            collectItems: async () => ({ items: [], errors: [] }),
            subscribe: subscribeToNothing,
        },
        syncStore: new FakeSyncStore(),
        cloudAccount: {
            provider: 'icloud',
            isAvailable: async () => true,
            requestAccess: async () => true,
            getAccountId: async () => 'account',
        },
        findWifiAddress: async () => '192.168.1.20',
        listenTcp: async (_host, port) => ({ port, close: doNothing }),
        readUploadPage: async () => '',
        updateWidget: resolveNothing,
    };
}
