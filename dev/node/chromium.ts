import { existsSync } from 'node:fs';
import path from 'node:path';
import type { LaunchOptions } from '@playwright/test';

// In order of preference. The headless shell opens a page in a third of the time.
const EXECUTABLE_NAMES = [
    'chromium-headless-shell',
    'chromium',
    'chromium-browser',
    'google-chrome',
    'chrome.exe',
];
const MACOS_EXECUTABLES = [
    '/Applications/Chromium.app/Contents/MacOS/Chromium',
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

function findChromium(): string {
    const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
    const candidates = EXECUTABLE_NAMES.flatMap((name) =>
        directories.map((directory) => path.join(directory, name)),
    );
    const executablePath =
        process.env.CHROMIUM_PATH ?? [...candidates, ...MACOS_EXECUTABLES].find(existsSync);
    if (!executablePath)
        throw new Error('Chromium is not on PATH: install it or set CHROMIUM_PATH');
    return executablePath;
}

/** Launches the system's Chromium, so that no browser is downloaded. */
export function getChromiumLaunchOptions(extraArguments: readonly string[] = []): LaunchOptions {
    return { executablePath: findChromium(), args: ['--disable-quic', ...extraArguments] };
}
