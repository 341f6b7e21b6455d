import { Screen } from '@/components/Screen';

export function CollectionsScreen() {
    return <Screen title="Collections">{null}</Screen>;
}
