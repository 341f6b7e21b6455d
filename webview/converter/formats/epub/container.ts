import { AppError } from '@/domain/errors';
import type { Bytes } from '../../files/loadBytes';
import { createPathLookup } from '../../paths';
import type { FormatContext } from '../../sourceBook';
import { findXmlEncoding } from '../reflowable/markup';
import { getAttribute, parseXml } from './xml';

/** The files of an EPUB, found leniently since books misspell their own paths. */
export interface EpubContainer {
    readonly packagePath: string;
    hasFile(path: string): boolean;
    /** Returns 0 if the file is absent. */
    getFileSize(path: string): number;
    readBytes(path: string): Promise<Bytes | null>;
    /** Returns an empty string if the file is absent. */
    readText(path: string): Promise<string>;
}

export async function openContainer(context: FormatContext): Promise<EpubContainer> {
    const archive = await context.openArchive();
    const findEntry = createPathLookup(archive.entries.map((entry) => [entry.path, entry]));

    async function readBytes(path: string): Promise<Bytes | null> {
        const entry = findEntry(path);
        return entry ? archive.readEntry(entry.path) : null;
    }

    async function readText(path: string): Promise<string> {
        const bytes = await readBytes(path);
        return bytes ? context.decodeText(bytes, findXmlEncoding(bytes) ?? 'utf-8') : '';
    }

    // A container may list another rendition, such as a PDF, before the package document.
    const rootFile = parseXml(await readText('META-INF/container.xml')).querySelector(
        'rootfile:not([media-type]), rootfile[media-type*="xml"]',
    );
    const packageEntry =
        findEntry(getAttribute(rootFile, 'full-path')) ??
        archive.entries.find(({ path }) => /\.opf$/i.test(path) && !path.startsWith('__MACOSX/'));
    if (!packageEntry) throw new AppError('fileDamaged', 'the EPUB has no package document');
    return {
        packagePath: packageEntry.path,
        hasFile: (path) => findEntry(path) !== undefined,
        getFileSize: (path) => findEntry(path)?.size ?? 0,
        readBytes,
        readText,
    };
}
