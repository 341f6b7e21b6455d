export function hasSelection(): boolean {
    return getSelection()?.isCollapsed === false;
}
