import { appearanceSchema, type Appearance } from '@/domain/appearance';
import type { SqlExecutor } from './database';
import { upsertRow } from './sql';

const APPEARANCE_COLUMNS = Object.keys(appearanceSchema.shape).join(', ');

/** Returns null for a book that has never been opened. */
export function findBookSettings(
    executor: SqlExecutor,
    bookId: string,
): Promise<Appearance | null> {
    return executor.selectOne<Appearance>(
        `SELECT ${APPEARANCE_COLUMNS} FROM book_settings WHERE bookId = ?`,
        [bookId],
    );
}

export function saveBookSettings(
    executor: SqlExecutor,
    bookId: string,
    appearance: Appearance,
    modifiedAt: number,
): Promise<void> {
    return upsertRow(executor, 'book_settings', ['bookId'], { ...appearance, bookId, modifiedAt });
}
