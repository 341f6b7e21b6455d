import type { ArchiveServices } from '../archives';
import type { FileStore } from '../storage';

export function createDeviceArchiveServices(_files: FileStore): ArchiveServices {
    return {};
}
