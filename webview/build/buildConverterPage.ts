import { existsSync } from 'node:fs';
import { copyFile, mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';
import { bundleScripts } from './bundleScripts';
import { PAGES_DIRECTORY, resolveProjectPath } from './paths';

const SOURCE_DIRECTORY = resolveProjectPath('webview/converter');

/** 7-Zip's licences require it to ship as a replaceable file, with their text. */
const SEVEN_ZIP_FILES = {
    '7zz.wasm': '7zz.wasm',
    'License.txt': '7zz-license.txt',
    'unRarLicense.txt': '7zz-unrar-license.txt',
};

async function findFormatEntryPoints(): Promise<Record<string, string>> {
    const formatsDirectory = path.join(SOURCE_DIRECTORY, 'formats');
    const entryPoints: Record<string, string> = {};
    for (const name of await readdir(formatsDirectory)) {
        const entryPoint = path.join(formatsDirectory, name, 'index.ts');
        if (existsSync(entryPoint)) entryPoints[`converter/${name}`] = entryPoint;
    }
    return entryPoints;
}

export async function buildConverterPage(): Promise<void> {
    await mkdir(path.join(PAGES_DIRECTORY, 'converter'), { recursive: true });
    const onDemandModules = {
        ...(await findFormatEntryPoints()),
        'converter/encodings': path.join(SOURCE_DIRECTORY, 'text/detectEncodings.ts'),
    };
    await Promise.all([
        bundleScripts({ converter: path.join(SOURCE_DIRECTORY, 'main.ts') }),
        // loadModule.ts reads this global after each script runs.
        bundleScripts(onDemandModules, { globalName: 'loadedModule' }),
        // The Emscripten loader mentions these modules on a path that only Node takes.
        bundleScripts(
            {
                'converter/sevenZipWorker': path.join(
                    SOURCE_DIRECTORY,
                    'archives/sevenZip/worker.ts',
                ),
            },
            { external: ['fs', 'crypto', 'module'], mainFields: ['main'] },
        ),
        ...Object.entries(SEVEN_ZIP_FILES).map(([sourceName, outputName]) =>
            copyFile(
                resolveProjectPath('node_modules/7z-wasm', sourceName),
                path.join(PAGES_DIRECTORY, 'converter', outputName),
            ),
        ),
        copyFile(
            path.join(SOURCE_DIRECTORY, 'converter.html'),
            path.join(PAGES_DIRECTORY, 'converter.html'),
        ),
    ]);
}
