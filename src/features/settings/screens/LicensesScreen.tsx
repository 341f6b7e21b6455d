import { Screen } from '@/components/Screen';

export function LicensesScreen() {
    return (
        <Screen title="Licenses" hasBackButton>
            {null}
        </Screen>
    );
}
