import { Literata_400Regular } from '@expo-google-fonts/literata/400Regular';
import { Literata_600SemiBold } from '@expo-google-fonts/literata/600SemiBold';

export const SERIF_FONTS = { regular: 'Literata-Regular', semiBold: 'Literata-SemiBold' } as const;

export const APP_FONT_FILES = {
    [SERIF_FONTS.regular]: Literata_400Regular,
    [SERIF_FONTS.semiBold]: Literata_600SemiBold,
};
