import type { ReaderThemeName } from './appearance';
import type { HighlightColor } from './marks';

/** Shared by the reader page and the native bars around it. */
export const READER_COLORS: Record<
    ReaderThemeName,
    { page: string; text: string; link: string; isDark: boolean }
> = {
    light: { page: '#FAF6EE', text: '#1C1917', link: '#9A4A24', isDark: false },
    sepia: { page: '#F1E4C9', text: '#43331F', link: '#8A3F1C', isDark: false },
    dark: { page: '#1C1917', text: '#DDD6CB', link: '#E0A072', isDark: true },
    black: { page: '#000000', text: '#B8B2A8', link: '#E0A072', isDark: true },
};

export const HIGHLIGHT_HEX_COLORS: Record<HighlightColor, string> = {
    yellow: '#F2CE5B',
    green: '#8FC486',
    blue: '#86B6E4',
    pink: '#EC9DB7',
};
