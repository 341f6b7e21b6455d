import { Platform } from 'react-native';
import type { FileStore } from '../storage';
import type { SyncServices } from '../sync';
import { createCloudKitSyncServices } from './cloudKitSync';
import { createGoogleDriveSyncServices } from './googleDriveSync';

export function createDeviceSyncServices(_files: FileStore): SyncServices {
    return Platform.OS === 'ios' ? createCloudKitSyncServices() : createGoogleDriveSyncServices();
}
