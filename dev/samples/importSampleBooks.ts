import type { Runtime } from '@/runtime/createRuntime';
import { SAMPLE_FILE_NAMES } from './sampleFileNames';

export async function importSampleBooks({ importer }: Runtime): Promise<void> {
    for (const fileName of SAMPLE_FILE_NAMES) {
        const uri = `${location.origin}/generated/samples/${encodeURIComponent(fileName)}`;
        const request = { fileName, size: null, source: { uri }, isSilent: true };
        const outcome = await importer.importFile(request);
        if (outcome.kind === 'failed') console.warn(`sample ${fileName}: ${outcome.errorCode}`);
    }
}
