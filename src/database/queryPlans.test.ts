import { createTestCore } from '@dev/testing/testCore';
import { countBooks } from './bookListing';
import { findLastOpenedBook } from './bookRepository';
import type { SqlExecutor, SqlParameter } from './database';
import { listUnindexedContentIds } from './indexStateRepository';

async function explainQuery(runQuery: (executor: SqlExecutor) => Promise<unknown>) {
    const { libraryDatabase } = await createTestCore();
    const steps: { detail: string }[] = [];
    async function explain(sql: string, parameters?: readonly SqlParameter[]) {
        steps.push(
            ...(await libraryDatabase.selectAll<{ detail: string }>(
                `EXPLAIN QUERY PLAN ${sql}`,
                parameters,
            )),
        );
    }
    await runQuery({
        selectAll: (sql, parameters) => explain(sql, parameters).then(() => []),
        selectOne: (sql, parameters) => explain(sql, parameters).then(() => null),
        run: explain,
    });
    return steps.map((step) => step.detail).join('\n');
}

test.each([
    ['the last opened book', findLastOpenedBook, 'INDEX books_by_opened_time'],
    ['the unindexed books', listUnindexedContentIds, 'INDEX books_unindexed'],
    [
        'the book count',
        (executor: SqlExecutor) => countBooks(executor, { kind: 'all' }),
        'COVERING INDEX',
    ],
])('finds %s at launch without reading every book', async (_name, runQuery, expectedStep) => {
    expect(await explainQuery(runQuery)).toContain(expectedStep);
});
