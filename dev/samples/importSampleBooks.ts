import type { Runtime } from '@/runtime/createRuntime';

export async function importSampleBooks(_runtime: Runtime): Promise<void> {}
