// A zone with daylight-saving time, so that day boundaries are tested the same on every machine.
process.env.TZ = 'America/New_York';

const moduleNameMapper = {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@webview/(.*)$': '<rootDir>/webview/$1',
    '^@dev/(.*)$': '<rootDir>/dev/$1',
};
const roots = ['<rootDir>/src', '<rootDir>/webview', '<rootDir>/dev'];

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
            moduleNameMapper,
            testMatch: ['**/*.test.tsx'],
        },
    ],
};
