import { parseHtml } from '../../html/parseHtml';
import { toByteString } from '../../text/byteString';
import { memoize } from '../reflowable/memoize';
import { MobiParser } from './mobiParser';
import { convertToc, getSectionPath } from './sections';
import type { SourceContent } from '../../sourceBook';
import type { Kf8Book, MOBI, MobiTocItem, RecordSource } from 'foliate-js/mobi.js';

const RESOURCE_URI = /kindle:(flow|embed):(\w+)(?:\?mime=[\w/+.-]+)?/g;
const POSITION_URI = /^kindle:pos:fid:\w+:off:\w+/;
const RESOURCE_ID_RADIX = 32;

/**
 * foliate-js 1.0.1 applies a link's byte offset to decoded text, so it misses the target after any
 * non-ASCII character. With one character for each byte, the offsets hold.
 */
class LinkResolvingParser extends MobiParser {
    override decode(bytes: Uint8Array): string {
        return toByteString(new Uint8Array(bytes));
    }
}

function replaceResourceUris(text: string): string {
    return text.replace(RESOURCE_URI, '$1-$2');
}

function getTargetId(positionUri: string): string {
    return positionUri.replace(/\W/g, '-');
}

function listTocHrefs(items: readonly MobiTocItem[] = []): string[] {
    return items.flatMap(({ href, subitems }) => [href, ...listTocHrefs(subitems)]);
}

/** Puts an anchor at each position, since the elements there need not have an id. */
async function insertLinkTargets(
    records: RecordSource,
    documents: readonly Document[],
    positionUris: ReadonlySet<string>,
): Promise<void> {
    const resolver = (await new LinkResolvingParser().open(records)) as Kf8Book;
    for (const uri of positionUris) {
        const position = await resolver.resolveHref(uri);
        const document = position && documents[position.index];
        if (!document) continue;
        const anchor = document.createElement('a');
        anchor.id = getTargetId(uri);
        const target = position.anchor(document) ?? document.body;
        if (target.matches('img, br, hr, svg, a')) target.before(anchor);
        else target.prepend(anchor);
    }
}

/** KF8 is a set of HTML files, whose links and resources are `kindle:` URIs. */
export function openKf8(mobi: MOBI, book: Kf8Book, records: RecordSource): SourceContent {
    // The library parses sections as XHTML, and many are not well-formed.
    book.parser = { parseFromString: (source) => parseHtml(replaceResourceUris(String(source))) };

    const convertHref = (uri: string) =>
        `${getSectionPath(book.splitTOCHref(uri)[0])}#${getTargetId(uri)}`;
    const getResourceNumber = (path: string) =>
        parseInt(path.replace(/^\w+-/, ''), RESOURCE_ID_RADIX);
    const loadFlow = async (path: string) =>
        replaceResourceUris(mobi.decode(await book.loadFlow(getResourceNumber(path))));

    const loadDocuments = memoize(async () => {
        const documents: Document[] = [];
        for (const section of book.sections) documents.push(await section.createDocument());

        const positionUris = new Set(listTocHrefs(book.toc));
        for (const link of documents.flatMap((document) =>
            Array.from(document.querySelectorAll('a[href]')),
        )) {
            const uri = POSITION_URI.exec(link.getAttribute('href') ?? '')?.[0];
            if (!uri) continue;
            positionUris.add(uri);
            link.setAttribute('href', convertHref(uri));
        }
        await insertLinkTargets(records, documents, positionUris);
        return documents;
    });

    async function loadSection(index: number): Promise<Document | string> {
        const document = (await loadDocuments())[index];
        // An SVG file in an img element cannot load the picture that it wraps.
        for (const image of document?.querySelectorAll('img[src^="flow-"]') ?? []) {
            const picturePath = /embed-\w+/.exec(
                await loadFlow(image.getAttribute('src') ?? ''),
            )?.[0];
            if (picturePath) image.setAttribute('src', picturePath);
        }
        return document ?? '';
    }

    return {
        presentation: book.dir === 'rtl' ? { direction: 'rtl' } : undefined,
        loadToc: async () => convertToc(book.toc, convertHref),
        chapters: book.sections.map((_section, index) => ({
            path: getSectionPath(index),
            loadHtml: () => loadSection(index),
        })),
        async loadResource(path) {
            if (path.startsWith('embed-'))
                return new Blob([await mobi.loadResource(getResourceNumber(path) - 1)]);
            if (!path.startsWith('flow-')) return null;
            const text = await loadFlow(path);
            return new Blob([text], { type: text.includes('<svg') ? 'image/svg+xml' : 'text/css' });
        },
    };
}
