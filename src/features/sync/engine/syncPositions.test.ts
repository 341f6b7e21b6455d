import { readToPercent } from '@dev/testing/syncDevice';
import { createPairWithBook } from '@dev/testing/syncPair';
import { listLiveBooks } from '@dev/testing/testBooks';
import type { Core } from '@/core/core';
import { updateBookDeviceState } from '@/database/bookRepository';
import { findRemotePosition } from '../remotePosition';
import { runSync } from './runSync';

function readProgress(...cores: Core[]) {
    return Promise.all(cores.map(async (core) => (await listLiveBooks(core))[0]?.progressPct));
}

test.each([
    { intervalMs: 60_000, winner: 'furthest', expectedPct: 70 },
    { intervalMs: 60_001, winner: 'latest', expectedPct: 20 },
])(
    'of two positions saved $intervalMs ms apart, the $winner wins',
    async ({ intervalMs, expectedPct }) => {
        const { phone, tablet, phoneBookId, tabletBookId, advanceClocks, syncBoth } =
            await createPairWithBook();
        await readToPercent(phone, phoneBookId, 70);
        advanceClocks(intervalMs);
        await readToPercent(tablet, tabletBookId, 20);

        await syncBoth();

        expect(await readProgress(phone, tablet)).toEqual([expectedPct, expectedPct]);
    },
);

test('opening a book at an older position without turning a page moves no device back', async () => {
    const { phone, tablet, phoneBookId, tabletBookId, advanceClocks, syncBoth } =
        await createPairWithBook();
    await readToPercent(tablet, tabletBookId, 20);
    advanceClocks(600_000);
    await readToPercent(phone, phoneBookId, 70);
    advanceClocks(600_000);
    await updateBookDeviceState(tablet.libraryDatabase, tabletBookId, {
        lastOpenedAt: tablet.clock.now(),
    });

    await syncBoth();

    expect(await readProgress(phone, tablet)).toEqual([70, 70]);
});

test('going back from a received position wins, even at once and on a slow clock', async () => {
    const { phone, tablet, phoneBookId, tabletBookId, syncBoth } = await createPairWithBook();
    phone.clock.advance(86_400_000);
    await readToPercent(phone, phoneBookId, 70);
    await syncBoth();
    await readToPercent(tablet, tabletBookId, 20);

    await syncBoth();

    expect(await readProgress(phone, tablet)).toEqual([20, 20]);
});

test('a position that lost to a later page turn is still offered', async () => {
    const { phone, tablet, store, phoneBookId, tabletBookId, advanceClocks } =
        await createPairWithBook();
    await readToPercent(phone, phoneBookId, 70);
    await runSync(phone, store);
    advanceClocks(600_000);
    await readToPercent(tablet, tabletBookId, 21);

    await runSync(tablet, store);

    expect(await findRemotePosition(tablet.libraryDatabase, tabletBookId)).toMatchObject({
        progressPct: 70,
    });
});
