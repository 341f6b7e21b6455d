import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { zipSync, type Zippable } from 'fflate';
import { buildConverterPage } from './buildConverterPage';
import { buildPdfAssets } from './buildPdfAssets';
import { buildReaderPage } from './buildReaderPage';
import { buildUploadPage } from './buildUploadPage';
import { PAGES_DIRECTORY } from './paths';

// A fixed time keeps the archive's hash, which names the installed pages, stable across builds.
const ENTRY_MODIFIED_AT = new Date(2020, 0, 1);

/** Packs the pages into the one asset that the phone unpacks after an install or an update. */
async function packPages(): Promise<void> {
    const entries: Zippable = {};
    for (const entry of await readdir(PAGES_DIRECTORY, { recursive: true, withFileTypes: true })) {
        if (!entry.isFile()) continue;
        const filePath = path.join(entry.parentPath, entry.name);
        entries[path.relative(PAGES_DIRECTORY, filePath).replaceAll(path.sep, '/')] =
            await readFile(filePath);
    }
    await writeFile(
        `${PAGES_DIRECTORY}.zip`,
        zipSync(entries, { level: 1, mtime: ENTRY_MODIFIED_AT }),
    );
}

async function buildPages(): Promise<void> {
    await rm(PAGES_DIRECTORY, { recursive: true, force: true });
    await mkdir(PAGES_DIRECTORY, { recursive: true });
    await Promise.all([
        buildConverterPage(),
        buildPdfAssets(),
        buildReaderPage(),
        buildUploadPage(),
    ]);
    await packPages();
}

void buildPages();
