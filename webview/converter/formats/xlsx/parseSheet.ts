import { formatNumber } from './cellFormats';
import { scanXml } from './scanXml';

export interface Workbook {
    readonly sharedStrings: readonly string[];
    readonly cellFormats: readonly string[];
    readonly isDate1904: boolean;
}

export interface Cell {
    readonly columnIndex: number;
    readonly text: string;
    readonly isNumber: boolean;
}

export interface Sheet {
    /** The visible cells that have a value, by row number. */
    readonly rows: Map<number, Cell[]>;
    /** The last column of each merged range, by the `row:column` of its first cell. */
    readonly mergeEnds: Map<string, number>;
}

/** Returns 1 for `A7` and 27 for `AA7`. */
function parseColumnIndex(reference: string): number {
    const letters = reference.replace(/[^A-Z]/g, '');
    return [...letters].reduce((index, letter) => index * 26 + parseInt(letter, 36) - 9, 0);
}

export function isTrue(attribute: string | null | undefined): boolean {
    return attribute === '1' || attribute === 'true';
}

/** A control character is stored as `_x000D_`. */
function unescapeString(text: string): string {
    return text.replace(/_x([\dA-F]{4})_/g, (_match, hex: string) =>
        String.fromCharCode(parseInt(hex, 16)),
    );
}

export function parseSharedStrings(xml: string): string[] {
    const strings: string[] = [];
    let value = '';
    let isInPhoneticRun = false;
    scanXml(xml, {
        onOpen(name) {
            if (name === 'si') value = '';
            if (name === 'rPh') isInPhoneticRun = true;
        },
        onClose(name, text) {
            if (name === 't' && !isInPhoneticRun) value += text;
            if (name === 'rPh') isInPhoneticRun = false;
            if (name === 'si') strings.push(unescapeString(value));
        },
    });
    return strings;
}

function formatCell(value: string, type: string, styleIndex: number, workbook: Workbook): string {
    switch (type) {
        case 's':
            return workbook.sharedStrings[Number(value)] ?? '';
        case 'b':
            return isTrue(value) ? 'TRUE' : 'FALSE';
        case 'n':
            return formatNumber(
                Number(value),
                workbook.cellFormats[styleIndex] ?? 'General',
                workbook.isDate1904,
            );
        default:
            return unescapeString(value);
    }
}

export function parseSheet(xml: string, workbook: Workbook): Sheet {
    const sheet: Sheet = { rows: new Map(), mergeEnds: new Map() };
    const hiddenColumns: { min: number; max: number }[] = [];
    let row = { number: 0, isHidden: false, cells: [] as Cell[] };
    let cell = { columnIndex: 0, type: 'n', styleIndex: 0, value: '' };

    function addCell(): void {
        const { columnIndex, type, styleIndex, value } = cell;
        if (
            value === '' ||
            hiddenColumns.some(({ min, max }) => columnIndex >= min && columnIndex <= max)
        )
            return;
        const text = formatCell(value, type, styleIndex, workbook);
        if (text.trim()) row.cells.push({ columnIndex, text, isNumber: type === 'n' });
    }

    scanXml(xml, {
        onOpen(name, getAttributes) {
            if (name === 'c') {
                const { r, t = 'n', s = '0' } = getAttributes();
                const columnIndex = r ? parseColumnIndex(r) : cell.columnIndex + 1;
                cell = { columnIndex, type: t, styleIndex: Number(s), value: '' };
            } else if (name === 'row') {
                const { r, hidden } = getAttributes();
                row = { number: Number(r ?? row.number + 1), isHidden: isTrue(hidden), cells: [] };
                cell.columnIndex = 0;
            } else if (name === 'col') {
                const { min, max, hidden } = getAttributes();
                if (isTrue(hidden)) hiddenColumns.push({ min: Number(min), max: Number(max) });
            } else if (name === 'mergeCell') {
                const [start = '', end = start] = getAttributes().ref?.split(':') ?? [];
                sheet.mergeEnds.set(
                    `${start.replace(/\D/g, '')}:${parseColumnIndex(start)}`,
                    parseColumnIndex(end),
                );
            }
        },
        onClose(name, text) {
            if (name === 'v' || name === 't') cell.value += text;
            else if (name === 'c') addCell();
            else if (name === 'row' && !row.isHidden && row.cells.length > 0)
                sheet.rows.set(row.number, row.cells);
        },
    });
    return sheet;
}
