import { cp } from 'node:fs/promises';
import path from 'node:path';
import { PDF_ASSET_DIRECTORY, PDF_WORKER_NAME } from '../converter/formats/pdf/pdfOptions';
import { bundleScripts } from './bundleScripts';
import { PAGES_DIRECTORY, resolveProjectPath } from './paths';

const ASSET_PATHS = [
    'cmaps',
    'standard_fonts',
    'wasm/jbig2.wasm',
    'wasm/openjpeg.wasm',
    'wasm/LICENSE_JBIG2',
    'wasm/LICENSE_OPENJPEG',
];

/** Writes the worker, character maps, fonts and image decoders that pdf.js loads on demand. */
export async function buildPdfAssets(): Promise<void> {
    await bundleScripts({ [PDF_WORKER_NAME]: 'pdfjs-dist/legacy/build/pdf.worker.mjs' });
    for (const assetPath of ASSET_PATHS) {
        await cp(
            resolveProjectPath('node_modules/pdfjs-dist', assetPath),
            path.join(PAGES_DIRECTORY, PDF_ASSET_DIRECTORY, assetPath),
            { recursive: true },
        );
    }
}
