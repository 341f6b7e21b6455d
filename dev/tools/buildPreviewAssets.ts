import { copyFile, cp, mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { bundleScripts } from '@webview/build/bundleScripts';
import { PAGES_DIRECTORY, resolveProjectPath } from '@webview/build/paths';
import { buildSampleBooks } from '../samples/buildSampleBooks';

const PUBLIC_DIRECTORY = resolveProjectPath('dev/public');
const GENERATED_DIRECTORY = path.join(PUBLIC_DIRECTORY, 'generated');
const SQLITE_DIRECTORY = resolveProjectPath(
    'node_modules/@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm',
);

/** Writes the files that the preview loads by URL: the pages, its workers, SQLite and the samples. */
export async function buildPreviewAssets(): Promise<void> {
    await rm(GENERATED_DIRECTORY, { recursive: true, force: true });
    await mkdir(GENERATED_DIRECTORY, { recursive: true });
    await Promise.all([
        cp(PAGES_DIRECTORY, path.join(GENERATED_DIRECTORY, 'pages'), { recursive: true }),
        ...['sqlite3.js', 'sqlite3.wasm'].map((name) =>
            copyFile(path.join(SQLITE_DIRECTORY, name), path.join(GENERATED_DIRECTORY, name)),
        ),
        bundleScripts(
            {
                'generated/storageWorker': 'dev/workers/storageWorker.ts',
                serviceWorker: 'dev/workers/serviceWorker.ts',
            },
            { outdir: PUBLIC_DIRECTORY },
        ),
        buildSampleBooks(path.join(GENERATED_DIRECTORY, 'samples')),
    ]);
}
