import type { DiscoverServices } from '@/platform/discover';
import type { PreviewEnvironment } from '../preview/previewEnvironment';

export function createPreviewDiscoverServices(_environment: PreviewEnvironment): DiscoverServices {
    return {};
}
