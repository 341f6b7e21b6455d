import { AppError } from '@/domain/errors';
import { parseHtml } from '../../html/parseHtml';
import { assertSizeLimit } from '../reflowable/assertSizeLimit';
import { fromByteString, toByteString } from '../../text/byteString';
import { MAX_ILLUSTRATED_FILE_SIZE } from '../reflowable/limits';
import { findChildren, findDeclaredEncoding } from '../reflowable/markup';
import { memoize } from '../reflowable/memoize';
import { splitDocument } from '../reflowable/splitDocument';
import { readMetadata } from './metadata';
import { parseDescription, parseFictionBook } from './parseFictionBook';
import { getImageId, renderBodies } from './renderBody';
import type { FormatContext, OpenBook } from '../../sourceBook';

async function readXmlBytes({ file, openArchive }: FormatContext): Promise<Uint8Array> {
    const isZip = toByteString(await file.readRange(0, 2)) === 'PK';
    if (!isZip) return file.readAll(MAX_ILLUSTRATED_FILE_SIZE);

    const archive = await openArchive();
    const entry = archive.entries.find(
        ({ path }) => /\.fb2$/i.test(path) && !path.startsWith('__MACOSX/'),
    );
    if (!entry) throw new AppError('fileDamaged', `${file.name} has no .fb2 entry`);
    assertSizeLimit(entry.path, entry.size, MAX_ILLUSTRATED_FILE_SIZE);
    return archive.readEntry(entry.path);
}

function decodeBinary(binary: Element | undefined): Blob | null {
    if (!binary) return null;
    const base64 = binary.textContent.replace(/[^A-Za-z\d+/]/g, '');
    // A last group of one character, left by truncation, holds no whole byte and makes atob throw.
    const text = atob(base64.length % 4 === 1 ? base64.slice(0, -1) : base64);
    return new Blob([fromByteString(text)], { type: binary.getAttribute('content-type') ?? '' });
}

function findBinaries(root: Element): Map<string, Element> {
    return new Map(findChildren(root, 'binary').map((binary) => [binary.id, binary]));
}

export const openBook: OpenBook = async (context) => {
    const bytes = await readXmlBytes(context);
    const source = await context.decodeText(bytes, findDeclaredEncoding(bytes));
    const getRoot = memoize(() => parseFictionBook(source));
    const descriptionRoot = parseDescription(source) ?? getRoot();
    return {
        metadata: readMetadata(descriptionRoot),
        async loadCover() {
            const id = getImageId(descriptionRoot.querySelector('title-info > coverpage > image'));
            if (!id) return null;
            return decodeBinary(
                findBinaries(descriptionRoot).get(id) ?? findBinaries(getRoot()).get(id),
            );
        },
        async loadContent() {
            const binaries = findBinaries(getRoot());
            return {
                chapters: splitDocument(parseHtml(renderBodies(getRoot()))),
                loadResource: async (path) => decodeBinary(binaries.get(path)),
            };
        },
    };
};
