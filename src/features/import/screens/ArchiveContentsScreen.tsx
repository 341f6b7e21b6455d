import { Screen } from '@/components/Screen';

export function ArchiveContentsScreen() {
    return (
        <Screen title="ArchiveContents" hasBackButton>
            {null}
        </Screen>
    );
}
