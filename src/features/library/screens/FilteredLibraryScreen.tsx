import { Screen } from '@/components/Screen';

export function FilteredLibraryScreen() {
    return (
        <Screen title="FilteredLibrary" hasBackButton>
            {null}
        </Screen>
    );
}
