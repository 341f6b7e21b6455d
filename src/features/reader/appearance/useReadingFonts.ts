import { AtkinsonHyperlegible_400Regular } from '@expo-google-fonts/atkinson-hyperlegible/400Regular';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { SourceSerif4_400Regular } from '@expo-google-fonts/source-serif-4/400Regular';
import { useFonts } from 'expo-font';
import OpenDyslexic_400Regular from 'open-dyslexic/ttf/OpenDyslexic3-Regular.ttf';
import type { FontFamily } from '@/domain/appearance';
import { SERIF_FONTS } from '@/theme/fonts';

const FONT_FILES = {
    'SourceSerif4-Regular': SourceSerif4_400Regular,
    'Inter-Regular': Inter_400Regular,
    'AtkinsonHyperlegible-Regular': AtkinsonHyperlegible_400Regular,
    'OpenDyslexic-Regular': OpenDyslexic_400Regular,
};

type NativeFontNames = Partial<Record<FontFamily, string>>;

const PRELOADED_FONT_NAMES: NativeFontNames = { literata: SERIF_FONTS.regular };

const FONT_NAMES: NativeFontNames = {
    ...PRELOADED_FONT_NAMES,
    sourceSerif: 'SourceSerif4-Regular',
    inter: 'Inter-Regular',
    atkinson: 'AtkinsonHyperlegible-Regular',
    openDyslexic: 'OpenDyslexic-Regular',
};

/** Loads the reading fonts for native text, and returns the names of those that are ready. */
export function useReadingFonts(): NativeFontNames {
    const [isLoaded] = useFonts(FONT_FILES);
    return isLoaded ? FONT_NAMES : PRELOADED_FONT_NAMES;
}
