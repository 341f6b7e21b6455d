import { READER_UI_THEMES } from './theme';

function calculateLuminance(hexColor: string) {
    const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((index) => {
        const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
        return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    });
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstColor: string, secondColor: string) {
    const luminances = [calculateLuminance(firstColor), calculateLuminance(secondColor)];
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(Object.entries(READER_UI_THEMES))(
    'keeps a text contrast of 4.5 in the %s theme',
    (_name, { colors }) => {
        const foregrounds = [
            'text',
            'secondary',
            'tertiary',
            'accent',
            'error',
            'success',
        ] as const;
        const backgrounds = ['background', 'surface', 'inset'] as const;

        const failingPairs = foregrounds.flatMap((foreground) =>
            backgrounds
                .filter(
                    (background) => calculateContrast(colors[foreground], colors[background]) < 4.5,
                )
                .map((background) => `${foreground} on ${background}`),
        );

        expect(failingPairs).toEqual([]);
    },
);
