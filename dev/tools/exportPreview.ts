import { buildPreviewAssets } from './buildPreviewAssets';
import { runPreviewExpo } from './runExpo';

/** Writes a static build of the preview to dev/dist, for the end-to-end tests. */
async function exportPreview(): Promise<void> {
    await buildPreviewAssets();
    process.exitCode = await runPreviewExpo(['export', '--platform', 'web', '--no-minify']);
}

void exportPreview();
