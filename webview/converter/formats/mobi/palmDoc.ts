import { AppError } from '@/domain/errors';
import type { BookMetadata } from '@/domain/metadata';
import { concatenateBytes, type Bytes } from '../../files/loadBytes';
import { parseHtml } from '../../html/parseHtml';
import type { FormatContext, SourceBook } from '../../sourceBook';
import { getCollapsedText } from '../reflowable/markup';
import { splitDocument } from '../reflowable/splitDocument';
import { createTextChapters } from '../txt/textChapters';
import { decompressPalmDoc } from './decompressPalmDoc';
import { rewriteImageRecords } from './mobi6';
import type { PalmDatabase } from './palmDatabase';

const NO_COMPRESSION = 1;
const PALMDOC_COMPRESSION = 2;
const TEXT_RECORD_COUNT_OFFSET = 8;

/** Early Mobipocket books are PalmDOC files of HTML, with the pictures in the last records. */
function openHtml(html: string, name: string, imageRecords: readonly Bytes[]): SourceBook {
    const document = parseHtml(html);
    const listValues = (tagName: string): string[] =>
        Array.from(document.getElementsByTagName(tagName)).flatMap(
            (element) => getCollapsedText(element) ?? [],
        );
    const metadata: BookMetadata = {
        title: listValues('dc:title')[0] ?? name,
        author: listValues('dc:creator').join(' & '),
        language: listValues('dc:language')[0],
    };
    document.querySelector('dc-metadata')?.remove();
    rewriteImageRecords(document);
    return {
        metadata,
        loadContent: async () => ({
            chapters: splitDocument(document),
            loadResource: async (path) => imageRecords[Number(path) - 1] ?? null,
        }),
    };
}

export async function openPalmDoc(
    { name, records: [header = new Uint8Array(), ...records] }: PalmDatabase,
    decodeText: FormatContext['decodeText'],
): Promise<SourceBook> {
    const view = new DataView(header.buffer, header.byteOffset, header.byteLength);
    const compression = view.getUint16(0);
    if (compression !== NO_COMPRESSION && compression !== PALMDOC_COMPRESSION)
        throw new AppError('formatUnsupported', `The PalmDOC compression is ${compression}`);

    const textRecords = records.slice(0, view.getUint16(TEXT_RECORD_COUNT_OFFSET));
    const bytes = concatenateBytes(
        compression === NO_COMPRESSION ? textRecords : textRecords.map(decompressPalmDoc),
    );
    const text = await decodeText(bytes.filter((byte) => byte !== 0));
    const title = await decodeText(name);
    return /^\s*<html/i.test(text)
        ? openHtml(text, title, records.slice(textRecords.length))
        : {
              metadata: { title },
              loadContent: async () => ({ chapters: createTextChapters(text) }),
          };
}
