import type { ArchiveServices } from '@/platform/archives';
import type { FileStore } from '@/platform/storage';

export function createPreviewArchiveServices(_files: FileStore): ArchiveServices {
    return {};
}
