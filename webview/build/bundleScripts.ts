import { build } from 'esbuild';
import { PAGES_DIRECTORY, PROJECT_DIRECTORY } from './paths';
import type { BuildOptions } from 'esbuild';

/**
 * Bundles each entry point to `<name>.js` in the pages directory. The output is classic scripts,
 * since a page on `file://` cannot load modules.
 */
export async function bundleScripts(
    entryPoints: Record<string, string>,
    options: BuildOptions = {},
): Promise<void> {
    await build({
        entryPoints,
        absWorkingDir: PROJECT_DIRECTORY,
        outdir: PAGES_DIRECTORY,
        bundle: true,
        minify: true,
        format: 'iife',
        target: ['safari17.2', 'chrome105'],
        logLevel: 'error',
        ...options,
    });
}
