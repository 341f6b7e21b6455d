import { existsSync } from 'node:fs';
import { copyFile, mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';
import { bundleScripts } from './bundleScripts';
import { PAGES_DIRECTORY, resolveProjectPath } from './paths';

const SOURCE_DIRECTORY = resolveProjectPath('webview/converter');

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
        'converter/chardet': path.join(SOURCE_DIRECTORY, 'text/detectEncodings.ts'),
    };
    await Promise.all([
        bundleScripts({ converter: path.join(SOURCE_DIRECTORY, 'main.ts') }),
        // loadModule.ts reads this global after each script runs.
        bundleScripts(onDemandModules, { globalName: 'loadedModule' }),
        copyFile(
            path.join(SOURCE_DIRECTORY, 'converter.html'),
            path.join(PAGES_DIRECTORY, 'converter.html'),
        ),
    ]);
}
