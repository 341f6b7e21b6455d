import * as ExpoBrightness from 'expo-brightness';
import { Platform } from 'react-native';
import { createSerialQueue } from '@/utils/serialQueue';
import type { Brightness } from '../system';

/** Android overrides only the window's brightness. iOS sets the system's, so it is saved first. */
export function createDeviceBrightness(): Brightness {
    const enqueue = createSerialQueue();
    let originalBrightness: number | null = null;

    return {
        getLevel: async () => Math.round((await ExpoBrightness.getBrightnessAsync()) * 100),
        setLevel: (level) =>
            enqueue(async () => {
                originalBrightness ??= await ExpoBrightness.getBrightnessAsync();
                await ExpoBrightness.setBrightnessAsync(level / 100);
            }),
        restoreLevel: () =>
            enqueue(async () => {
                if (originalBrightness === null) return;
                if (Platform.OS === 'android') await ExpoBrightness.restoreSystemBrightnessAsync();
                else await ExpoBrightness.setBrightnessAsync(originalBrightness);
                originalBrightness = null;
            }),
    };
}
