import { buildZipWithFalseSize } from '@dev/fixtures/archiveFiles';
import { buildXlsx } from '@dev/fixtures/officeFiles';
import {
    MAX_CELL_COUNT,
    MAX_DOCUMENT_PART_SIZE,
    MAX_ILLUSTRATED_FILE_SIZE,
    MAX_TEXT_FILE_SIZE,
} from '@webview/converter/formats/reflowable/limits';
import { expect, test } from '../converter/converterTest';

const LIMIT_ERROR = { code: 'formatLimitExceeded' };

for (const [fileName, head, maxSize] of [
    ['a.txt', 'Text', MAX_TEXT_FILE_SIZE],
    ['a.rtf', '{\\rtf1', MAX_ILLUSTRATED_FILE_SIZE],
] as const) {
    test(`refuses ${fileName} at one byte over its limit`, async ({ inspectFile }) => {
        const bytes = Buffer.alloc(maxSize + 1);
        bytes.write(head);

        await expect(inspectFile(bytes, fileName)).rejects.toMatchObject(LIMIT_ERROR);
    });
}

test('refuses a DOCX file whose document expands past its limit', async ({ inspectFile }) => {
    const content = Buffer.from('<w:document/>');
    const bytes = buildZipWithFalseSize('word/document.xml', content, MAX_DOCUMENT_PART_SIZE + 1);

    await expect(inspectFile(bytes, 'a.docx')).rejects.toMatchObject(LIMIT_ERROR);
});

test('refuses a sheet with too many cells before converting it', async ({ inspectFile }) => {
    const rowsXml = `<row>${'<c><v>1</v></c>'.repeat(MAX_CELL_COUNT + 1)}</row>`;

    await expect(inspectFile(buildXlsx([{ name: 'A', rowsXml }]), 'a.xlsx')).rejects.toMatchObject(
        LIMIT_ERROR,
    );
});
