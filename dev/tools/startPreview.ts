import { PREVIEW_PORT } from '../node/previewPorts';
import { buildPreviewAssets } from './buildPreviewAssets';
import { runPreviewExpo } from './runExpo';
import { startSideServers } from './startSideServers';

async function startPreview(): Promise<void> {
    await buildPreviewAssets();
    await startSideServers();
    process.exit(await runPreviewExpo(['start', '--web', '--port', String(PREVIEW_PORT)]));
}

void startPreview();
