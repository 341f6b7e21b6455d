import { File, Paths } from 'expo-file-system';
import { createElement } from 'react';
import {
    requestWidgetUpdate,
    type WidgetInfo,
    type WidgetRepresentation,
} from 'react-native-android-widget';
import { createWidgetSnapshot } from '@/features/widget/widgetSnapshot';
import { darkTheme, lightTheme, type Theme } from '@/theme/theme';
import type { WidgetSnapshot } from '../widget';
import { AndroidWidgetLayout } from './AndroidWidgetLayout';
import { STORE_DIRECTORY } from './fileStore';
import { WIDGET_NAME } from './widgetName';

/** The headless task reads this file, and never opens the databases. */
const SNAPSHOT_FILE = new File(Paths.document, 'widget.json');

async function readSnapshot(): Promise<WidgetSnapshot> {
    try {
        return JSON.parse(await SNAPSHOT_FILE.text()) as WidgetSnapshot;
    } catch {
        // The app has not run yet.
        return createWidgetSnapshot(null, false);
    }
}

async function readCover(coverPath: string | null): Promise<`data:image${string}` | null> {
    const file = coverPath === null ? null : new File(STORE_DIRECTORY, coverPath);
    return file?.exists ? `data:image/jpeg;base64,${await file.base64()}` : null;
}

export async function renderStoredWidget(size: WidgetInfo): Promise<WidgetRepresentation> {
    const snapshot = await readSnapshot();
    const coverUri = await readCover(snapshot.coverPath);
    const renderLayout = ({ colors }: Theme) =>
        createElement(AndroidWidgetLayout, { snapshot, coverUri, colors, size });
    return { light: renderLayout(lightTheme), dark: renderLayout(darkTheme) };
}

export async function updateAndroidWidget(snapshot: WidgetSnapshot): Promise<void> {
    if (!SNAPSHOT_FILE.exists) SNAPSHOT_FILE.create();
    SNAPSHOT_FILE.write(JSON.stringify(snapshot));
    await requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: renderStoredWidget });
}
