import type { WidgetServices } from '@/platform/widget';
import type { PreviewEnvironment } from '../preview/previewEnvironment';

export function createPreviewWidgetServices(_environment: PreviewEnvironment): WidgetServices {
    return {};
}
