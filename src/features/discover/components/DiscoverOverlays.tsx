export function DiscoverOverlays() {
    return null;
}
