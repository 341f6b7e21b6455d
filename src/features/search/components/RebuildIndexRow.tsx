export function RebuildIndexRow() {
    return null;
}
