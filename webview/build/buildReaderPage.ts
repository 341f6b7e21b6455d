import { createHash } from 'node:crypto';
import { copyFile, mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import { FONT_FAMILIES, type FontFamily } from '@/domain/appearance';
import { getFontName, getTemplateId, type FontSubset } from '../reader/styles/fonts';
import { PAGES_DIRECTORY, PROJECT_DIRECTORY, resolveProjectPath } from './paths';

const FONT_PACKAGES: Record<FontFamily, string> = {
    literata: 'literata',
    sourceSerif: 'source-serif-4',
    inter: 'inter',
    atkinson: 'atkinson-hyperlegible',
    openDyslexic: 'opendyslexic',
};
const FONT_STYLESHEETS = ['400.css', '400-italic.css', '700.css', '700-italic.css'];
const FONT_FILE_PATTERN = /[\w-]+-(?:latin|cyrillic|greek|vietnamese)[\w-]+\.woff2/;
const LATIN_FILE_PATTERN = /-latin-\d/;
const FONTS_DIRECTORY = path.join(PAGES_DIRECTORY, 'fonts');

/** Copies the files of one font next to the page, and returns templates of their `@font-face` rules. */
async function bundleFont(fontFamily: FontFamily): Promise<string> {
    const packageName = FONT_PACKAGES[fontFamily];
    const directory = resolveProjectPath('node_modules/@fontsource', packageName);
    await copyFile(
        path.join(directory, 'LICENSE'),
        path.join(FONTS_DIRECTORY, `${packageName}-LICENSE.txt`),
    );
    const stylesheets = await Promise.all(
        FONT_STYLESHEETS.map((fileName) => readFile(path.join(directory, fileName), 'utf8')),
    );

    const css: Record<FontSubset, string> = { other: '', latin: '' };
    for (const rule of stylesheets.join('').match(/@font-face\s*{[^}]*}/g) ?? []) {
        const fileName = FONT_FILE_PATTERN.exec(rule)?.[0];
        if (!fileName) continue;
        await copyFile(
            path.join(directory, 'files', fileName),
            path.join(FONTS_DIRECTORY, fileName),
        );
        const descriptors = rule.match(/(?:font-style|font-weight|unicode-range):[^;]*;/g) ?? [];
        const subset = LATIN_FILE_PATTERN.test(fileName) ? 'latin' : 'other';
        css[subset] +=
            `@font-face{font-family:${getFontName(fontFamily)};${descriptors.join('')}src:url(fonts/${fileName})}`;
    }
    // Where the ranges of two faces overlap, the later rule wins.
    return (['other', 'latin'] as const)
        .map(
            (subset) =>
                `<template id="${getTemplateId(fontFamily, subset)}"><style>${css[subset]}</style></template>`,
        )
        .join('');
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

function createHashSource(script: string): string {
    return `'sha256-${createHash('sha256').update(script).digest('base64')}'`;
}

/** Writes reader.html with its scripts and styles inline, which saves their loads on every open. */
export async function buildReaderPage(): Promise<void> {
    await mkdir(FONTS_DIRECTORY, { recursive: true });
    const [bootstrapScript, mainScript, css, ...fontTemplates] = await Promise.all([
        bundleToString('webview/reader/bootstrap.ts'),
        bundleToString('webview/reader/main.ts'),
        bundleToString('webview/reader/styles/reader.css'),
        ...FONT_FAMILIES.map(bundleFont),
    ]);
    const contentSecurityPolicy = [
        "default-src 'none'",
        `script-src ${createHashSource(bootstrapScript)} ${createHashSource(mainScript)}`,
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
${fontTemplates.join('')}
<script>${bootstrapScript}</script>
<style>${css}</style>
<script>${mainScript}</script>
</head>
<body><ink-stage></ink-stage></body>
</html>
`,
    );
}
