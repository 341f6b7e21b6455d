import type { Services } from '../services';
import { createDeviceArchiveServices } from './archives';
import { createDeviceDiscoverServices } from './discover';
import { createDeviceImportSourceServices } from './importSources';
import { createDevicePdfServices } from './pdf';
import { createDeviceSpeechServices } from './speech';
import { createDeviceStorageServices } from './storage';
import { createDeviceSyncServices } from './sync';
import { createDeviceSystemServices } from './system';
import { createDeviceTransferServices } from './transfer';
import { createDeviceWidgetServices } from './widget';

export function createDeviceServices(): Services {
    const storageServices = createDeviceStorageServices();
    const { files } = storageServices;
    return {
        ...storageServices,
        ...createDeviceSystemServices(files),
        ...createDeviceArchiveServices(),
        ...createDeviceDiscoverServices(),
        ...createDeviceImportSourceServices(),
        ...createDevicePdfServices(),
        ...createDeviceSpeechServices(files),
        ...createDeviceSyncServices(files),
        ...createDeviceTransferServices(files),
        ...createDeviceWidgetServices(files),
    };
}
