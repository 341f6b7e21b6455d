import { parseLocator, serializeLocator } from '@/domain/locator';
import {
    getRecordId,
    parseRecord,
    serializeRecord,
    type RecordOfKind,
} from '@/domain/sync/libraryRecord';
import { SyncError, type SyncServices } from '@/platform/sync';
import { FAKE_SYNC_MODES, FakeSyncStore, type FakeSyncEntry } from '../FakeSyncStore';
import { addAction, addDisplay, addSwitch } from '../preview/controls';
import type { PreviewEnvironment } from '../preview/previewEnvironment';

const ACCOUNTS = ['first', 'second', 'none'] as const;
const LATENCIES_MS = { none: 0, '2 s': 2_000, '20 s': 20_000 };

/** Each account's cloud is in `localStorage`, so it outlives a restart of the app. */
export function createPreviewSyncServices({ isOffline }: PreviewEnvironment): SyncServices {
    const account = addSwitch<string>('cloudAccount', 'Cloud account', 'first', ACCOUNTS);
    const mode = addSwitch(
        'cloudMode',
        'Cloud',
        FAKE_SYNC_MODES[0] as FakeSyncStore['mode'],
        FAKE_SYNC_MODES,
    );
    const latency = addSwitch<keyof typeof LATENCIES_MS>('cloudLatency', 'Cloud latency', 'none', [
        'none',
        '2 s',
        '20 s',
    ]);
    const display = addDisplay('cloudContents', 'Cloud contents');
    const store = new FakeSyncStore();
    const getStorageKey = (): string => `preview-cloud:${account.get()}`;

    function loadStore(): void {
        const json = localStorage.getItem(getStorageKey()) ?? '[]';
        store.loadEntries(JSON.parse(json) as FakeSyncEntry[]);
        showContents();
    }

    function showContents(): void {
        display.textContent = `${store.listRecords().length} records, ${store.callCount} calls`;
    }

    async function callStore<Result>(call: () => Promise<Result>): Promise<Result> {
        store.mode = isOffline.get() ? 'unreachable' : mode.get();
        store.latencyMs = LATENCIES_MS[latency.get()];
        try {
            return await call();
        } finally {
            localStorage.setItem(getStorageKey(), JSON.stringify(store.listEntries()));
            showContents();
        }
    }

    addAction('readOnOtherDevice', 'Read on, on another device', () =>
        callStore(async () => readNextChapterElsewhere(store)),
    );
    account.subscribe(loadStore);
    loadStore();

    const hasAccount = async (): Promise<boolean> => account.get() !== 'none';
    return {
        syncStore: {
            pull: (sinceChangeTag) => callStore(() => store.pull(sinceChangeTag)),
            push: (records) => callStore(() => store.push(records)),
            delete: (ids) => callStore(() => store.delete(ids)),
        },
        cloudAccount: {
            provider: 'icloud',
            isAvailable: hasAccount,
            requestAccess: hasAccount,
            async getAccountId() {
                if (!(await hasAccount())) throw new SyncError('noAccount', 'account is "none"');
                return account.get();
            },
        },
    };
}

/** Saves a position one chapter after the cloud's latest, as a second device would. */
function readNextChapterElsewhere(store: FakeSyncStore): void {
    const [latest] = store
        .listRecords()
        .filter(({ kind }) => kind === 'position')
        .sort((first, second) => second.modifiedAt - first.modifiedAt);
    const position = parseRecord(latest?.payload ?? '') as RecordOfKind<'position'> | null;
    if (!position?.data) return;
    const chapterIndex = parseLocator(position.data.locator).chapterIndex + 1;
    const record = {
        ...position,
        itemKey: 'other-device',
        modifiedAt: Date.now(),
        data: {
            ...position.data,
            locator: serializeLocator({ chapterIndex, offset: 0 }),
            quote: null,
            progressPct: Math.min(100, position.data.progressPct + 10),
            chapterLabel: null,
            replaces: {},
        },
    };
    const { kind, modifiedAt } = record;
    const payload = serializeRecord(record);
    store.writeRecord({ id: getRecordId(record), kind, payload, modifiedAt, syncChangeTag: null });
}
