export function BookLinkHandler() {
    return null;
}
