import { createTheme, useTheme } from '@shopify/restyle';
import type { ReaderThemeName } from '@/domain/appearance';
import { READER_COLORS } from '@/domain/readerColors';
import { SERIF_FONTS } from './fonts';

const LIGHT_COLORS = {
    background: '#F5F0E6',
    surface: '#FAF6EE',
    inset: '#EDE8DC',
    border: '#E0D9CC',
    /** The unfilled part of a slider, progress bar or switch. */
    track: '#D3CAB9',
    /** The selected segment on an inset. */
    raised: '#FAF6EE',
    text: '#1C1917',
    secondary: '#57534E',
    tertiary: '#6B645F',
    primary: '#44403C',
    onPrimary: '#FFFFFF',
    accent: '#9A4A24',
    error: '#B91C1C',
    success: '#166534',
    match: '#F2D77E',
    backdrop: 'rgba(12, 10, 9, 0.45)',
    transparent: 'transparent',
};

const DARK_COLORS: typeof LIGHT_COLORS = {
    background: '#0C0A09',
    surface: '#1C1917',
    inset: '#292524',
    border: '#292524',
    track: '#44403C',
    raised: '#44403C',
    text: '#F5F0E6',
    secondary: '#A8A29E',
    tertiary: '#948D87',
    primary: '#D6D3D1',
    onPrimary: '#0C0A09',
    accent: '#E0A072',
    error: '#F87171',
    success: '#86D39A',
    match: '#64521E',
    backdrop: 'rgba(0, 0, 0, 0.65)',
    transparent: 'transparent',
};

const SEPIA_COLORS: typeof LIGHT_COLORS = {
    ...LIGHT_COLORS,
    background: READER_COLORS.sepia.page,
    surface: '#F7EDD8',
    inset: '#EADBBB',
    border: '#DECDA8',
    track: '#CDB98F',
    raised: '#F9F1E0',
    text: READER_COLORS.sepia.text,
    secondary: '#5E4B32',
    tertiary: '#6A563B',
    primary: READER_COLORS.sepia.text,
    accent: READER_COLORS.sepia.link,
};

const BLACK_COLORS: typeof LIGHT_COLORS = {
    ...DARK_COLORS,
    background: READER_COLORS.black.page,
    surface: '#141210',
    inset: '#242120',
    text: '#DDD6CB',
};

const baseTheme = createTheme({
    colors: LIGHT_COLORS,
    spacing: { none: 0, xxs: 2, xs: 4, s: 8, ms: 12, m: 16, l: 24, xl: 32, xxl: 48 },
    borderRadii: { none: 0, s: 4, m: 8, l: 12, xl: 16, full: 9999 },
    textVariants: {
        defaults: { fontSize: 16, lineHeight: 22, color: 'text' },
        header: { fontSize: 32, lineHeight: 38, fontWeight: '800', letterSpacing: -0.6 },
        subheader: { fontSize: 24, lineHeight: 30, fontWeight: '700', letterSpacing: -0.3 },
        title: { fontSize: 20, lineHeight: 26, fontWeight: '600', letterSpacing: -0.2 },
        body: {},
        bodyStrong: { fontWeight: '600' },
        label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
        caption: { fontSize: 14, lineHeight: 19, color: 'secondary' },
        small: { fontSize: 12, lineHeight: 16, color: 'secondary' },
        overline: {
            fontSize: 12,
            lineHeight: 16,
            fontWeight: '600',
            letterSpacing: 0.8,
            textTransform: 'uppercase',
            color: 'secondary',
        },
        serifTitle: { fontFamily: SERIF_FONTS.semiBold, fontSize: 20, lineHeight: 26 },
        quote: { fontFamily: SERIF_FONTS.regular, lineHeight: 24 },
    },
});

export type Theme = typeof baseTheme & { readonly isDark: boolean };
export type ThemeColor = keyof Theme['colors'];

export const lightTheme: Theme = { ...baseTheme, isDark: false };
export const darkTheme: Theme = { ...baseTheme, colors: DARK_COLORS, isDark: true };

/** The bars and sheets of the reader follow the book's theme, not the app's. */
export const READER_UI_THEMES: Record<ReaderThemeName, Theme> = {
    light: lightTheme,
    sepia: { ...lightTheme, colors: SEPIA_COLORS },
    dark: darkTheme,
    black: { ...darkTheme, colors: BLACK_COLORS },
};

export const MIN_TOUCH_SIZE = 44;
/** Text follows the system's text size up to this multiple, which WCAG asks for. */
export const MAX_FONT_SCALE = 2;
/** The limit for text that shares one line with other controls, such as in a header or a toolbar. */
export const COMPACT_FONT_SCALE = 1.4;
/** Lists and forms stay this narrow on a tablet. */
export const MAX_CONTENT_WIDTH = 720;
export const MOTION_DURATION_MS = 220;
export const FLOATING_SHADOW = '0 6px 20px rgba(12, 10, 9, 0.2)';

export function useAppTheme(): Theme {
    return useTheme<Theme>();
}
