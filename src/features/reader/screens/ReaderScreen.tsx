import { Screen } from '@/components/Screen';

export function ReaderScreen() {
    return (
        <Screen title="Reader" hasBackButton>
            {null}
        </Screen>
    );
}
