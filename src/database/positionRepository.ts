import type { ReadingPosition } from '@/domain/book';
import { parseLocator, serializeLocator, type TextQuote } from '@/domain/locator';
import type { SqlExecutor } from './database';
import { parseJsonColumn, serializeJsonColumn, upsertRow } from './sql';

interface PositionRow extends Omit<ReadingPosition, 'locator' | 'quote'> {
    locator: string;
    quote: string | null;
}

export async function findPosition(
    executor: SqlExecutor,
    bookId: string,
): Promise<ReadingPosition | null> {
    const row = await executor.selectOne<PositionRow>(
        'SELECT bookId, locator, quote, progressPct, chapterLabel, modifiedAt FROM reading_positions WHERE bookId = ?',
        [bookId],
    );
    return (
        row && {
            ...row,
            locator: parseLocator(row.locator),
            quote: parseJsonColumn<TextQuote>(row.quote),
        }
    );
}

export function savePosition(executor: SqlExecutor, position: ReadingPosition): Promise<void> {
    return upsertRow(executor, 'reading_positions', ['bookId'], {
        ...position,
        locator: serializeLocator(position.locator),
        quote: serializeJsonColumn(position.quote),
    });
}
