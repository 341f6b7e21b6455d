import fc from 'fast-check';
import { getErrorCode } from '@/domain/errors';
import { DJVU_BOOK_PAGES, readDjvuFixture } from '@dev/fixtures/djvu/djvuFiles';
import {
    drawColoredText,
    drawGreyPhoto,
    drawPhoto,
    drawText,
    drawTextOnPhoto,
    PATTERN_HEIGHT,
    PATTERN_WIDTH,
    type Pattern,
} from '@dev/fixtures/djvu/testPatterns';
import { createDjvuSource } from '@dev/testing/djvuSource';
import { openDjvuDocument } from './djvuDocument';
import type { Pixmap } from './pixmap';

const BOOK = readDjvuFixture('book.djvu');
const SHARED_DICTIONARY_BOOK = readDjvuFixture('sharedDictionary.djvu');

function openBytes(bytes: Uint8Array) {
    return openDjvuDocument(createDjvuSource(bytes));
}

async function renderBookPage(pageIndex: number, bytes = BOOK) {
    return (await openBytes(bytes)).renderPage(pageIndex);
}

/** Returns the mean difference per channel, out of 255. */
function measureDifference({ width, pixels }: Pixmap, draw: Pattern): number {
    const channels = new Uint8Array(pixels.buffer);
    let sum = 0;
    pixels.forEach((_, index) => {
        draw(index % width, Math.floor(index / width)).forEach((expected, channel) => {
            sum += Math.abs(channels[4 * index + channel]! - expected);
        });
    });
    return sum / (3 * pixels.length);
}

/** Returns a copy of the book with `values` written into its first chunk of type `chunkId`. */
function patchChunk(chunkId: string, offset: number, values: ArrayLike<number>): Uint8Array {
    const bytes = Buffer.from(BOOK);
    bytes.set(values, bytes.indexOf(chunkId) + offset);
    return bytes;
}

describe('pages', () => {
    test.each([
        ['a JB2 mask', DJVU_BOOK_PAGES.text, drawText],
        ['an MMR mask', DJVU_BOOK_PAGES.fax, drawText],
        ['a mask with a palette', DJVU_BOOK_PAGES.coloredText, drawColoredText],
    ])('renders %s exactly', async (_name, pageIndex, draw) => {
        expect(measureDifference(await renderBookPage(pageIndex), draw)).toBe(0);
    });

    test.each([
        ['a colour photo in three chunks', DJVU_BOOK_PAGES.photo, drawPhoto],
        ['a greyscale photo', DJVU_BOOK_PAGES.greyPhoto, drawGreyPhoto],
        ['coloured ink over a low-resolution background', DJVU_BOOK_PAGES.layered, drawTextOnPhoto],
    ])('renders %s within the loss of its encoding', async (_name, pageIndex, draw) => {
        expect(measureDifference(await renderBookPage(pageIndex), draw)).toBeLessThan(1.5);
    });

    test('renders symbols from a shared dictionary', async () => {
        expect(measureDifference(await renderBookPage(1, SHARED_DICTIONARY_BOOK), drawText)).toBe(
            0,
        );
    });

    test('turns a rotated page counter-clockwise', async () => {
        const page = await renderBookPage(DJVU_BOOK_PAGES.rotated);

        expect([page.width, page.height]).toEqual([PATTERN_HEIGHT, PATTERN_WIDTH]);
        expect(measureDifference(page, (x, y) => drawText(PATTERN_WIDTH - 1 - y, x))).toBe(0);
    });

    test('halves the sides of a page of 16 million pixels', async () => {
        const page = await renderBookPage(0, patchChunk('INFO', 8, [0x0f, 0xa0, 0x0f, 0xa0]));

        expect([page.width, page.height]).toEqual([2000, 2000]);
    });
});

describe('document', () => {
    test('counts only the components that are pages', async () => {
        expect((await openBytes(SHARED_DICTIONARY_BOOK)).pageCount).toBe(2);
    });

    test('reads metadata with escapes and accents', async () => {
        expect(await (await openBytes(BOOK)).readMetadata()).toEqual({
            title: 'Příručka "Inkleaf"',
            author: 'Ada Quill',
        });
    });

    test('resolves outline links by page number and by id, and drops web links', async () => {
        expect(await (await openBytes(BOOK)).readOutline()).toEqual([
            { label: 'Text', href: 'page-1', children: [] },
            {
                label: 'Pictures',
                href: 'page-3',
                children: [{ label: 'Photo', href: 'page-3', children: [] }],
            },
        ]);
    });
});

describe('bad input', () => {
    test('renders the pages that precede a truncation', async () => {
        const page = await renderBookPage(0, BOOK.subarray(0, -50));

        expect(measureDifference(page, drawText)).toBe(0);
    });

    test('rejects a truncated page as damaged', async () => {
        await expect(
            renderBookPage(DJVU_BOOK_PAGES.rotated, BOOK.subarray(0, -50)),
        ).rejects.toMatchObject({ code: 'fileDamaged' });
    });

    test('refuses a page of 65535 by 65535 pixels', async () => {
        await expect(
            renderBookPage(0, patchChunk('INFO', 8, [255, 255, 255, 255])),
        ).rejects.toMatchObject({ code: 'formatLimitExceeded' });
    });

    test('refuses an index file whose pages are separate files', async () => {
        await expect(openBytes(patchChunk('DIRM', 8, [1]))).rejects.toMatchObject({
            code: 'formatUnsupported',
        });
    });

    // The time cap is the test's timeout.
    test('renders or rejects randomly damaged files with a known error, in bounded memory', async () => {
        const maxBufferGrowth = 512 * 1024 ** 2;
        const initialBufferSize = process.memoryUsage().arrayBuffers;
        const edits = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 6 });

        await fc.assert(
            fc.asyncProperty(
                fc.constantFrom(BOOK, SHARED_DICTIONARY_BOOK),
                edits,
                async (original, byteEdits) => {
                    const bytes = original.slice();
                    for (const [offset, value] of byteEdits) bytes[offset % bytes.length] = value;

                    const errors: unknown[] = [];
                    const recordError = (error: unknown) => void errors.push(error);
                    const djvu = await openBytes(bytes).catch(recordError);
                    await djvu?.readMetadata().catch(recordError);
                    await djvu?.readOutline().catch(recordError);
                    for (let index = 0; djvu && index < djvu.pageCount; index++) {
                        await djvu.renderPage(index).catch(recordError);
                    }

                    expect(errors.filter((error) => getErrorCode(error) === 'unknown')).toEqual([]);
                    expect(process.memoryUsage().arrayBuffers - initialBufferSize).toBeLessThan(
                        maxBufferGrowth,
                    );
                },
            ),
            { seed: 20_270_110, numRuns: 60 },
        );
    });
});
