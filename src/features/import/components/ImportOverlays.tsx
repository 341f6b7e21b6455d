export function ImportOverlays() {
    return null;
}
