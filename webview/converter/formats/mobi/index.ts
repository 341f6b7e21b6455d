import { parseHtml } from '../../html/parseHtml';
import { MAX_ILLUSTRATED_FILE_SIZE } from '../reflowable/limits';
import { getCollapsedText } from '../reflowable/markup';
import { openKf8 } from './kf8';
import { openMobi6 } from './mobi6';
import { MobiParser } from './mobiParser';
import { parsePalmDatabase } from './palmDatabase';
import { openPalmDoc } from './palmDoc';
import type { OpenBook, SourceContent } from '../../sourceBook';
import type { BookMetadata } from '@/domain/metadata';
import type { MobiBook, RecordSource } from 'foliate-js/mobi.js';

/** Skips the text, all of which foliate-js decompresses and scans when it opens a MOBI 6 file. */
class HeaderParser extends MobiParser {
    override async loadText(): Promise<Uint8Array> {
        return new Uint8Array();
    }
}

function readMetadata({ metadata }: MobiBook): BookMetadata {
    const description = (metadata.description ?? '').replace(/<\/p>|<br/gi, ' $&');
    return {
        title: metadata.title.trim() || undefined,
        // calibre writes "Unknown" where a book has no author.
        author: metadata.author?.filter((name) => name !== 'Unknown').join(' & ') || undefined,
        description: getCollapsedText(parseHtml(description).body),
        subjects: metadata.subject,
        language: [metadata.language].flat()[0] ?? undefined,
    };
}

/** Serves records from memory. Reading each from a Blob would cost a call to another process. */
function createRecordSource({ buffer, byteOffset, length }: Uint8Array<ArrayBuffer>): RecordSource {
    return {
        slice: (start, end = length) => ({
            arrayBuffer: async () => buffer.slice(byteOffset + start, byteOffset + end),
        }),
    };
}

async function loadContent(records: RecordSource): Promise<SourceContent> {
    const mobi = new MobiParser();
    const book = await mobi.open(records);
    const content = 'loadFlow' in book ? openKf8(mobi, book, records) : await openMobi6(mobi, book);
    return {
        ...content,
        loadResource: async (path) => content.loadResource?.(path).catch(() => null) ?? null,
    };
}

export const openBook: OpenBook = async ({ file, decodeText }) => {
    const bytes = await file.readAll(MAX_ILLUSTRATED_FILE_SIZE);
    const database = parsePalmDatabase(bytes);
    if (database.isPalmDoc) return openPalmDoc(database, decodeText);

    const records = createRecordSource(bytes);
    const book = await new HeaderParser().open(records);
    return {
        metadata: readMetadata(book),
        // A missing or damaged record costs only that picture.
        loadCover: async () => (await book.getCover().catch(() => null)) ?? null,
        loadContent: () => loadContent(records),
    };
};
