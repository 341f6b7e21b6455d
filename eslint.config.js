const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

const DEV_IMPORTS = {
    regex: '^(@dev/|(\\.\\./)*(\\./)?dev/|node:)',
    message: 'Shipped code must not import dev/ or Node modules.',
};
const PAGE_IMPORTS = {
    regex: '^@webview/(?!protocol/)',
    message: 'The app may import only webview/protocol from the web view pages.',
};
const ICON_BARREL_IMPORTS = {
    regex: '^lucide-react-native$',
    allowTypeImports: true,
    message: 'Import each icon from lucide-react-native/icons/<name>.',
};
const DEVICE_IMPORTS = {
    regex:
        '^(@/platform/device/|@react-native-async-storage/|@expo/ui|expo$|' +
        'expo-(?!(blur|font|image|linear-gradient|localization|status-bar)$)|' +
        'react-native-(webview|pdf|blob-util|zip-archive|tcp-socket|android-widget))',
    message: 'Only src/platform/device may import a device library.',
};
const NON_DOMAIN_IMPORTS = {
    regex: '^(react|expo|@/(?!domain/)|@webview/)',
    message: 'src/domain imports no React and no I/O.',
};
const UI_IMPORTS = {
    regex: '^(react|@/(features|components|navigation)/)',
    message: 'src/database imports no React and no feature.',
};
const APP_IMPORTS = {
    regex: '^(react|expo|@/(?!domain/|utils/))',
    message: 'Web view pages may import only src/domain and src/utils from the app.',
};
const PHONE_IMPORTS = [DEV_IMPORTS, PAGE_IMPORTS, ICON_BARREL_IMPORTS];

function restrictImports(files, patterns, ignores = []) {
    return {
        files,
        ignores: [...TEST_FILES, ...ignores],
        rules: { 'no-restricted-imports': ['error', { patterns }] },
    };
}

module.exports = defineConfig([
    globalIgnores([
        '**/dist/',
        '**/.expo/',
        '**/generated/',
        'dev/public/',
        'ios/',
        'android/',
        'test-results/',
    ]),
    expoConfig,
    prettierConfig,
    {
        // TypeScript checks what these rules check, without parsing each dependency again.
        rules: {
            'import/namespace': 'off',
            'import/default': 'off',
            'import/no-unresolved': 'off',
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
        },
    },
    {
        files: ['**/*.ts', '**/*.tsx'],
        rules: {
            '@typescript-eslint/no-explicit-any': 'error',
            '@typescript-eslint/no-unused-vars': [
                'error',
                { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
            ],
        },
    },
    { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
    restrictImports(['src/**'], [...PHONE_IMPORTS, DEVICE_IMPORTS]),
    restrictImports(['src/platform/device/**', 'index.ts'], PHONE_IMPORTS),
    restrictImports(['src/domain/**'], [DEV_IMPORTS, NON_DOMAIN_IMPORTS]),
    restrictImports(['src/database/**'], [...PHONE_IMPORTS, DEVICE_IMPORTS, UI_IMPORTS]),
    restrictImports(['webview/**'], [DEV_IMPORTS, APP_IMPORTS], ['webview/build/**']),
    {
        // The preview's browser has these, and Hermes does not.
        files: ['src/**', 'webview/protocol/**'],
        ignores: TEST_FILES,
        rules: {
            'no-restricted-globals': ['error', 'WebAssembly', 'DOMParser', 'document', 'window'],
            'no-restricted-properties': [
                'error',
                { object: 'Intl', property: 'Segmenter' },
                { object: 'Object', property: 'groupBy' },
                { object: 'Array', property: 'fromAsync' },
                { property: 'toSorted' },
            ],
        },
    },
]);
