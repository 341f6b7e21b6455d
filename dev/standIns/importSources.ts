import type { ImportSourceServices } from '@/platform/importSources';
import type { PreviewEnvironment } from '../preview/previewEnvironment';

export function createPreviewImportSourceServices(
    _environment: PreviewEnvironment,
): ImportSourceServices {
    return {};
}
