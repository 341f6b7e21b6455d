import { z } from 'zod';
import { appearanceSchema } from '@/domain/appearance';
import type { Core } from './core';
import { definePreference } from './preferences';

export const appSettingsSchema = z.object({
    discoveryEnabled: z.boolean(),
    statsEnabled: z.boolean(),
    /** Null until the user chooses a default appearance. */
    defaultBookSettings: appearanceSchema.nullable(),
    /** 0 until the first edit. */
    modifiedAt: z.number(),
});

export type AppSettings = z.infer<typeof appSettingsSchema>;

/** The settings that sync. */
export const APP_SETTINGS = definePreference('appSettings', appSettingsSchema, {
    discoveryEnabled: false,
    statsEnabled: true,
    defaultBookSettings: null,
    modifiedAt: 0,
});

export const SYNC_ENABLED = definePreference('syncEnabled', z.boolean(), false);

export const APP_THEME = definePreference(
    'appTheme',
    z.enum(['system', 'light', 'dark']),
    'system',
);

/** Hides book titles and covers from the widget and the lock screen. */
export const TITLES_HIDDEN = definePreference('titlesHidden', z.boolean(), false);

export function updateAppSettings(
    { preferences, clock }: Core,
    changes: Partial<Omit<AppSettings, 'modifiedAt'>>,
): Promise<void> {
    return preferences.set(APP_SETTINGS, {
        ...preferences.get(APP_SETTINGS),
        ...changes,
        modifiedAt: clock.now(),
    });
}
