import type { WidgetServices } from '../widget';
import type { FileStore } from '../storage';

export function createDeviceWidgetServices(_files: FileStore): WidgetServices {
    return {};
}
