export function SyncSettingsGroup() {
    return null;
}
