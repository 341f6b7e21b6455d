import { Screen } from '@/components/Screen';

export function AllNotesScreen() {
    return (
        <Screen title="AllNotes" hasBackButton>
            {null}
        </Screen>
    );
}
