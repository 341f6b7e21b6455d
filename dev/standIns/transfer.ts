import type { TransferServices } from '@/platform/transfer';
import type { PreviewEnvironment } from '../preview/previewEnvironment';

export function createPreviewTransferServices(_environment: PreviewEnvironment): TransferServices {
    return {};
}
