import { z } from 'zod';
import { parseJson } from '@/domain/parseJson';
import { createSerialQueue } from '@/utils/serialQueue';
import { SYNC_BATCH_SIZE, SyncError, type SyncRecord, type SyncStore } from '../sync';
import type { DriveClient, DriveFile } from './driveClient';

/** Bounds the transfer for one edit, whatever the size of the library. */
export const MAX_SEGMENT_RECORD_COUNT = SYNC_BATCH_SIZE;

const segmentSchema = z.array(
    z.object({ id: z.string(), kind: z.string(), payload: z.string(), modifiedAt: z.number() }),
);

type Segment = z.infer<typeof segmentSchema>;

/** By file id, the checksum of the contents that were pulled. */
const changeTagSchema = z.record(z.string(), z.string());

/**
 * Drive has no conditional write, so each device writes only its own files, named
 * `<writerId>.<index>.json`. It rewrites its last segment until that is full and then starts another.
 * A pull can therefore return several versions of a record, which the engine merges.
 */
export function createDriveSyncStore(
    drive: DriveClient,
    getWriterId: () => Promise<string>,
): SyncStore {
    // A write that the engine gave up on must end before the next one reads the segment.
    const enqueueWrite = createSerialQueue();
    /** By checksum, so that a deletion downloads only the segments that it changes. */
    const recordIdsByChecksum = new Map<string, ReadonlySet<string>>();

    /** Returns null for a file that this version cannot read. It is never overwritten. */
    async function readSegment(file: DriveFile): Promise<Segment | null> {
        return parseJson(await drive.downloadFile(file.id), segmentSchema);
    }

    async function listOwnSegments(): Promise<DriveFile[]> {
        const prefix = `${await getWriterId()}.`;
        return (await drive.listFiles())
            .filter(({ name }) => name.startsWith(prefix))
            .sort((first, second) => (first.name < second.name ? -1 : 1));
    }

    async function appendRecords(records: readonly SyncRecord[]): Promise<void> {
        const files = await listOwnSegments();
        const lastFile = files.at(-1);
        const lastSegment = lastFile && (await readSegment(lastFile));
        const added = records.map(({ syncChangeTag, ...record }) => record);
        const addedIds = new Set(added.map(({ id }) => id));
        const merged = [...(lastSegment ?? []).filter(({ id }) => !addedIds.has(id)), ...added];
        if (lastFile && lastSegment && merged.length <= MAX_SEGMENT_RECORD_COUNT) {
            return drive.updateFile(lastFile.id, JSON.stringify(merged));
        }
        const name = `${await getWriterId()}.${String(files.length).padStart(6, '0')}.json`;
        return drive.createFile(name, JSON.stringify(added));
    }

    /** Every device deletes the same records, each from its own segments. */
    async function removeRecords(ids: readonly string[]): Promise<void> {
        for (const file of await listOwnSegments()) {
            const knownIds = recordIdsByChecksum.get(file.md5Checksum);
            if (knownIds && !ids.some((id) => knownIds.has(id))) continue;
            const segment = (await readSegment(file)) ?? [];
            recordIdsByChecksum.set(file.md5Checksum, new Set(segment.map(({ id }) => id)));
            const kept = segment.filter(({ id }) => !ids.includes(id));
            if (kept.length < segment.length) await drive.updateFile(file.id, JSON.stringify(kept));
        }
    }

    return {
        async pull(sinceChangeTag) {
            const checksums = parseJson(sinceChangeTag ?? '{}', changeTagSchema);
            if (!checksums) throw new SyncError('changeTagExpired', 'changeTag is malformed');
            const files = await drive.listFiles();
            // The app deletes no file, so their absence means that the user cleared the folder.
            const hasKnownFile = files.some(({ id }) => id in checksums);
            if (!hasKnownFile && Object.keys(checksums).length > 0) {
                throw new SyncError('dataDeleted', 'no file of changeTag is in the folder');
            }

            const [file, ...laterFiles] = files.filter(
                ({ id, md5Checksum }) => checksums[id] !== md5Checksum,
            );
            const segment = (file && (await readSegment(file))) ?? [];
            return {
                records: segment.map((record) => ({ ...record, syncChangeTag: null })),
                deletedIds: [],
                changeTag: JSON.stringify({
                    ...checksums,
                    ...(file && { [file.id]: file.md5Checksum }),
                }),
                hasMore: laterFiles.length > 0,
            };
        },
        async push(records) {
            await enqueueWrite(() => appendRecords(records));
            return { saved: records.map(({ id }) => ({ id, syncChangeTag: null })), conflicts: [] };
        },
        delete: (ids) => enqueueWrite(() => removeRecords(ids)),
    };
}
