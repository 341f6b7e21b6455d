import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './dev/node/chromium';

// Not the preview's default port, so that the tests can run beside `npm run dev`.
const port = Number((process.env.PREVIEW_PORT ??= '8181'));

export default defineConfig({
    testDir: 'e2e',
    testMatch: '**/*.spec.ts',
    fullyParallel: true,
    forbidOnly: true,
    workers: 2,
    timeout: 90_000,
    expect: { timeout: 20_000 },
    reporter: 'list',
    use: {
        baseURL: `http://127.0.0.1:${port}`,
        launchOptions: getChromiumLaunchOptions(),
        viewport: { width: 390, height: 844 },
        actionTimeout: 20_000,
    },
    projects: [
        // The converter and reader pages on their own, loaded from file:// as on the phone.
        { name: 'pages', testDir: 'e2e/pages' },
        { name: 'app', testDir: 'e2e/app' },
    ],
    webServer: { command: 'npx tsx dev/tools/servePreview.ts', cwd: __dirname, port },
});
