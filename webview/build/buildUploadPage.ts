import { readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { bundleScripts } from './bundleScripts';
import { PAGES_DIRECTORY, resolveProjectPath } from './paths';

/** Writes upload.html with its stylesheet and script inline, so that the phone serves one file. */
export async function buildUploadPage(): Promise<void> {
    const scriptPath = path.join(PAGES_DIRECTORY, 'upload.js');
    await bundleScripts({ upload: 'webview/upload/main.ts' });
    const script = await readFile(scriptPath, 'utf8');
    const css = await readFile(resolveProjectPath('webview/upload/upload.css'), 'utf8');
    const html = await readFile(resolveProjectPath('webview/upload/upload.html'), 'utf8');
    await rm(scriptPath);
    await writeFile(
        path.join(PAGES_DIRECTORY, 'upload.html'),
        html
            .replace('<link rel="stylesheet" href="upload.css" />', () => `<style>${css}</style>`)
            .replace('<script src="upload.js">', () => `<script>${script}`),
    );
}
