import { Screen } from '@/components/Screen';

export function WifiTransferScreen() {
    return (
        <Screen title="WifiTransfer" hasBackButton>
            {null}
        </Screen>
    );
}
