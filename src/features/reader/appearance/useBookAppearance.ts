import { useEffect, useState } from 'react';
import { showErrorToast } from '@/components/toast';
import { saveBookSettings } from '@/database/bookSettingsRepository';
import type { Appearance } from '@/domain/appearance';
import { useRuntime } from '@/runtime/RuntimeContext';
import { useDefaultAppearance } from './useDefaultAppearance';

/** Taking the default is not an edit, so a choice made on another device wins over it in sync. */
const UNEDITED_MODIFIED_AT = 0;

/** The book's appearance. A book without `storedAppearance` takes the default and keeps it. */
export function useBookAppearance(
    bookId: string,
    storedAppearance: Appearance | null,
): [Appearance, (changes: Partial<Appearance>) => void] {
    const { libraryDatabase, clock } = useRuntime().core;
    const { defaultAppearance } = useDefaultAppearance();
    const [appearance, setAppearance] = useState(storedAppearance ?? defaultAppearance);
    const [takenDefault] = useState(storedAppearance ? null : defaultAppearance);

    useEffect(() => {
        if (!takenDefault) return;
        saveBookSettings(libraryDatabase, bookId, takenDefault, UNEDITED_MODIFIED_AT).catch(
            showErrorToast,
        );
    }, [libraryDatabase, bookId, takenDefault]);

    function updateAppearance(changes: Partial<Appearance>): void {
        const nextAppearance = { ...appearance, ...changes };
        setAppearance(nextAppearance);
        saveBookSettings(libraryDatabase, bookId, nextAppearance, clock.now()).catch(
            showErrorToast,
        );
    }

    return [appearance, updateAppearance];
}
