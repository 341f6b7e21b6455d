import { requireNativeModule } from 'expo';
import { createDriveClient } from '../googleDrive/driveClient';
import { createDriveSyncStore } from '../googleDrive/driveSyncStore';
import { throwAsSyncError } from '../nativeSyncError';
import type { SyncServices } from '../sync';

const DRIVE_BASE_URL = 'https://www.googleapis.com';

/** Implemented in modules/google-account. */
interface GoogleAccountModule {
    isSupported(): Promise<boolean>;
    /** Shows the system's account chooser. False if the user dismisses it. */
    chooseAccount(): Promise<boolean>;
    /** Shows Google's consent screen if needed. False if the user declines. */
    requestConsent(): Promise<boolean>;
    getAccountName(): Promise<string>;
    getAccessToken(): Promise<string>;
    invalidateAccessToken(token: string): Promise<void>;
    /** Unlike the database, it is not copied to another phone by a system backup. */
    getWriterId(): Promise<string>;
}

export function createGoogleDriveSyncServices(): SyncServices {
    const account = requireNativeModule<GoogleAccountModule>('GoogleAccount');
    const drive = createDriveClient(DRIVE_BASE_URL, {
        getAccessToken: () => account.getAccessToken().catch(throwAsSyncError),
        invalidateAccessToken: (token) => account.invalidateAccessToken(token),
    });
    return {
        syncStore: createDriveSyncStore(drive, () => account.getWriterId()),
        cloudAccount: {
            provider: 'googleDrive',
            isAvailable: () => account.isSupported(),
            requestAccess: async () => (await account.chooseAccount()) && account.requestConsent(),
            getAccountId: () => account.getAccountName().catch(throwAsSyncError),
        },
    };
}
