/** In import order. The Library shows the last one first. */
export const SAMPLE_FILE_NAMES = [
    'Letters from the Lighthouse.txt',
    'Notes on Bread.md',
    'The Evening Tide.cbz',
    'A Year of One Tree.epub',
    'The Keeper of Small Weather.epub',
    'Night Ferry.epub',
    'The Long Way to Winter.epub',
    'The Salt Road.epub',
] as const;

export type SampleFileName = (typeof SAMPLE_FILE_NAMES)[number];
