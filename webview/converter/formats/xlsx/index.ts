import { AppError } from '@/domain/errors';
import { MAX_SHEET_PART_SIZE } from '../reflowable/limits';
import { memoize } from '../reflowable/memoize';
import { getRelationshipId, openOfficePackage } from '../reflowable/officePackage';
import { parseCellFormats } from './cellFormats';
import { isTrue, parseSharedStrings } from './parseSheet';
import { createSheetChapters } from './sheetChapters';
import type { OpenBook, SourceChapter } from '../../sourceBook';
import type { Workbook } from './parseSheet';

export const openBook: OpenBook = async (context) => {
    const officePackage = await openOfficePackage(context, MAX_SHEET_PART_SIZE);
    const { mainPath, metadata, readText, readXml, readRelationships } = officePackage;
    const root = await readXml(mainPath);
    const relationships = await readRelationships(mainPath);

    async function parsePart(type: string, parse: (xml: string) => string[]): Promise<string[]> {
        const path = relationships.find((relationship) => relationship.type === type)?.target;
        return path ? parse(await readText(path)) : [];
    }

    const loadWorkbook = memoize(async (): Promise<Workbook> => ({
        sharedStrings: await parsePart('sharedStrings', parseSharedStrings),
        cellFormats: await parsePart('styles', parseCellFormats),
        isDate1904: isTrue(root.querySelector('workbookPr')?.getAttribute('date1904')),
    }));

    const visibleSheets = root.querySelectorAll(
        'sheets > sheet:not([state="hidden"], [state="veryHidden"])',
    );
    const chapters: SourceChapter[] = [];
    for (const sheet of visibleSheets) {
        const path = relationships.find(({ id }) => id === getRelationshipId(sheet, 'id'))?.target;
        if (!path) continue;
        const label = sheet.getAttribute('name') ?? '';
        chapters.push(...(await createSheetChapters(officePackage, { path, label }, loadWorkbook)));
    }
    if (chapters.length === 0) throw new AppError('fileDamaged', `${mainPath} lists no sheet`);
    return { metadata, loadContent: async () => ({ chapters }) };
};
