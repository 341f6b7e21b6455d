import { defineConfig } from '@playwright/test';
import testConfig from '../../playwright.config';

export default defineConfig({
    ...testConfig,
    outputDir: '../../test-results',
    timeout: 10 * 60_000,
    // Shortens transitions, and stops the animations that never end.
    use: { ...testConfig.use, reducedMotion: 'reduce' },
    projects: [{ name: 'screenshots', testDir: 'scenes', testMatch: '*.scene.ts' }],
});
