import type { SyncServices } from '../sync';
import type { FileStore } from '../storage';

export function createDeviceSyncServices(_files: FileStore): SyncServices {
    return {};
}
