import { defineConfig } from '@playwright/test';
import testConfig from '../../playwright.config';

export default defineConfig({
    ...testConfig,
    outputDir: '../../test-results',
    timeout: 10 * 60_000,
    projects: [{ name: 'screenshots', testDir: 'scenes', testMatch: '*.scene.ts' }],
});
