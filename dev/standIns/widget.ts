import { createElement } from 'react';
import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';
import type { WidgetServices } from '@/platform/widget';
import { addAction, addDisplay } from '../preview/controls';
import type { PreviewEnvironment } from '../preview/previewEnvironment';
import { WidgetCard } from './WidgetCard';

export function createPreviewWidgetServices(environment: PreviewEnvironment): WidgetServices {
    const { files, isLocked, incomingLinks } = environment;
    const root = createRoot(addDisplay('widget', 'Home-screen widget'));
    addAction('openLink', 'Open a link to a deleted book', (url = 'inkleaf://book/deleted') =>
        incomingLinks.emit(url),
    );

    return {
        async updateWidget(snapshot) {
            const coverUri = snapshot.coverPath && files.getUri(snapshot.coverPath);
            function openLink(): void {
                if (isLocked.get()) isLocked.set(false);
                incomingLinks.emit(snapshot.url);
            }
            const card = createElement(WidgetCard, { snapshot, coverUri, onPress: openLink });
            flushSync(() => root.render(card));
        },
    };
}
