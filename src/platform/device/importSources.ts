import type { ImportSourceServices } from '../importSources';
import type { FileStore } from '../storage';

export function createDeviceImportSourceServices(_files: FileStore): ImportSourceServices {
    return {};
}
