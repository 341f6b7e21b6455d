import { useWindowDimensions } from 'react-native';

/** Material Design's compact height class, which covers phones in landscape. */
const COMPACT_HEIGHT = 480;

export function useIsShortWindow(): boolean {
    return useWindowDimensions().height < COMPACT_HEIGHT;
}
