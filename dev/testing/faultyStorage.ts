import type { FileStore, SqlConnection, StorageServices } from '@/platform/storage';

/** `kill` stops every later call. `fullDisk` fails every later write except the removal of files. */
export type FaultKind = 'kill' | 'fullDisk';

export interface FaultyStorage {
    readonly services: StorageServices;
    /** Starts counting writes. The fault begins at the write with index `writeIndex`. */
    armFault(kind: FaultKind, writeIndex: number): void;
    hasFaulted(): boolean;
    /** Resolves when the app is killed. */
    readonly killed: Promise<void>;
    /** Ends the run as the end of the process does, rolling back any open transaction. */
    terminate(): Promise<void>;
}

const SQL_WRITE_PATTERN = /^\s*(INSERT|UPDATE|DELETE|COMMIT)/;

export function createFaultyStorage(services: StorageServices): FaultyStorage {
    const connectionsInTransaction = new Set<SqlConnection>();
    const pendingCalls = new Set<Promise<unknown>>();
    let fault: { kind: FaultKind; remainingWriteCount: number } | null = null;
    let hasFaulted = false;
    let isTerminated = false;
    let reportKill = (): void => undefined;
    const killed = new Promise<void>((resolve) => (reportKill = resolve));

    /** `writePartially` leaves what a write that stops halfway would. */
    async function guardCall<Result>(
        access: 'read' | 'write' | 'remove',
        call: () => Promise<Result>,
        writePartially?: () => Promise<void>,
    ): Promise<Result> {
        const canFault = access === 'write' || (access === 'remove' && fault?.kind === 'kill');
        if (!isTerminated && canFault && fault && fault.remainingWriteCount-- <= 0) {
            hasFaulted = true;
            isTerminated = fault.kind === 'kill';
            await writePartially?.();
            if (fault.kind === 'fullDisk') throw new Error('database or disk is full');
            reportKill();
        }
        if (isTerminated) return new Promise(() => undefined);
        const result = call();
        pendingCalls.add(result);
        return result.finally(() => pendingCalls.delete(result));
    }

    function guardConnection(connection: SqlConnection): SqlConnection {
        const getAccess = (sql: string) => (SQL_WRITE_PATTERN.test(sql) ? 'write' : 'read');
        return {
            executeScript: (sql) =>
                guardCall(getAccess(sql), () => {
                    if (sql.startsWith('BEGIN')) connectionsInTransaction.add(connection);
                    else connectionsInTransaction.delete(connection);
                    return connection.executeScript(sql);
                }),
            execute: (sql, values) =>
                guardCall(getAccess(sql), () => connection.execute(sql, values)),
        };
    }

    function guardFiles(files: FileStore): FileStore {
        const truncateFile = (path: string) => () => files.write(path, '{');
        return {
            ...files,
            write: (path, data, options) =>
                guardCall('write', () => files.write(path, data, options), truncateFile(path)),
            copyFromUri: (uri, path) =>
                guardCall('write', () => files.copyFromUri(uri, path), truncateFile(path)),
            moveFile: (source, destination) =>
                guardCall('write', () => files.moveFile(source, destination)),
            remove: (path) => guardCall('remove', () => files.remove(path)),
        };
    }

    return {
        services: {
            ...services,
            files: guardFiles(services.files),
            openDatabase: async (fileName) =>
                guardConnection(await services.openDatabase(fileName)),
        },
        armFault: (kind, writeIndex) => void (fault = { kind, remainingWriteCount: writeIndex }),
        hasFaulted: () => hasFaulted,
        killed,
        async terminate() {
            isTerminated = true;
            await Promise.allSettled(pendingCalls);
            for (const connection of connectionsInTransaction)
                await connection.executeScript('ROLLBACK');
        },
    };
}
