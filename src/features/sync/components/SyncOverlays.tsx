export function SyncOverlays() {
    return null;
}
