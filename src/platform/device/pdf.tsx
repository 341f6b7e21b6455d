import type { PdfServices } from '../pdf';

export function createDevicePdfServices(): PdfServices {
    return {};
}
