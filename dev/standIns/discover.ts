import { createElement } from 'react';
import type { DiscoverServices } from '@/platform/discover';
import {
    MOCK_ARCHIVE_PORT_OFFSET,
    REVISION_COOKIE,
    REVISIONS,
    type Revision,
} from '../mockArchive/mockProtocol';
import { addSwitch } from '../preview/controls';
import { getSideServerHost, type PreviewEnvironment } from '../preview/previewEnvironment';
import { IframeBrowserView } from './IframeBrowserView';

export function createPreviewDiscoverServices({
    files,
    isOffline,
}: PreviewEnvironment): DiscoverServices {
    const origin = `http://${getSideServerHost(MOCK_ARCHIVE_PORT_OFFSET)}`;
    const revision = addSwitch<Revision>('archiveRevision', 'Unfinished work', 'first', REVISIONS);
    const storeRevision = (): void =>
        void (document.cookie = `${REVISION_COOKIE}=${revision.get()}; Path=/`);
    storeRevision();
    revision.subscribe(storeRevision);

    return {
        archiveSite: { origin, origins: [origin] },
        BrowserView: (props) =>
            createElement(IframeBrowserView, { ...props, isOffline: isOffline.get }),
        async downloadFile(url, path, signal) {
            const response = await fetch(url, { signal });
            if (!response.ok) throw new Error(`response has status ${response.status}`);
            await files.write(path, new Uint8Array(await response.arrayBuffer()));
        },
    };
}
