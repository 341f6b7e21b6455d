import { z } from 'zod';

export const FONT_FAMILIES = [
    'literata',
    'sourceSerif',
    'inter',
    'atkinson',
    'openDyslexic',
] as const;
export type FontFamily = (typeof FONT_FAMILIES)[number];

export const READER_THEME_NAMES = ['light', 'sepia', 'dark', 'black'] as const;
export type ReaderThemeName = (typeof READER_THEME_NAMES)[number];

export const FONT_SIZE_RANGE = { min: 12, max: 32 } as const;
export const LINE_SPACING_RANGE = { min: 1, max: 2 } as const;

export const appearanceSchema = z.object({
    fontFamily: z.enum(FONT_FAMILIES),
    fontSize: z.int().min(FONT_SIZE_RANGE.min).max(FONT_SIZE_RANGE.max),
    lineSpacing: z.number().min(LINE_SPACING_RANGE.min).max(LINE_SPACING_RANGE.max),
    theme: z.enum(READER_THEME_NAMES),
    /** Percent. Null follows the system. */
    brightness: z.int().min(0).max(100).nullable(),
    layout: z.enum(['paged', 'scroll']),
    margin: z.enum(['narrow', 'normal', 'wide']),
    /** `justify` also hyphenates. */
    alignment: z.enum(['start', 'justify']),
    /** Page order of a comic. `auto` follows the file. */
    pageDirection: z.enum(['auto', 'ltr', 'rtl']),
    /** Whether a PDF shows its pages or its extracted text. */
    pdfView: z.enum(['pages', 'text']),
});

export type Appearance = z.infer<typeof appearanceSchema>;

/** The appearance before the user has chosen a default: its theme matches the app's. */
export function createInitialAppearance(colorScheme: 'light' | 'dark'): Appearance {
    return {
        fontFamily: 'literata',
        fontSize: 18,
        lineSpacing: 1.5,
        theme: colorScheme,
        brightness: null,
        layout: 'paged',
        margin: 'normal',
        alignment: 'start',
        pageDirection: 'auto',
        pdfView: 'pages',
    };
}
