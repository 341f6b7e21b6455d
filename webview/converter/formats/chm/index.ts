import { AppError } from '@/domain/errors';
import { parseHtml } from '../../html/parseHtml';
import { assertSizeLimit } from '../reflowable/assertSizeLimit';
import { MAX_ILLUSTRATED_FILE_SIZE } from '../reflowable/limits';
import { findDeclaredEncoding } from '../reflowable/markup';
import { memoize } from '../reflowable/memoize';
import { listTopicPaths, parseSitemap } from './sitemap';
import { parseSystemFile } from './systemFile';
import { normalizeReference, toRootPath } from './topicPaths';
import type { OpenBook, SourceArchive, SourceContent } from '../../sourceBook';

const TOPIC_PATH = /\.x?html?$/;
const INTERNAL_PATH = /^[#$:]/;

type EntryBytes = Map<string, Uint8Array<ArrayBuffer>>;

/** Reads every entry in one pass, since the container is compressed as one stream. */
async function readEntries(archive: SourceArchive, entryPaths: string[]): Promise<EntryBytes> {
    const entryBytes: EntryBytes = new Map();
    for await (const { path, bytes } of archive.readEntries(entryPaths)) {
        entryBytes.set(toRootPath(path), bytes);
    }
    return entryBytes;
}

function parseTopic(html: string): Document {
    const document = parseHtml(html);
    for (const attribute of ['href', 'src']) {
        for (const element of document.querySelectorAll(`[${attribute}]`)) {
            element.setAttribute(
                attribute,
                normalizeReference(element.getAttribute(attribute) ?? ''),
            );
        }
    }
    return document;
}

export const openBook: OpenBook = async ({ file, openArchive, decodeText }) => {
    const archive = await openArchive();
    const entries = archive.entries.filter(({ path }) => !INTERNAL_PATH.test(toRootPath(path)));
    const expandedSize = entries.reduce((total, { size }) => total + size, 0);
    assertSizeLimit(file.name, expandedSize, MAX_ILLUSTRATED_FILE_SIZE);
    const paths = entries.map(({ path }) => toRootPath(path));
    const topicPaths = new Set(
        paths
            .filter((path) => TOPIC_PATH.test(path))
            .sort(new Intl.Collator('en', { numeric: true }).compare),
    );
    if (topicPaths.size === 0) throw new AppError('fileDamaged', `${file.name} has no topic`);

    async function readEntry(rootPath: string | undefined): Promise<Uint8Array> {
        const entry = archive.entries.find(
            ({ path }) => toRootPath(path).toLowerCase() === rootPath,
        );
        return entry ? archive.readEntry(entry.path) : new Uint8Array();
    }

    const system = parseSystemFile(await readEntry('#system'));
    const decodePath = async (bytes: Uint8Array) =>
        toRootPath(await decodeText(bytes, system.encoding ?? 'windows-1252'));
    const defaultTopicPath = await decodePath(system.defaultTopicPath);
    const declaredContentsPath = await decodePath(system.contentsPath);
    const encoding = system.encoding ?? findDeclaredEncoding(await readEntry(defaultTopicPath));

    const contentsPath = paths.includes(declaredContentsPath)
        ? declaredContentsPath
        : paths.find((path) => path.endsWith('.hhc'));
    const sitemap = await readEntry(contentsPath);
    const toc = parseSitemap(
        await decodeText(sitemap, findDeclaredEncoding(sitemap) ?? encoding),
        topicPaths,
    );
    const listedPaths = listTopicPaths(toc);
    const hasUnlistedDefaultTopic =
        topicPaths.has(defaultTopicPath) && !listedPaths.includes(defaultTopicPath);
    const chapterPaths = new Set([
        ...(hasUnlistedDefaultTopic ? [defaultTopicPath] : []),
        ...listedPaths,
        ...topicPaths,
    ]);

    const loadEntries = memoize(() =>
        readEntries(
            archive,
            entries.map(({ path }) => path),
        ),
    );
    const content: SourceContent = {
        loadToc: async () => toc,
        chapters: Array.from(chapterPaths, (path) => ({
            path,
            async loadHtml() {
                const bytes = (await loadEntries()).get(path) ?? new Uint8Array();
                return parseTopic(await decodeText(bytes, findDeclaredEncoding(bytes) ?? encoding));
            },
        })),
        async loadResource(path) {
            const bytes = (await loadEntries()).get(toRootPath(path));
            return bytes ? new Blob([bytes]) : null;
        },
    };
    return {
        metadata: { title: (await decodeText(system.title, encoding)).trim() || undefined },
        loadContent: async () => content,
    };
};
