// A zone with daylight-saving time, so that day boundaries are tested the same on every machine.
process.env.TZ = 'America/New_York';

const moduleNameMapper = {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@webview/(.*)$': '<rootDir>/webview/$1',
    '^@dev/(.*)$': '<rootDir>/dev/$1',
};
const roots = ['<rootDir>/src', '<rootDir>/webview', '<rootDir>/dev'];
const UNTRANSPILED_PACKAGE_PREFIXES = [
    '@expo',
    '@gorhom/bottom-sheet',
    '@react-native',
    '@react-navigation',
    '@shopify/flash-list',
    'approx-string-match',
    'expo',
    'lucide-react-native',
    'open-dyslexic',
    'react-native',
    'standard-navigation',
];

module.exports = {
    testTimeout: 30_000,
    projects: [
        {
            displayName: 'logic',
            roots,
            moduleNameMapper,
            testMatch: ['**/*.test.ts'],
            testEnvironment: 'node',
            transformIgnorePatterns: ['/node_modules/(?!(approx-string-match|foliate-js|expo)/)'],
        },
        {
            displayName: 'components',
            preset: 'jest-expo/ios',
            roots,
            moduleNameMapper: {
                ...moduleNameMapper,
                // The entry points that Metro takes. The CommonJS builds have no usable worklets.
                '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts',
                '^react-native-gesture-handler/ReanimatedSwipeable$':
                    'react-native-gesture-handler/src/components/ReanimatedSwipeable',
            },
            testMatch: ['**/*.test.tsx'],
            resolver: 'react-native-worklets/jest/resolver',
            setupFiles: ['<rootDir>/dev/testing/setUpNativeViews.ts'],
            transform: { '\\.mjs$': 'babel-jest' },
            transformIgnorePatterns: [
                `/node_modules/(?!${UNTRANSPILED_PACKAGE_PREFIXES.join('|')})`,
                '/node_modules/@react-native/babel-preset/',
            ],
        },
    ],
};
