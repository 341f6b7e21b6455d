import { runSimulation } from '@dev/syncSimulation/runSimulation';

test('three devices with faults and skewed clocks converge, lose no mark and revive no deletion', async () => {
    await expect(runSimulation(200, 1)).resolves.toBeUndefined();
}, 240_000);
