import { runSimulation } from '@dev/syncSimulation/runSimulation';

test.each(['cloudKit', 'drive'] as const)(
    'on %s, three devices with faults and skewed clocks converge, lose no mark and revive no deletion',
    async (cloudName) => {
        await expect(runSimulation(cloudName, 100, 1)).resolves.toBeUndefined();
    },
    240_000,
);
