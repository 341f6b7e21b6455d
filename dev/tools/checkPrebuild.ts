// Generates the native projects in a temporary copy, and asserts on what the stores and the
// systems will read from them. It needs neither Xcode nor the Android SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { after, before, test } from 'node:test';
import plist from '@expo/plist';
import { AndroidConfig, IOSConfig } from 'expo/config-plugins';
import { FORMAT_EXTENSIONS } from '@/domain/formats';
import { resolveProjectPath } from '@webview/build/paths';
import { createTemporaryDirectory, removeDirectory } from '../node/temporaryDirectory';

const { getMainActivityOrThrow, getMainApplicationMetaDataValue, getMainApplicationOrThrow } =
    AndroidConfig.Manifest;

const COPIED_PATHS = [
    'app.config.ts',
    'package.json',
    'tsconfig.json',
    'assets',
    'modules',
    'plugins',
    'src',
    'targets',
];
const APP_GROUP_ENTITLEMENT = {
    'com.apple.security.application-groups': ['group.app.inkleaf.reader'],
};
const EXPECTED_PERMISSIONS = [
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'VIBRATE',
    'WAKE_LOCK',
];

const root = createTemporaryDirectory();

function runCommand(name: string, commandArguments: string[], cwd: string): string {
    return execFileSync(resolveProjectPath(`node_modules/.bin/${name}`), commandArguments, {
        cwd,
        encoding: 'utf8',
        env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    });
}

function readText(filePath: string): string {
    return readFileSync(path.join(root, filePath), 'utf8');
}

function readPlist(filePath: string): Record<string, unknown> {
    return { ...(plist.parse(readText(filePath)) as object) };
}

function readManifest(sourceDirectory = path.join(root, 'android/app')) {
    const filePath = path.join(sourceDirectory, 'src/main/AndroidManifest.xml');
    return AndroidConfig.Manifest.readAndroidManifestAsync(filePath);
}

function runAutolinking<Result>(command: string, platform: string): Result {
    const commandArguments = [command, '--platform', platform, '--json'];
    return JSON.parse(
        runCommand('expo-modules-autolinking', commandArguments, resolveProjectPath('.')),
    ) as Result;
}

/** Returns the Gradle project of each library that is linked on Android. */
function listAndroidLibraryDirectories(): string[] {
    const { modules } = runAutolinking<{ modules: { projects: { sourceDir: string }[] }[] }>(
        'resolve',
        'android',
    );
    const { dependencies } = runAutolinking<{
        dependencies: Record<string, { platforms: { android?: { sourceDir: string } } }>;
    }>('react-native-config', 'android');
    return [
        ...modules.flatMap(({ projects }) => projects),
        ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android ?? []),
    ].map(({ sourceDir }) => sourceDir);
}

async function listIntentData(action: string, attribute: 'mimeType' | 'scheme') {
    const filters = getMainActivityOrThrow(await readManifest())['intent-filter'] ?? [];
    return filters
        .filter(
            (filter) => filter.action?.[0]?.$['android:name'] === `android.intent.action.${action}`,
        )
        .flatMap(({ data = [] }) => data.flatMap(({ $ }) => $[`android:${attribute}`] ?? []));
}

before(() => {
    for (const name of COPIED_PATHS.filter((candidate) =>
        existsSync(resolveProjectPath(candidate)),
    )) {
        cpSync(resolveProjectPath(name), path.join(root, name), { recursive: true });
    }
    symlinkSync(resolveProjectPath('node_modules'), path.join(root, 'node_modules'));
    runCommand('expo', ['prebuild', '--no-install'], root);
});

after(() => removeDirectory(root));

test('iOS builds the app, the widget and the share extension', () => {
    const targets = IOSConfig.Target.getNativeTargets(IOSConfig.XcodeUtils.getPbxproj(root));

    assert.deepEqual(targets.map(([, { name }]) => name.replaceAll('"', '')).sort(), [
        'ExpoWidgetsTarget',
        'Inkleaf',
        'InkleafShare',
    ]);
});

test('iOS targets all require the version that the reader needs', () => {
    const settings = readText('ios/Inkleaf.xcodeproj/project.pbxproj').match(
        /(?<=IPHONEOS_DEPLOYMENT_TARGET = "?)17\.2/g,
    );

    assert.ok(settings && settings.length >= 6, 'expected 3 targets with 2 configurations each');
    assert.match(readText('ios/Podfile.properties.json'), /"ios.deploymentTarget": "17.2"/);
});

test('the iOS app is entitled to its app group and CloudKit, and not to push', () => {
    assert.deepEqual(readPlist('ios/Inkleaf/Inkleaf.entitlements'), {
        ...APP_GROUP_ENTITLEMENT,
        'com.apple.developer.icloud-container-identifiers': ['iCloud.app.inkleaf.reader'],
        'com.apple.developer.icloud-services': ['CloudKit'],
    });
});

test('both iOS extensions are entitled to the app group only', () => {
    assert.deepEqual(
        readPlist('ios/ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements'),
        APP_GROUP_ENTITLEMENT,
    );
    assert.deepEqual(
        readPlist('ios/.targets/InkleafShare/generated.entitlements'),
        APP_GROUP_ENTITLEMENT,
    );
});

test('the share extension activates by a file count', () => {
    const infoPlist = readText('targets/share/Info.plist');

    assert.match(infoPlist, /NSExtensionActivationSupportsFileWithMaxCount/);
    assert.doesNotMatch(infoPlist, /TRUEPREDICATE/);
});

test('iOS runs in the background for audio only', () => {
    assert.deepEqual(readPlist('ios/Inkleaf/Info.plist').UIBackgroundModes, ['audio']);
});

test('iOS asks for the local network only', () => {
    const keys = Object.keys(readPlist('ios/Inkleaf/Info.plist'));

    assert.deepEqual(
        keys.filter((key) => key.endsWith('UsageDescription')),
        ['NSLocalNetworkUsageDescription'],
    );
});

test('iOS opens a copy of each supported format', () => {
    const infoPlist = readPlist('ios/Inkleaf/Info.plist');

    assert.equal(infoPlist.LSSupportsOpeningDocumentsInPlace, false);
    assert.equal(
        (infoPlist.CFBundleDocumentTypes as unknown[]).length,
        Object.keys(FORMAT_EXTENSIONS).length,
    );
    assert.match(JSON.stringify(infoPlist.UTImportedTypeDeclarations), /"azw3"/);
});

for (const action of ['SEND', 'SEND_MULTIPLE', 'VIEW']) {
    test(`Android takes books by ${action}`, async () => {
        const mimeTypes = await listIntentData(action, 'mimeType');

        assert.ok(mimeTypes.includes('application/epub+zip'));
        assert.ok(mimeTypes.includes('application/octet-stream'));
        assert.ok(mimeTypes.includes('text/plain'));
    });
}

test('Android opens app links and content URIs, and no file URI', async () => {
    const schemes = new Set(await listIntentData('VIEW', 'scheme'));

    assert.deepEqual(schemes, new Set(['content', 'exp+inkleaf', 'inkleaf']));
});

test('Android declares the widget and the playback service', async () => {
    const { receiver = [], service = [] } = getMainApplicationOrThrow(await readManifest());
    const names = [...receiver, ...service].map(({ $ }) => $['android:name']);

    assert.ok(names.includes('.widget.ContinueReading'));
    assert.ok(names.includes('expo.modules.audio.service.AudioControlsService'));
});

test('the Android web view makes no requests of its own', async () => {
    const manifest = await readManifest();
    const getValue = (name: string) =>
        getMainApplicationMetaDataValue(manifest, `android.webkit.WebView.${name}`);

    assert.equal(getValue('MetricsOptOut'), 'true');
    assert.equal(getValue('EnableSafeBrowsing'), 'false');
});

test('Android backs up the library database to the cloud', () => {
    const manifest = readText('android/app/src/main/AndroidManifest.xml');

    for (const name of ['backup_rules', 'data_extraction_rules']) {
        assert.ok(manifest.includes(`"@xml/${name}"`));
        assert.match(
            readText(`android/app/src/main/res/xml/${name}.xml`),
            /<include domain="file" path="SQLite\/library\.db"/,
        );
    }
});

test('Android packages one C++ runtime', () => {
    assert.match(readText('android/gradle.properties'), /pickFirsts=.*libc\+\+_shared\.so/);
});

test('expo-widgets is linked on iOS, and not on Android', () => {
    const { modules } = runAutolinking<{ modules: { packageName: string }[] }>('resolve', 'apple');

    assert.ok(modules.some(({ packageName }) => packageName === 'expo-widgets'));
    assert.doesNotMatch(listAndroidLibraryDirectories().join('\n'), /expo-widgets|@expo\/ui/);
});

test('Android links the listener that collects share intents', () => {
    const { modules } = runAutolinking<{ modules: unknown[] }>('resolve', 'android');

    assert.match(JSON.stringify(modules), /app\.inkleaf\.incomingfiles\.IncomingFilesPackage/);
});

test('Android requests exactly the expected permissions, counting its libraries', async () => {
    const libraryDirectories = listAndroidLibraryDirectories().filter((directory) =>
        existsSync(path.join(directory, 'src/main/AndroidManifest.xml')),
    );
    const manifests = await Promise.all([
        readManifest(),
        ...libraryDirectories.map((directory) => readManifest(directory)),
    ]);
    const elements = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
    const permissions = new Set(elements.map(({ $ }) => $['android:name']));
    for (const { $ } of elements) {
        if ($['tools:node'] === 'remove') permissions.delete($['android:name']);
    }

    assert.deepEqual(
        [...permissions].sort(),
        EXPECTED_PERMISSIONS.map((name) => `android.permission.${name}`),
    );
});
