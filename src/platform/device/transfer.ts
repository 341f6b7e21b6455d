import type { TransferServices } from '../transfer';
import type { FileStore } from '../storage';

export function createDeviceTransferServices(_files: FileStore): TransferServices {
    return {};
}
