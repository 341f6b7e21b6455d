import { create } from 'zustand';

export const useIsImportSheetOpen = create<boolean>(() => false);

export function openImportSheet(): void {
    useIsImportSheetOpen.setState(true);
}

export function closeImportSheet(): void {
    useIsImportSheetOpen.setState(false);
}
