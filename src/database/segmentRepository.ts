import type { Segment } from '@/domain/content';
import type { Locator } from '@/domain/locator';
import { BOOK_NUMBER_SQL } from './bookNumberSql';
import type { SqlExecutor } from './database';
import { insertRows } from './sql';

type SegmentColumns = Pick<Segment, 'chapterIndex' | 'startOffset' | 'html'>;

export function insertSegments(
    executor: SqlExecutor,
    bookNumber: number,
    segments: readonly Segment[],
): Promise<void> {
    const rows = segments.map(({ chapterIndex, startOffset, html, ...properties }) => ({
        bookNumber,
        chapterIndex,
        startOffset,
        html,
        properties: JSON.stringify(properties),
    }));
    return insertRows(executor, 'segments', rows);
}

/** Returns the segment that contains `locator`. */
export async function findSegment(
    executor: SqlExecutor,
    contentId: string,
    locator: Locator,
): Promise<Segment | null> {
    const row = await executor.selectOne<SegmentColumns & { properties: string }>(
        `SELECT chapterIndex, startOffset, html, properties FROM segments
         WHERE bookNumber = ${BOOK_NUMBER_SQL} AND chapterIndex = ? AND startOffset <= ?
         ORDER BY startOffset DESC LIMIT 1`,
        [contentId, locator.chapterIndex, locator.offset],
    );
    if (!row) return null;
    const { properties, ...columns } = row;
    return { ...columns, ...(JSON.parse(properties) as Omit<Segment, keyof SegmentColumns>) };
}
