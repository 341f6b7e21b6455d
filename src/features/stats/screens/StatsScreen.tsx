import { Screen } from '@/components/Screen';

export function StatsScreen() {
    return <Screen title="Stats">{null}</Screen>;
}
