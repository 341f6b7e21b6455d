import { APP_SETTINGS, updateAppSettings } from '@/core/appSettings';
import { createInitialAppearance, type Appearance } from '@/domain/appearance';
import { usePreference } from '@/hooks/usePreference';
import { useRuntime } from '@/runtime/RuntimeContext';
import { useAppTheme } from '@/theme/theme';

interface DefaultAppearance {
    readonly defaultAppearance: Appearance;
    /** False until the user chooses a default. */
    readonly isCustom: boolean;
    /** Null returns to the initial appearance. */
    saveDefaultAppearance(appearance: Appearance | null): Promise<void>;
}

/** Call it under the app's theme, which the initial appearance matches. */
export function useDefaultAppearance(): DefaultAppearance {
    const { core } = useRuntime();
    const { isDark } = useAppTheme();
    const [{ defaultBookSettings }] = usePreference(APP_SETTINGS);
    const initialAppearance = createInitialAppearance(isDark ? 'dark' : 'light');
    // One manga or one PDF says nothing about how the next should open.
    const { pageDirection, pdfView } = initialAppearance;
    return {
        defaultAppearance: defaultBookSettings ?? initialAppearance,
        isCustom: defaultBookSettings !== null,
        saveDefaultAppearance: (appearance) =>
            updateAppSettings(core, {
                defaultBookSettings: appearance && { ...appearance, pageDirection, pdfView },
            }),
    };
}
