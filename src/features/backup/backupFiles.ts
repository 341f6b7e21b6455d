import dayjs from 'dayjs';
import type { Core } from '@/core/core';
import { getTemporaryPath } from '@/domain/storagePaths';
import { i18n } from '@/i18n/i18n';
import type { IncomingFile } from '@/platform/importSources';
import type { SystemServices } from '@/platform/system';
import { BACKUP_FILE_EXTENSION } from './backupFormat';
import { checkBackupSize, readBackup, type Backup } from './readBackup';
import { writeBackup } from './writeBackup';

export async function shareBackup(
    core: Core,
    services: Pick<SystemServices, 'shareFile'>,
): Promise<void> {
    const path = getTemporaryPath(core.createId());
    const date = dayjs(core.clock.now()).format('YYYY-MM-DD');
    const fileName = `${i18n.t('fileName', { ns: 'backup', date })}.${BACKUP_FILE_EXTENSION}`;
    try {
        await writeBackup(core, path);
        await services.shareFile({ path, fileName, mimeType: 'application/octet-stream' });
    } finally {
        await core.files.remove(path);
    }
}

export async function readPickedBackup(
    core: Core,
    { size, source }: IncomingFile,
): Promise<Backup> {
    const path = 'path' in source ? source.path : getTemporaryPath(core.createId());
    try {
        checkBackupSize(size ?? 0);
        if ('uri' in source) await core.files.copyFromUri(source.uri, path);
        return await readBackup(core, path);
    } finally {
        await core.files.remove(path);
    }
}
