import { createServer } from 'node:http';
import sirv from 'sirv';
import { resolveProjectPath } from '@webview/build/paths';
import { PREVIEW_PORT } from '../node/previewPorts';
import { startSideServers } from './startSideServers';

/** Serves the static build in dev/dist. */
export async function startPreviewServer(): Promise<void> {
    await startSideServers();
    createServer(sirv(resolveProjectPath('dev/dist'), { dev: true })).listen(
        PREVIEW_PORT,
        '127.0.0.1',
    );
}
