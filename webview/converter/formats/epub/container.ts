import { AppError } from '@/domain/errors';
import type { Bytes } from '../../files/loadBytes';
import { createPathLookup } from '../../paths';
import type { FormatContext } from '../../sourceBook';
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

const DECLARATION_SIZE = 1024;

/** EPUB text is UTF-8 unless a byte order mark or a declaration says otherwise. */
function findDeclaredEncoding(bytes: Bytes): string {
    const head = String.fromCharCode(...bytes.subarray(0, DECLARATION_SIZE));
    if (head.startsWith('\xff\xfe')) return 'utf-16le';
    if (head.startsWith('\xfe\xff')) return 'utf-16be';
    const encoding = /^\s*<\?xml[^>]+encoding=["'](?!utf-16)([\w-]+)/i.exec(head)?.[1];
    return encoding ?? 'utf-8';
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
        return bytes ? context.decodeText(bytes, findDeclaredEncoding(bytes)) : '';
    }

    const rootFile = parseXml(await readText('META-INF/container.xml')).querySelector('rootfile');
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
