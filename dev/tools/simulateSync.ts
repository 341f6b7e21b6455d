// Usage: tsx dev/tools/simulateSync.ts cloudKit|drive RUN_COUNT SEED
import { z } from 'zod';
import { runSimulation } from '../syncSimulation/runSimulation';

const [cloudName, runCount, seed] = z
    .tuple([z.enum(['cloudKit', 'drive']), z.coerce.number(), z.coerce.number()])
    .parse(process.argv.slice(2));

void runSimulation(cloudName, runCount, seed).then(() =>
    console.log(`${runCount} runs on ${cloudName} with seed ${seed} converged`),
);
