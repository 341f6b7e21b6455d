const CLOTH_COLORS = [
    '#3F5A52',
    '#7B3F32',
    '#33475B',
    '#5A4668',
    '#6B5427',
    '#2F4F3A',
    '#702F42',
    '#3D3A56',
    '#27555E',
    '#4F4238',
] as const;

/** The lettering on any cloth colour. */
export const CLOTH_INK_COLOR = '#F7F0E1';

/** Returns the colour of the generated cover of a book named `title`. */
export function chooseClothColor(title: string): `#${string}` {
    let hash = 0;
    for (let index = 0; index < title.length; index += 1)
        hash = (hash * 31 + title.charCodeAt(index)) % 1_000_003;
    return CLOTH_COLORS[hash % CLOTH_COLORS.length] ?? CLOTH_COLORS[0];
}
