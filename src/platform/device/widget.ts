import { Platform } from 'react-native';
import type { FileStore } from '../storage';
import type { WidgetServices } from '../widget';
import { updateAndroidWidget } from './widgetAndroid';

export function createDeviceWidgetServices(files: FileStore): WidgetServices {
    return {
        async updateWidget(snapshot) {
            if (Platform.OS === 'android') return updateAndroidWidget(snapshot);
            // Loaded here because expo-widgets and @expo/ui are not linked on Android.
            const { updateIosWidget } = await import('./widgetIos');
            return updateIosWidget(files, snapshot);
        },
    };
}
