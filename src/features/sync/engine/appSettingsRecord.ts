import { APP_SETTINGS } from '@/core/appSettings';
import type { Core } from '@/core/core';
import type { SqlExecutor } from '@/database/database';
import { findRecords, saveEditedRecords } from '@/database/sync/recordRepository';
import { readSyncState, updateSyncState } from '@/database/sync/stateRepository';
import { getNextModifiedAt } from '@/domain/sync/conflicts';
import { getRecordId, type LibraryRecord } from '@/domain/sync/libraryRecord';
import { RECORD_DATA_SCHEMAS } from '@/domain/sync/recordData';
import { hasEqualFields } from './recordFields';

const RECORD_KEY = { kind: 'appSettings', bookKey: '', itemKey: '' } as const;
const RECORD_ID = getRecordId(RECORD_KEY);

async function findSettingsRecord(executor: SqlExecutor): Promise<LibraryRecord | undefined> {
    return (await findRecords(executor, [RECORD_ID])).get(RECORD_ID)?.record;
}

/** The settings live outside SQLite, where no trigger sees them, so an edit is found by comparison. */
export async function captureAppSettings(core: Core, transaction: SqlExecutor): Promise<void> {
    const settings = core.preferences.get(APP_SETTINGS);
    const { modifiedAt, ...fields } = settings;
    if (modifiedAt === 0) return;
    const appSettingsJson = JSON.stringify(APP_SETTINGS.schema.parse(settings));
    if (appSettingsJson === (await readSyncState(transaction)).appSettingsJson) return;

    await updateSyncState(transaction, { appSettingsJson });
    const previous = await findSettingsRecord(transaction);
    const data = RECORD_DATA_SCHEMAS.appSettings.parse(fields);
    if (hasEqualFields(data, previous?.data ?? null)) return;
    await saveEditedRecords(transaction, [
        {
            ...RECORD_KEY,
            modifiedAt: getNextModifiedAt(modifiedAt, previous),
            importIds: [],
            deletedImportIds: [],
            data,
        },
    ]);
}

/** Copies the merged record to the preferences, unless the user edits them in the meantime. */
export function applyAppSettings(core: Core): Promise<void> {
    return core.libraryDatabase.runTransaction(async (transaction) => {
        const settings = core.preferences.get(APP_SETTINGS);
        await captureAppSettings(core, transaction);
        const record = await findSettingsRecord(transaction);
        if (!record?.data || core.preferences.get(APP_SETTINGS) !== settings) return;
        if (hasEqualFields(record.data, settings)) return;
        const merged = APP_SETTINGS.schema.parse({ ...record.data, modifiedAt: record.modifiedAt });
        await core.preferences.set(APP_SETTINGS, merged);
        await updateSyncState(transaction, { appSettingsJson: JSON.stringify(merged) });
    });
}
