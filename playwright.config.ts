import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './dev/node/chromium';

export default defineConfig({
    testDir: 'e2e',
    testMatch: '**/*.spec.ts',
    fullyParallel: true,
    forbidOnly: true,
    workers: 2,
    timeout: 90_000,
    expect: { timeout: 20_000 },
    reporter: 'list',
    use: { launchOptions: getChromiumLaunchOptions(), viewport: { width: 390, height: 844 } },
    projects: [
        // The converter and reader pages on their own, loaded from file:// as on the phone.
        { name: 'pages', testDir: 'e2e/pages' },
        { name: 'app', testDir: 'e2e/app' },
    ],
});
