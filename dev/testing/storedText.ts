import type { Core } from '@/core/core';

/** Returns the names of the library's tables that have `text` in any column of any row. */
export async function listTablesContaining(
    { libraryDatabase }: Core,
    text: string,
): Promise<string[]> {
    const tables = await libraryDatabase.selectAll<{ name: string }>(
        `SELECT name FROM sqlite_schema WHERE type = 'table'`,
    );
    const names: string[] = [];
    for (const { name } of tables) {
        const rows = await libraryDatabase.selectAll(`SELECT * FROM ${name}`);
        if (JSON.stringify(rows).includes(text)) names.push(name);
    }
    return names;
}
