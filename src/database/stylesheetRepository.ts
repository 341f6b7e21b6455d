import { BOOK_NUMBER_SQL } from './bookNumberSql';
import type { SqlExecutor } from './database';
import { IN_JSON_ARRAY, insertRows } from './sql';

export interface Stylesheet {
    readonly stylesheetIndex: number;
    readonly css: string;
}

export function insertStylesheets(
    executor: SqlExecutor,
    bookNumber: number,
    stylesheets: readonly Stylesheet[],
): Promise<void> {
    const rows = stylesheets.map(({ stylesheetIndex, css }) => ({
        bookNumber,
        stylesheetIndex,
        css,
    }));
    return insertRows(executor, 'stylesheets', rows);
}

export function listStylesheets(
    executor: SqlExecutor,
    contentId: string,
    stylesheetIndexes: readonly number[],
): Promise<Stylesheet[]> {
    return executor.selectAll<Stylesheet>(
        `SELECT stylesheetIndex, css FROM stylesheets
         WHERE bookNumber = ${BOOK_NUMBER_SQL} AND stylesheetIndex ${IN_JSON_ARRAY}`,
        [contentId, JSON.stringify(stylesheetIndexes)],
    );
}
