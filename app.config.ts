import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APPLICATION_ID = 'app.inkleaf.reader';
const PAPER_COLOR = '#F5F0E6';

const config: ExpoConfig = {
    name: 'Inkleaf',
    slug: 'inkleaf',
    scheme: 'inkleaf',
    version,
    platforms: ['ios', 'android'],
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true },
    android: {
        package: APPLICATION_ID,
        adaptiveIcon: {
            foregroundImage: './assets/adaptive-icon.png',
            monochromeImage: './assets/adaptive-icon.png',
            backgroundColor: PAPER_COLOR,
        },
    },
    plugins: [
        // The reader paints highlights with the CSS Custom Highlight API, which needs iOS 17.2.
        ['expo-build-properties', { ios: { deploymentTarget: '17.2' } }],
        [
            'expo-splash-screen',
            {
                image: './assets/splash-light.png',
                imageWidth: 180,
                backgroundColor: PAPER_COLOR,
                dark: { image: './assets/splash-dark.png', backgroundColor: '#0C0A09' },
            },
        ],
    ],
};

export default config;
