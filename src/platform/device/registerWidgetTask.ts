import { Platform } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';
import { renderStoredWidget } from './widgetAndroid';

/** Android draws a widget that is added or resized in a headless task, even with the app closed. */
export function registerWidgetTask(): void {
    if (Platform.OS !== 'android') return;
    registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) =>
        renderWidget(await renderStoredWidget(widgetInfo)),
    );
}
