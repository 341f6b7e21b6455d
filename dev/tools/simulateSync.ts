// Usage: tsx dev/tools/simulateSync.ts [RUN_COUNT] [SEED]
import { runSimulation } from '../syncSimulation/runSimulation';

const runCount = Number(process.argv[2] ?? 10_000);
const seed = Number(process.argv[3] ?? 1);

void runSimulation(runCount, seed).then(() =>
    console.log(`${runCount} runs with seed ${seed} converged`),
);
