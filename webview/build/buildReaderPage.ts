import { createHash } from 'node:crypto';
import { copyFile, mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import { FONT_FAMILIES, type FontFamily } from '@/domain/appearance';
import { getFontName } from '../reader/styles/fonts';
import { PAGES_DIRECTORY, PROJECT_DIRECTORY, resolveProjectPath } from './paths';

const FONT_PACKAGES: Record<FontFamily, string> = {
    literata: 'literata',
    sourceSerif: 'source-serif-4',
    inter: 'inter',
    atkinson: 'atkinson-hyperlegible',
    openDyslexic: 'opendyslexic',
};
// Where ranges overlap the last face wins, so Latin comes last.
const FONT_SUBSETS = [
    'cyrillic-ext',
    'cyrillic',
    'greek-ext',
    'greek',
    'vietnamese',
    'latin-ext',
    'latin',
];
const FONT_VARIANTS = [
    [400, 'normal'],
    [400, 'italic'],
    [700, 'normal'],
    [700, 'italic'],
] as const;

/** Copies the files of one font next to the page, and returns their `@font-face` rules. */
async function bundleFont(fontFamily: FontFamily): Promise<string> {
    const packageName = FONT_PACKAGES[fontFamily];
    const directory = resolveProjectPath('node_modules/@fontsource', packageName);
    const unicodeJson = await readFile(path.join(directory, 'unicode.json'), 'utf8');
    const unicodeRanges = JSON.parse(unicodeJson) as Record<string, string | undefined>;
    const subsets = FONT_SUBSETS.filter((subset) => subset === 'latin' || unicodeRanges[subset]);
    await copyFile(
        path.join(directory, 'LICENSE'),
        path.join(PAGES_DIRECTORY, `fonts/${packageName}-LICENSE.txt`),
    );

    let css = '';
    for (const subset of subsets) {
        for (const [weight, style] of FONT_VARIANTS) {
            const fileName = `${packageName}-${subset}-${weight}-${style}.woff2`;
            await copyFile(
                path.join(directory, 'files', fileName),
                path.join(PAGES_DIRECTORY, 'fonts', fileName),
            );
            css +=
                `@font-face{font-family:${getFontName(fontFamily)};font-weight:${weight};font-style:${style};` +
                `src:url(fonts/${fileName});unicode-range:${unicodeRanges[subset] ?? 'U+0-10FFFF'}}`;
        }
    }
    return css;
}

async function bundleToString(entryPoint: string): Promise<string> {
    const { outputFiles } = await build({
        entryPoints: [entryPoint],
        absWorkingDir: PROJECT_DIRECTORY,
        bundle: true,
        minify: true,
        format: 'iife',
        target: ['safari17.2', 'chrome105'],
        logLevel: 'error',
        write: false,
    });
    return outputFiles[0]!.text;
}

/** Writes reader.html with its script and styles inline, which saves two loads on every open. */
export async function buildReaderPage(): Promise<void> {
    await mkdir(path.join(PAGES_DIRECTORY, 'fonts'), { recursive: true });
    const [script, ...stylesheets] = await Promise.all([
        bundleToString('webview/reader/main.ts'),
        bundleToString('webview/reader/styles/reader.css'),
        ...FONT_FAMILIES.map(bundleFont),
    ]);
    const contentSecurityPolicy = [
        "default-src 'none'",
        `script-src 'sha256-${createHash('sha256').update(script).digest('base64')}'`,
        "style-src 'unsafe-inline'",
        "img-src 'self' file: data:",
        "font-src 'self' file: data:",
        "base-uri 'none'",
        "form-action 'none'",
    ].join('; ');
    await writeFile(
        path.join(PAGES_DIRECTORY, 'reader.html'),
        `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${contentSecurityPolicy}">
<meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1, maximum-scale=1, viewport-fit=cover">
<style>${stylesheets.join('')}</style>
</head>
<body><ink-stage></ink-stage><script>${script}</script></body>
</html>
`,
    );
}
