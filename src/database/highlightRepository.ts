import {
    compareLocators,
    parseLocator,
    serializeLocator,
    type LocatorRange,
} from '@/domain/locator';
import type { Highlight } from '@/domain/marks';
import type { SqlExecutor, SqlParameter } from './database';
import { insertRows, updateRowById } from './sql';

interface HighlightRow extends Omit<Highlight, 'range' | 'quote' | 'isDetached'> {
    startLocator: string;
    endLocator: string;
    text: string;
    prefix: string;
    suffix: string;
    isDetached: number;
}

export type HighlightChanges = Partial<
    Omit<Highlight, 'id' | 'bookId' | 'createdAt' | 'modifiedAt'>
>;

const SELECT_SQL = `SELECT id, bookId, startLocator, endLocator, text, prefix, suffix, color, note,
    chapterLabel, isDetached, createdAt, updatedAt, modifiedAt FROM highlights WHERE deletedAt IS NULL`;

function toHighlight(row: HighlightRow): Highlight {
    return {
        id: row.id,
        bookId: row.bookId,
        range: { start: parseLocator(row.startLocator), end: parseLocator(row.endLocator) },
        quote: { prefix: row.prefix, exact: row.text, suffix: row.suffix },
        color: row.color,
        note: row.note,
        chapterLabel: row.chapterLabel,
        isDetached: row.isDetached === 1,
        createdAt: row.createdAt,
        updatedAt: row.updatedAt,
        modifiedAt: row.modifiedAt,
    };
}

function toColumns({ range, quote, ...fields }: Partial<Highlight>): Record<string, SqlParameter> {
    return {
        ...fields,
        ...(range && {
            startLocator: serializeLocator(range.start),
            endLocator: serializeLocator(range.end),
        }),
        ...(quote && { text: quote.exact, prefix: quote.prefix, suffix: quote.suffix }),
    };
}

/** Returns the highlights of `bookId` in reading order, or those of every book if it is omitted. */
export async function listHighlights(executor: SqlExecutor, bookId?: string): Promise<Highlight[]> {
    const rows = await (bookId === undefined
        ? executor.selectAll<HighlightRow>(SELECT_SQL)
        : executor.selectAll<HighlightRow>(`${SELECT_SQL} AND bookId = ?`, [bookId]));
    return rows
        .map(toHighlight)
        .sort((first, second) => compareLocators(first.range.start, second.range.start));
}

/** Returns null for an unknown or deleted highlight. */
export async function findHighlight(
    executor: SqlExecutor,
    highlightId: string,
): Promise<Highlight | null> {
    const row = await executor.selectOne<HighlightRow>(`${SELECT_SQL} AND id = ?`, [highlightId]);
    return row && toHighlight(row);
}

/** Returns a painted highlight that covers exactly `range`. */
export async function findHighlightByRange(
    executor: SqlExecutor,
    bookId: string,
    { start, end }: LocatorRange,
): Promise<Highlight | null> {
    const row = await executor.selectOne<HighlightRow>(
        `${SELECT_SQL} AND bookId = ? AND startLocator = ? AND endLocator = ? AND NOT isDetached`,
        [bookId, serializeLocator(start), serializeLocator(end)],
    );
    return row && toHighlight(row);
}

export function insertHighlight(executor: SqlExecutor, highlight: Highlight): Promise<void> {
    return insertRows(executor, 'highlights', [toColumns(highlight)]);
}

export function updateHighlight(
    executor: SqlExecutor,
    highlightId: string,
    changes: HighlightChanges,
    modifiedAt: number,
): Promise<void> {
    const columns = toColumns({ ...changes, modifiedAt });
    return updateRowById(executor, 'highlights', highlightId, columns);
}

export function deleteHighlight(
    executor: SqlExecutor,
    highlightId: string,
    deletedAt: number,
): Promise<void> {
    return updateRowById(executor, 'highlights', highlightId, { deletedAt, modifiedAt: deletedAt });
}
