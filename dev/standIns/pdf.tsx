import type { PdfServices } from '@/platform/pdf';

export function createPreviewPdfServices(): PdfServices {
    return {};
}
