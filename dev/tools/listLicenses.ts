import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { resolveProjectPath } from '@webview/build/paths';

const OUTPUT_PATH = 'src/features/settings/licenses.json';

/** Production dependencies that run only at build time or in Node. Their own dependencies are skipped too. */
const BUILD_TOOL_PATTERN =
    /^(@types\/|@babel\/(?!runtime)|babel-|metro|jest|@jest\/|@bacons\/|hermes-|@napi-rs\/|@expo\/(?!ui)|expo-(dev-|modules-autolinking|build-properties)|@react-native\/(babel|codegen|community-cli|gradle)|react-devtools|(yargs|glob|commander|chalk|ajv|argparse|ws|semver)$)/;
const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying|ofl)/i;
const COPYRIGHT_PATTERN = /^\W*(copyright\s+(\(c\)|©|\d{4})|©).*$/gim;

/** Licenses whose text differs between packages only in the copyright, and a package that has it. */
const LICENSE_TEXT_SOURCES = {
    MIT: { packageName: 'react', firstWords: 'Permission is hereby' },
    'Apache-2.0': { packageName: 'pdfjs-dist', firstWords: 'Apache License' },
    'OFL-1.1': { packageName: '@fontsource/literata', firstWords: 'SIL OPEN FONT LICENSE' },
};

interface Manifest {
    name: string;
    license?: string;
    author?: string | { name: string };
    dependencies?: Record<string, string>;
}

interface LicensedPackage {
    name: string;
    license: string;
    notice: string;
}

function readManifest(directory: string): Manifest {
    return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8')) as Manifest;
}

/** Joins the hard-wrapped lines of each paragraph, so that the text wraps on a phone. */
function unwrapText(text: string): string {
    const paragraphs = text.trim().split(/\n\s*\n/);
    return paragraphs
        .map((paragraph) =>
            paragraph
                .replace(/[-~=]{4,}|\*{2,}/g, '')
                .replace(/\s+/g, ' ')
                .trim(),
        )
        .join('\n\n');
}

function readLicenseFile(directory: string): string {
    const fileName = readdirSync(directory).find((name) => LICENSE_FILE_PATTERN.test(name));
    return fileName ? readFileSync(path.join(directory, fileName), 'utf8') : '';
}

function readPackageFile(relativePath: string): string {
    return unwrapText(readFileSync(resolveProjectPath('node_modules', relativePath), 'utf8'));
}

function findPackageDirectory(name: string, parentDirectory: string): string {
    const directory = path.join(parentDirectory, 'node_modules', name);
    if (existsSync(directory)) return directory;
    if (parentDirectory === path.dirname(parentDirectory))
        throw new Error(`package ${name} is not installed`);
    return findPackageDirectory(name, path.dirname(parentDirectory));
}

/** The notice is the copyright where `LICENSE_TEXT_SOURCES` has the text, and the whole file otherwise. */
function describePackage(directory: string): LicensedPackage {
    const { name, license = 'See notice', author } = readManifest(directory);
    const text = readLicenseFile(directory);
    const authorName = typeof author === 'string' ? author.replace(/\s*[<(].*/, '') : author?.name;
    const hasSharedText =
        !license.includes(' AND ') &&
        Object.keys(LICENSE_TEXT_SOURCES).some((id) => license.includes(id));
    const notice = hasSharedText ? text.match(COPYRIGHT_PATTERN)?.[0].trim() : unwrapText(text);
    return { name, license, notice: notice || (authorName ? `By ${authorName}` : '') };
}

function collectDependencies(directory: string, packages: Map<string, LicensedPackage>): void {
    for (const name of Object.keys(readManifest(directory).dependencies ?? {})) {
        if (packages.has(name) || BUILD_TOOL_PATTERN.test(name)) continue;
        const dependencyDirectory = findPackageDirectory(name, directory);
        packages.set(name, { ...describePackage(dependencyDirectory), name });
        collectDependencies(dependencyDirectory, packages);
    }
}

/** Components that ship inside a package under terms of their own. */
function listEmbeddedComponents(): LicensedPackage[] {
    return [
        {
            name: '7-Zip (7z-wasm)',
            license: 'LGPL-2.1-or-later with the unRAR restriction',
            notice: readPackageFile('7z-wasm/License.txt'),
        },
        {
            name: 'unRAR',
            license: 'unRAR license',
            notice: readPackageFile('7z-wasm/unRarLicense.txt'),
        },
        {
            name: 'Adobe CMaps',
            license: 'BSD-3-Clause',
            notice: readPackageFile('pdfjs-dist/cmaps/LICENSE'),
        },
        {
            name: 'Foxit fonts',
            license: 'BSD-3-Clause',
            notice: readPackageFile('pdfjs-dist/standard_fonts/LICENSE_FOXIT'),
        },
        {
            name: 'Liberation fonts',
            license: 'OFL-1.1',
            notice: readPackageFile('pdfjs-dist/standard_fonts/LICENSE_LIBERATION').split('\n')[0]!,
        },
        {
            name: 'OpenDyslexic (open-dyslexic)',
            license: 'Bitstream-Vera',
            notice: /Copyright \(c\) 2003.*gnome dot org\./s.exec(
                readPackageFile('open-dyslexic/README.md'),
            )![0],
        },
        {
            name: 'OpenJPEG',
            license: 'BSD-2-Clause',
            notice: readPackageFile('pdfjs-dist/wasm/LICENSE_OPENJPEG'),
        },
        {
            name: 'PDFium JBIG2 decoder',
            license: 'BSD-3-Clause',
            notice: readPackageFile('pdfjs-dist/wasm/LICENSE_JBIG2'),
        },
    ];
}

function readLicenseTexts(): Record<string, string> {
    const entries = Object.entries(LICENSE_TEXT_SOURCES).map(
        ([license, { packageName, firstWords }]) => {
            const text = readLicenseFile(resolveProjectPath('node_modules', packageName));
            if (!text.includes(firstWords))
                throw new Error(`the license of ${packageName} lacks "${firstWords}"`);
            return [license, unwrapText(text.slice(text.indexOf(firstWords)))] as const;
        },
    );
    return Object.fromEntries(entries);
}

function writeLicenses(): void {
    const dependencies = new Map<string, LicensedPackage>();
    collectDependencies(resolveProjectPath('.'), dependencies);
    // These are listed as embedded components, with their full terms.
    dependencies.delete('7z-wasm');
    dependencies.delete('open-dyslexic');
    const packages = [
        ...listEmbeddedComponents(),
        ...[...dependencies.values()].sort((first, second) =>
            first.name.localeCompare(second.name, 'en'),
        ),
    ];
    writeFileSync(
        resolveProjectPath(OUTPUT_PATH),
        `${JSON.stringify({ packages, texts: readLicenseTexts() }, null, 4)}\n`,
    );
    console.log(`Wrote ${packages.length} packages to ${OUTPUT_PATH}`);
}

writeLicenses();
