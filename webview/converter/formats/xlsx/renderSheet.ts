import { escapeHtml } from '../../text/escapeHtml';
import type { Cell, Sheet } from './parseSheet';

/** A phone shows about this many columns. Each row of a wider sheet becomes a list of fields. */
const MAX_TABLE_COLUMN_COUNT = 5;
const MAX_LABEL_LENGTH = 80;

type Row = readonly [rowNumber: number, cells: readonly Cell[]];

function renderText(cell: Cell): string {
    return escapeHtml(cell.text).replace(/\r?\n/g, '<br>');
}

function renderTableRows(
    rows: readonly Row[],
    columnIndexes: readonly number[],
    sheet: Sheet,
): string[] {
    return rows.map(([rowNumber, cells]) => {
        let html = '';
        let mergeEnd = 0;
        for (const columnIndex of columnIndexes) {
            const cell = cells.find((candidate) => candidate.columnIndex === columnIndex);
            if (!cell) {
                if (columnIndex > mergeEnd) html += '<td></td>';
                continue;
            }
            mergeEnd = sheet.mergeEnds.get(`${rowNumber}:${columnIndex}`) ?? columnIndex;
            const span = columnIndexes.filter(
                (index) => index >= columnIndex && index <= mergeEnd,
            ).length;
            html += `<td${span > 1 ? ` colspan="${span}"` : ''}${cell.isNumber ? ' style="text-align:end"' : ''}>${renderText(cell)}</td>`;
        }
        return `<tr>${html}</tr>`;
    });
}

function formatColumnName(columnIndex: number): string {
    if (columnIndex === 0) return '';
    const letter = String.fromCharCode('A'.charCodeAt(0) + ((columnIndex - 1) % 26));
    return formatColumnName(Math.floor((columnIndex - 1) / 26)) + letter;
}

/** Labels each value with its column's header: the first row that fills most columns, if it is text. */
function renderRecords(rows: readonly Row[], columnCount: number): string[] {
    const headerIndex = rows.findIndex(([, cells]) => cells.length > columnCount / 2);
    const headerCells = rows[headerIndex]?.[1] ?? [];
    const hasHeader =
        headerCells.length > 0 &&
        headerCells.every((cell) => cell.text.length <= MAX_LABEL_LENGTH) &&
        headerCells.some((cell) => !cell.isNumber);
    const labels = new Map(
        hasHeader ? headerCells.map((cell) => [cell.columnIndex, renderText(cell)]) : [],
    );

    return rows.map(([, cells], index) => {
        if (cells.length === 1 || (hasHeader && index <= headerIndex)) {
            return `<p>${cells.map(renderText).join(' · ')}</p>`;
        }
        const fields = cells.map(
            (cell) =>
                `<b>${labels.get(cell.columnIndex) ?? formatColumnName(cell.columnIndex)}:</b> ${renderText(cell)}`,
        );
        return `<p>${fields.join('<br>')}</p>`;
    });
}

/** Renders the sheet, without its empty rows and columns, in up to `partCount` equal parts. */
export function renderSheet(sheet: Sheet, partCount: number): string[] {
    const rows = [...sheet.rows];
    const columnIndexes = [
        ...new Set(rows.flatMap(([, cells]) => cells.map((cell) => cell.columnIndex))),
    ].sort((first, second) => first - second);
    const isTable = columnIndexes.length <= MAX_TABLE_COLUMN_COUNT;
    const renderedRows = isTable
        ? renderTableRows(rows, columnIndexes, sheet)
        : renderRecords(rows, columnIndexes.length);

    const length = Math.min(partCount, rows.length);
    const getFirstRowIndex = (partIndex: number): number =>
        Math.ceil((partIndex * rows.length) / length);
    return Array.from({ length }, (_, index) => {
        const partRows = renderedRows.slice(getFirstRowIndex(index), getFirstRowIndex(index + 1));
        return isTable ? `<table>${partRows.join('')}</table>` : partRows.join('<hr>');
    });
}
