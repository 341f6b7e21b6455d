// Lets Expo's config loader import the TypeScript plugins.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import { WIDGET_NAME } from './src/platform/device/widgetName';

const APPLICATION_ID = 'app.inkleaf.reader';
const APP_GROUP_ID = `group.${APPLICATION_ID}`;
const PAPER_COLOR = '#F5F0E6';
/** The reader paints marks in wide tables with the CSS Custom Highlight API, which needs iOS 17.2. */
const IOS_DEPLOYMENT_TARGET = '17.2';
const WIDGET_LABEL = 'Continue reading';
const WIDGET_DESCRIPTION = 'Open your book where you left off.';

/** Requested by the project template or by a library, for features that the app does not use. */
const UNUSED_PERMISSIONS = [
    'CHANGE_NETWORK_STATE',
    'DOWNLOAD_WITHOUT_NOTIFICATION',
    'READ_EXTERNAL_STORAGE',
    'RECEIVE_BOOT_COMPLETED',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
    'WRITE_SETTINGS',
];

const config: ExpoConfig = {
    name: 'Inkleaf',
    slug: 'inkleaf',
    scheme: 'inkleaf',
    version,
    platforms: ['ios', 'android'],
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    ios: {
        bundleIdentifier: APPLICATION_ID,
        appleTeamId: process.env.APPLE_TEAM_ID,
        deploymentTarget: IOS_DEPLOYMENT_TARGET,
        supportsTablet: true,
        entitlements: {
            'com.apple.security.application-groups': [APP_GROUP_ID],
            'com.apple.developer.icloud-container-identifiers': [`iCloud.${APPLICATION_ID}`],
            'com.apple.developer.icloud-services': ['CloudKit'],
        },
        infoPlist: {
            NSLocalNetworkUsageDescription:
                'Inkleaf receives books from your computer while Wi-Fi transfer is open.',
        },
    },
    android: {
        package: APPLICATION_ID,
        adaptiveIcon: {
            foregroundImage: './assets/adaptive-icon.png',
            monochromeImage: './assets/adaptive-icon.png',
            backgroundColor: PAPER_COLOR,
        },
        blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
    },
    plugins: [
        './plugins/withBackupRules.ts',
        './plugins/withOpenWith.ts',
        './plugins/withPrivateWebView.ts',
        './plugins/withoutPushEntitlement.ts',
        [
            'expo-build-properties',
            // react-native-pdf ships the same C++ runtime as React Native.
            { android: { packagingOptions: { pickFirst: ['**/libc++_shared.so'] } } },
        ],
        [
            'expo-splash-screen',
            {
                image: './assets/splash-light.png',
                imageWidth: 180,
                backgroundColor: PAPER_COLOR,
                dark: { image: './assets/splash-dark.png', backgroundColor: '#0C0A09' },
            },
        ],
        [
            'expo-audio',
            {
                enableBackgroundPlayback: true,
                microphonePermission: false,
                recordAudioAndroid: false,
            },
        ],
        [
            'expo-widgets',
            {
                bundleIdentifier: `${APPLICATION_ID}.widget`,
                groupIdentifier: APP_GROUP_ID,
                widgets: [
                    {
                        name: WIDGET_NAME,
                        displayName: WIDGET_LABEL,
                        description: WIDGET_DESCRIPTION,
                        ios: { supportedFamilies: ['systemSmall', 'systemMedium'] },
                    },
                ],
            },
        ],
        [
            'react-native-android-widget',
            {
                widgets: [
                    {
                        name: WIDGET_NAME,
                        label: WIDGET_LABEL,
                        description: WIDGET_DESCRIPTION,
                        minWidth: '250dp',
                        minHeight: '100dp',
                        targetCellWidth: 4,
                        targetCellHeight: 2,
                        resizeMode: 'horizontal|vertical',
                    },
                ],
            },
        ],
        // Builds the share extension from targets/share.
        '@bacons/apple-targets',
    ],
};

export default config;
