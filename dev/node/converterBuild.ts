import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { buildConverterPage } from '@webview/build/buildConverterPage';
import { buildPdfAssets } from '@webview/build/buildPdfAssets';
import { PAGES_DIRECTORY, resolveProjectPath } from '@webview/build/paths';

const SOURCE_DIRECTORIES = ['webview', 'src/domain'];

function getModifiedTime(filePath: string): number {
    return statSync(filePath, { throwIfNoEntry: false })?.mtimeMs ?? 0;
}

/** Builds the converter page if it is absent or older than its source. */
export async function buildConverterIfStale(): Promise<void> {
    const builtAt = getModifiedTime(path.join(PAGES_DIRECTORY, 'converter.js'));
    const sourcePaths = SOURCE_DIRECTORIES.flatMap((directory) =>
        readdirSync(resolveProjectPath(directory), { recursive: true, encoding: 'utf8' }).map(
            (name) => resolveProjectPath(directory, name),
        ),
    );
    const inputPaths = [...sourcePaths, resolveProjectPath('package-lock.json')];
    if (inputPaths.every((inputPath) => getModifiedTime(inputPath) <= builtAt)) return;
    await buildConverterPage();
    await buildPdfAssets();
}
