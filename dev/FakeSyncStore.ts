import type { Clock } from '@/platform/storage';
import {
    SYNC_BATCH_SIZE,
    SyncError,
    type PushResult,
    type SyncPage,
    type SyncRecord,
    type SyncStore,
} from '@/platform/sync';
import { systemClock } from '@/platform/systemClock';

/** `quotaExceeded` refuses writes only. `responseLost` applies a write and then fails. */
export const FAKE_SYNC_MODES = [
    'online',
    'unreachable',
    'quotaExceeded',
    'permissionDenied',
    'responseLost',
    'dataDeleted',
] as const;

export type FakeSyncMode = (typeof FAKE_SYNC_MODES)[number];

/** The latest change to one id. `record` is null after a deletion. */
export interface FakeSyncEntry {
    readonly id: string;
    readonly sequence: number;
    readonly record: SyncRecord | null;
}

/** An in-memory cloud container with CloudKit's change feed and conditional writes. */
export class FakeSyncStore implements SyncStore {
    mode: FakeSyncMode = 'online';
    latencyMs = 0;
    pageSize = SYNC_BATCH_SIZE;
    callCount = 0;

    /** The change feed. An entry's index is its `sequence` - 1, and a superseded entry is null. */
    private feed: (FakeSyncEntry | null)[] = [];
    private readonly entries = new Map<string, FakeSyncEntry>();
    private readonly clock: Clock;

    constructor(clock: Clock = systemClock) {
        this.clock = clock;
    }

    async pull(sinceChangeTag: string | null): Promise<SyncPage> {
        await this.beginCall();
        let index = Number(sinceChangeTag ?? 0);
        if (index > this.feed.length) {
            throw new SyncError('changeTagExpired', `changeTag ${sinceChangeTag} is unknown`);
        }
        const page: FakeSyncEntry[] = [];
        while (index < this.feed.length && page.length < this.pageSize) {
            const entry = this.feed[index++];
            if (entry) page.push(entry);
        }
        return {
            records: page.flatMap(({ record }) => record ?? []),
            deletedIds: page.filter(({ record }) => !record).map(({ id }) => id),
            changeTag: String(index),
            hasMore: index < this.feed.length,
        };
    }

    async push(records: readonly SyncRecord[]): Promise<PushResult> {
        await this.beginCall();
        if (this.mode === 'quotaExceeded') throw new SyncError('quotaExceeded', 'store is full');
        const saved: SyncRecord[] = [];
        const conflicts: SyncRecord[] = [];
        for (const record of records) {
            const current = this.entries.get(record.id)?.record;
            if (current && current.syncChangeTag !== record.syncChangeTag) conflicts.push(current);
            else saved.push(this.writeRecord(record));
        }
        this.endWrite();
        return { saved, conflicts };
    }

    async delete(ids: readonly string[]): Promise<void> {
        await this.beginCall();
        for (const id of ids) if (this.entries.get(id)?.record) this.appendEntry(id, null);
        this.endWrite();
    }

    /** Stores `record` unconditionally, as another client would. */
    writeRecord(record: SyncRecord): SyncRecord {
        const savedRecord = { ...record, syncChangeTag: String(this.feed.length + 1) };
        this.appendEntry(record.id, savedRecord);
        return savedRecord;
    }

    listRecords(): SyncRecord[] {
        return this.listEntries().flatMap(({ record }) => record ?? []);
    }

    listEntries(): FakeSyncEntry[] {
        return [...this.entries.values()];
    }

    /** Replaces the contents with the result of an earlier `listEntries`. */
    loadEntries(entries: readonly FakeSyncEntry[]): void {
        this.entries.clear();
        this.feed = [];
        for (const entry of entries) {
            this.entries.set(entry.id, entry);
            this.feed[entry.sequence - 1] = entry;
        }
    }

    private appendEntry(id: string, record: SyncRecord | null): void {
        const previous = this.entries.get(id);
        if (previous) this.feed[previous.sequence - 1] = null;
        const entry = { id, sequence: this.feed.length + 1, record };
        this.feed.push(entry);
        this.entries.set(id, entry);
    }

    private async beginCall(): Promise<void> {
        this.callCount += 1;
        if (this.latencyMs > 0) {
            await new Promise<void>((resolve) => this.clock.schedule(resolve, this.latencyMs));
        }
        const { mode } = this;
        if (mode === 'unreachable' || mode === 'permissionDenied' || mode === 'dataDeleted') {
            throw new SyncError(mode, `store is in mode ${mode}`);
        }
    }

    private endWrite(): void {
        if (this.mode === 'responseLost') throw new SyncError('unreachable', 'response was lost');
    }
}
