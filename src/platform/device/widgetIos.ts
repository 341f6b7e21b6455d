import { Directory, File, Paths } from 'expo-file-system';
import { createWidget, widgetsDirectory } from 'expo-widgets';
import type { FileStore } from '../storage';
import type { WidgetSnapshot } from '../widget';
import { IosWidgetLayout } from './IosWidgetLayout';
import { WIDGET_NAME } from './widgetName';

const widget = createWidget(WIDGET_NAME, IosWidgetLayout);

/** The widget reads only the app group. Returns the URI of the copy, or '' without a cover. */
async function replaceSharedCover(files: FileStore, coverPath: string | null): Promise<string> {
    const directory = new Directory(widgetsDirectory, 'covers');
    if (directory.exists) directory.delete();
    if (coverPath === null || (await files.getFileSize(coverPath)) === null) return '';
    directory.create();
    const copy = new File(directory, Paths.basename(coverPath));
    await new File(files.getUri(coverPath)).copy(copy);
    return copy.uri;
}

export async function updateIosWidget(files: FileStore, snapshot: WidgetSnapshot): Promise<void> {
    const { url, title, subtitle, progress, coverPath, plainCover } = snapshot;
    widget.updateSnapshot({
        url,
        title,
        subtitle,
        progressFraction: (progress?.percent ?? 0) / 100,
        progressText: progress?.text ?? '',
        coverUri: await replaceSharedCover(files, coverPath),
        coverColor: plainCover.color,
        coverInitial: plainCover.initial,
    });
}
