import { Screen } from '@/components/Screen';

export function DefaultAppearanceScreen() {
    return (
        <Screen title="DefaultAppearance" hasBackButton>
            {null}
        </Screen>
    );
}
