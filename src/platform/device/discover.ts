import type { DiscoverServices } from '../discover';
import type { FileStore } from '../storage';

export function createDeviceDiscoverServices(_files: FileStore): DiscoverServices {
    return {};
}
