import { Buffer } from 'buffer';
import type { Core } from '@/core/core';
import { pingDatabase } from '@/database/sql';
import { AppError } from '@/domain/errors';
import { parseJson } from '@/domain/parseJson';
import { getTemporaryPath } from '@/domain/storagePaths';
import { parseRecord, type LibraryRecord } from '@/domain/sync/libraryRecord';
import {
    BACKUP_BATCH_SIZE,
    BACKUP_VERSION,
    headerSchema,
    joinLines,
    MAX_BACKUP_SIZE,
    statisticsLineSchema,
    trailerSchema,
    type BackupSession,
    type StatisticsBook,
} from './backupFormat';

const MAX_HEADER_SIZE = 1024;

export interface Backup {
    readonly createdAt: number;
    readonly records: LibraryRecord[];
    readonly statisticsBooks: StatisticsBook[];
    readonly sessions: BackupSession[];
}

export function checkBackupSize(size: number): void {
    if (size <= MAX_BACKUP_SIZE) return;
    throw new AppError('formatLimitExceeded', `backup size ${size} exceeds ${MAX_BACKUP_SIZE}`);
}

/** Reads only the start of the file, so that any other kind of file is refused at once. */
async function readCreationTime({ files }: Core, path: string): Promise<number> {
    const start = Buffer.from(await files.readBytes(path, 0, MAX_HEADER_SIZE)).toString();
    const header = parseJson(start.trimStart().split('\n', 1).join(''), headerSchema);
    if (!header) throw new AppError('backupDamaged', 'line 1 is not a backup header');
    if (header.version > BACKUP_VERSION) {
        throw new AppError('backupTooNew', `version ${header.version} exceeds ${BACKUP_VERSION}`);
    }
    return header.createdAt;
}

function addLine(backup: Backup, line: string, lineNumber: number): void {
    const record = parseRecord(line);
    if (record) return void backup.records.push(record);
    const entry = parseJson(line, statisticsLineSchema);
    if (!entry) throw new AppError('backupDamaged', `line ${lineNumber} is malformed`);
    if ('session' in entry) backup.sessions.push(entry.session);
    else backup.statisticsBooks.push(entry.statisticsBook);
}

function checkSessionBooks({ statisticsBooks, sessions }: Backup): void {
    const bookIds = new Set(statisticsBooks.map(({ id }) => id));
    const session = sessions.find(({ bookId }) => !bookIds.has(bookId));
    if (session) throw new AppError('backupDamaged', `session ${session.id} has no book`);
}

/** Validates the whole file and changes nothing. Rejects with `backupDamaged` or `backupTooNew`. */
export async function readBackup(core: Core, path: string): Promise<Backup> {
    const { files } = core;
    const createdAt = await readCreationTime(core, path);
    checkBackupSize((await files.getFileSize(path)) ?? 0);
    // Mail and editors can add a byte order mark or change the line endings.
    const lines = (await files.readText(path)).trim().split(/\r?\n/);
    const trailer = parseJson(lines.pop() ?? '', trailerSchema);
    if (!trailer) throw new AppError('backupDamaged', 'the last line is not a backup trailer');

    const backup: Backup = { createdAt, records: [], statisticsBooks: [], sessions: [] };
    // The file store hashes natively, and only whole files, so the lines are copied to one.
    const bodyPath = getTemporaryPath(core.createId());
    try {
        await files.write(bodyPath, joinLines(lines.slice(0, 1)));
        for (let start = 1; start < lines.length; start += BACKUP_BATCH_SIZE) {
            const batch = lines.slice(start, start + BACKUP_BATCH_SIZE);
            batch.forEach((line, index) => addLine(backup, line, start + index + 1));
            await files.write(bodyPath, joinLines(batch), { append: true });
            // A file write is synchronous on the phone, so it does not let the interface run.
            await pingDatabase(core.libraryDatabase);
        }
        if ((await files.hashFile(bodyPath)) !== trailer.sha256) {
            throw new AppError('backupDamaged', `contents do not match sha256 ${trailer.sha256}`);
        }
    } finally {
        await files.remove(bodyPath);
    }
    checkSessionBooks(backup);
    return backup;
}
