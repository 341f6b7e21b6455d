import assert from 'node:assert/strict';
import fc from 'fast-check';
import { countPendingChanges } from '@/database/sync/stateRepository';
import { runSync } from '@/features/sync/engine/runSync';
import { SyncError, type SyncStore } from '@/platform/sync';
import type { FakeSyncMode } from '../FakeSyncStore';
import { readLibrarySnapshot, type FaultyCore, type LibrarySnapshot } from '../testing/syncDevice';
import { SIMULATED_CLOUDS, type CloudName } from './simulatedClouds';
import { createSimulatedDevice, type SimulatedDevice } from './simulatedDevice';
import { SIMULATED_EDITS, type EditName, type History } from './simulatedEdits';

const DEVICE_NAMES = ['phone', 'tablet', 'spare'];
const START_TIME = Date.UTC(2027, 0, 10);
const KILL_ERROR = new Error('the app was killed');

const FREQUENT_EDITS: EditName[] = ['importBook', 'addHighlight', 'deleteHighlight', 'read'];
const deviceIndex = fc.nat(DEVICE_NAMES.length - 1);

const editStep = fc.record({
    deviceIndex,
    edit: fc.constantFrom(
        ...FREQUENT_EDITS,
        ...FREQUENT_EDITS,
        ...(Object.keys(SIMULATED_EDITS) as EditName[]),
    ),
    choice: fc.nat(99),
    elapsedMs: fc.constantFrom(0, 1_000, 40_000, 600_000),
});

const syncStep = fc.record({
    deviceIndex,
    mode: fc.constantFrom<FakeSyncMode>(
        'online',
        'online',
        'online',
        'online',
        'unreachable',
        'quotaExceeded',
        'responseLost',
    ),
    killAfterStatementCount: fc.option(fc.nat(120), { freq: 2 }),
    /** An edit on any device, and a sync if it is another, between this sync's pull and its push. */
    concurrentStep: fc.option(editStep, { freq: 2 }),
});

const scenarioArbitrary = fc.record({
    clockSkewsMs: fc.array(fc.constantFrom(0, 30_000, -30_000, 86_400_000, -86_400_000), {
        minLength: DEVICE_NAMES.length,
        maxLength: DEVICE_NAMES.length,
    }),
    pageSize: fc.constantFrom(2, 5, 200),
    steps: fc.array(
        fc.oneof({ arbitrary: editStep, weight: 2 }, { arbitrary: syncStep, weight: 1 }),
        { maxLength: 70, size: 'max' },
    ),
});

type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function checkHistory(history: History, snapshot: LibrarySnapshot): void {
    const highlightIds = new Set(snapshot.highlights.map(({ id }) => id));
    const bookHashes = new Set(snapshot.books.map(({ book }) => book));
    for (const [id, fileHash] of history.createdHighlights) {
        const deleters = history.highlightDeleters.get(id);
        const wasBookDeleted = history.bookEvents.get(fileHash)?.includes('delete');
        if (!deleters && !wasBookDeleted) assert(highlightIds.has(id), `highlight ${id} was lost`);

        // Only an edit on another device can compete with a deletion.
        const actorCount = new Set([
            ...(deleters ?? []),
            ...(history.highlightEditors.get(id) ?? []),
        ]).size;
        const isUncontested = !history.highlightEditors.has(id) || actorCount === 1;
        if (history.deletedHighlightIds.has(id) && isUncontested) {
            assert(!highlightIds.has(id), `highlight ${id} was revived`);
        }
    }
    for (const [fileHash, events] of history.bookEvents) {
        if (events.at(-1) === 'import')
            assert(bookHashes.has(fileHash), `book ${fileHash} was lost`);
        if (events.lastIndexOf('import') === 0 && events.length > 1) {
            assert(!bookHashes.has(fileHash), `book ${fileHash} was revived`);
        }
    }
}

async function runScenario(
    cloudName: CloudName,
    devices: readonly SimulatedDevice[],
    { clockSkewsMs, pageSize, steps }: ValueOf<typeof scenarioArbitrary>,
): Promise<void> {
    let time = START_TIME;
    const cloud = SIMULATED_CLOUDS[cloudName](pageSize);
    const cores: FaultyCore[] = [];
    const syncDevice = (index: number) => runSync(cores[index]!, cloud.getStore(index));
    for (const [index, device] of devices.entries()) {
        cores.push(await device.install(() => time + clockSkewsMs[index]!));
    }
    const history: History = {
        createdHighlights: new Map(),
        deletedHighlightIds: new Set(),
        highlightEditors: new Map(),
        highlightDeleters: new Map(),
        bookEvents: new Map(),
    };

    async function runEditStep(step: ValueOf<typeof editStep>): Promise<void> {
        time += step.elapsedMs;
        const core = cores[step.deviceIndex]!;
        await SIMULATED_EDITS[step.edit]({
            core,
            history,
            choice: step.choice,
            now: core.clock.now(),
        });
    }

    async function runSyncStep(step: ValueOf<typeof syncStep>): Promise<void> {
        const core = cores[step.deviceIndex]!;
        const store = cloud.getStore(step.deviceIndex);
        let { concurrentStep } = step;
        const racingStore: SyncStore = {
            pull: (sinceChangeTag) => store.pull(sinceChangeTag),
            delete: (ids) => store.delete(ids),
            async push(records) {
                if (concurrentStep) {
                    const otherIndex = concurrentStep.deviceIndex;
                    if (otherIndex === step.deviceIndex) core.stopFailing();
                    await runEditStep(concurrentStep);
                    concurrentStep = null;
                    if (otherIndex !== step.deviceIndex) await syncDevice(otherIndex);
                }
                return store.push(records);
            },
        };
        cloud.setMode(step.mode);
        if (step.killAfterStatementCount !== null)
            core.failAfter(step.killAfterStatementCount, KILL_ERROR);
        try {
            await runSync(core, racingStore);
        } catch (error) {
            if (error !== KILL_ERROR && !(error instanceof SyncError)) throw error;
        } finally {
            core.stopFailing();
        }
    }

    for (const step of steps) await ('edit' in step ? runEditStep(step) : runSyncStep(step));

    cloud.setMode('online');
    let previousContents: string;
    let roundCount = 0;
    do {
        assert((roundCount += 1) <= 5, 'the devices keep writing to the store');
        previousContents = cloud.describeContents();
        for (const index of cores.keys()) await syncDevice(index);
    } while (cloud.describeContents() !== previousContents);

    const snapshot = await readLibrarySnapshot(cores[0]!);
    for (const core of cores) {
        assert.deepEqual(await readLibrarySnapshot(core), snapshot);
        assert.equal(await countPendingChanges(core.libraryDatabase), 0);
    }
    checkHistory(history, snapshot);
}

/** Rejects with the smallest failing scenario unless all `runCount` scenarios converge correctly. */
export async function runSimulation(
    cloudName: CloudName,
    runCount: number,
    seed: number,
): Promise<void> {
    const devices = await Promise.all(DEVICE_NAMES.map(createSimulatedDevice));
    await fc.assert(
        fc.asyncProperty(scenarioArbitrary, (scenario) =>
            runScenario(cloudName, devices, scenario),
        ),
        { numRuns: runCount, seed, includeErrorInReport: true },
    );
}
