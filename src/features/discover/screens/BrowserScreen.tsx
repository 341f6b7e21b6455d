import { Screen } from '@/components/Screen';

export function BrowserScreen() {
    return (
        <Screen title="Browser" hasBackButton>
            {null}
        </Screen>
    );
}
