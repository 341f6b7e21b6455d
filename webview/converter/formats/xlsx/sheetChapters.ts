import type { SourceChapter } from '../../sourceBook';
import { assertSizeLimit } from '../reflowable/assertSizeLimit';
import { escapeHtml } from '../../text/escapeHtml';
import { MAX_CELL_COUNT } from '../reflowable/limits';
import { memoize } from '../reflowable/memoize';
import type { OfficePackage } from '../reflowable/officePackage';
import { parseSheet, type Workbook } from './parseSheet';
import { renderSheet } from './renderSheet';

/** A book opens when its first chapter is converted, so a larger sheet becomes several. */
const MAX_CHAPTER_CELL_COUNT = 20_000;
const MIN_CELL_SIZE = '<c><v>1</v></c>'.length;
const VALUE_END_TAG = /<\/(?:\w+:)?(?:v|is)>/g;

async function countChapters(officePackage: OfficePackage, path: string): Promise<number> {
    if (officePackage.getPartSize(path) <= MAX_CHAPTER_CELL_COUNT * MIN_CELL_SIZE) return 1;
    const cellCount = (await officePackage.readText(path)).match(VALUE_END_TAG)?.length ?? 1;
    assertSizeLimit(`Cells of ${path}`, cellCount, MAX_CELL_COUNT);
    return Math.ceil(cellCount / MAX_CHAPTER_CELL_COUNT);
}

/** Only the first chapter has `label`, so the contents lists the sheet once. */
export async function createSheetChapters(
    officePackage: OfficePackage,
    { path, label }: { path: string; label: string },
    loadWorkbook: () => Promise<Workbook>,
): Promise<SourceChapter[]> {
    const chapterCount = await countChapters(officePackage, path);
    const renderChapters = memoize(async () => {
        const sheet = parseSheet(await officePackage.readText(path), await loadWorkbook());
        return renderSheet(sheet, chapterCount);
    });
    return Array.from({ length: chapterCount }, (_, index) => ({
        path: `${path}-${index}`,
        label: index === 0 ? label : undefined,
        isEscapedText: true,
        async loadHtml() {
            const heading = index === 0 ? `<h2>${escapeHtml(label)}</h2>` : '';
            return heading + ((await renderChapters())[index] ?? '');
        },
    }));
}
