import { Screen } from '@/components/Screen';

export function BookDetailsScreen() {
    return (
        <Screen title="BookDetails" hasBackButton>
            {null}
        </Screen>
    );
}
