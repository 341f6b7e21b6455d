import { createTestCore } from '@dev/testing/testCore';
import { APP_THEME } from './appSettings';
import { openCore } from './core';

test('keeps a preference across a restart', async () => {
    const core = await createTestCore();
    await core.preferences.set(APP_THEME, 'dark');

    const { preferences } = await openCore(core.storageServices);

    expect(preferences.get(APP_THEME)).toBe('dark');
});

test('uses the default for a stored value that fails its schema', async () => {
    const { storageServices } = await createTestCore();
    await storageServices.keyValueStore.write(APP_THEME.key, '"purple"');

    const { preferences } = await openCore(storageServices);

    expect(preferences.get(APP_THEME)).toBe('system');
});
