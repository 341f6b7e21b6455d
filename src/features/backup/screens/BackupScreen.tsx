import { Screen } from '@/components/Screen';

export function BackupScreen() {
    return (
        <Screen title="Backup" hasBackButton>
            {null}
        </Screen>
    );
}
