import { z } from 'zod';
import { timeSchema } from '@/domain/sync/recordData';
import { BOOK_FORMATS } from '@/domain/formats';

/**
 * A backup is UTF-8 text with one JSON value on each line: a header, then records, sessions and
 * statistics books, then a trailer with the SHA-256 of everything before it.
 */
export const BACKUP_VERSION = 1;
export const BACKUP_FORMAT_NAME = 'inkleaf-backup';
export const BACKUP_FILE_EXTENSION = 'inkleaf';

/** A restore holds the file in memory. 5,000 books with 50,000 marks take about a quarter of this. */
export const MAX_BACKUP_SIZE = 128 * 1024 ** 2;

/** The number of lines handled between two calls to storage, which let the interface run. */
export const BACKUP_BATCH_SIZE = 500;

export const headerSchema = z.object({
    format: z.literal(BACKUP_FORMAT_NAME),
    version: z.int().min(1),
    createdAt: timeSchema,
});

export const trailerSchema = z.object({ sha256: z.string() });

/** A book that the statistics show. `bookKey` is null if it was deleted. */
export const statisticsBookSchema = z.object({
    id: z.string(),
    bookKey: z.string().nullable(),
    title: z.string(),
    author: z.string().nullable(),
    format: z.enum(BOOK_FORMATS),
    addedAt: timeSchema,
    finishedAt: timeSchema.nullable(),
});

/** `bookId` is the `id` of a statistics book. */
export const sessionSchema = z.object({
    id: z.string(),
    bookId: z.string(),
    startedAt: timeSchema,
    endedAt: timeSchema,
    pagesTurned: z.number(),
    seconds: z.number().min(0),
    progressPctRead: z.number(),
});

export const statisticsLineSchema = z.union([
    z.strictObject({ session: sessionSchema }),
    z.strictObject({ statisticsBook: statisticsBookSchema }),
]);

export type StatisticsBook = z.infer<typeof statisticsBookSchema>;
export type BackupSession = z.infer<typeof sessionSchema>;

export function joinLines(lines: readonly string[]): string {
    return lines.map((line) => `${line}\n`).join('');
}
