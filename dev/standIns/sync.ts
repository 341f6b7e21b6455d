import type { SyncServices } from '@/platform/sync';
import type { PreviewEnvironment } from '../preview/previewEnvironment';

export function createPreviewSyncServices(_environment: PreviewEnvironment): SyncServices {
    return {};
}
