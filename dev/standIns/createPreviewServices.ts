import type { Services } from '@/platform/services';
import { createPreviewEnvironment } from '../preview/previewEnvironment';
import { createPreviewArchiveServices } from './archives';
import { createPreviewDiscoverServices } from './discover';
import { createPreviewImportSourceServices } from './importSources';
import { createPreviewPdfServices } from './pdf';
import { createPreviewSpeechServices } from './speech';
import { createPreviewStorageServices } from './storage';
import { createPreviewSyncServices } from './sync';
import { createPreviewSystemServices } from './system';
import { createPreviewTransferServices } from './transfer';
import { createPreviewWidgetServices } from './widget';

interface LaunchOptions {
    readonly isFreshInstall: boolean;
    readonly initialLink: string | null;
}

export function createPreviewServices({ isFreshInstall, initialLink }: LaunchOptions): Services {
    const storageServices = createPreviewStorageServices(isFreshInstall);
    const environment = createPreviewEnvironment(storageServices.files);
    return {
        ...storageServices,
        ...createPreviewSystemServices(environment, initialLink),
        ...createPreviewArchiveServices(environment.files),
        ...createPreviewDiscoverServices(environment),
        ...createPreviewImportSourceServices(environment),
        ...createPreviewPdfServices(),
        ...createPreviewSpeechServices(environment),
        ...createPreviewSyncServices(environment),
        ...createPreviewTransferServices(environment),
        ...createPreviewWidgetServices(environment),
    };
}
