import { Box, type BoxProps } from './Box';

/** Spread these on a `Touchable` to make a card that can be pressed. */
export const CARD_PROPS = {
    backgroundColor: 'surface',
    borderRadius: 'l',
    borderWidth: 1,
    borderColor: 'border',
} as const;

export function Card(props: BoxProps) {
    return <Box {...CARD_PROPS} {...props} />;
}

export function Divider(props: BoxProps) {
    return <Box height={1} backgroundColor="border" {...props} />;
}
