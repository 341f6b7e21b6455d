export interface Size {
    readonly width: number;
    readonly height: number;
}

/** The pages that show side by side, in reading order. */
export type Spread = readonly number[];

/** Width divided by height, by page index, of the pages that have loaded. */
export type AspectRatios = Readonly<Partial<Record<number, number>>>;

const DEFAULT_ASPECT_RATIO = 2 / 3;
const MIN_SPREAD_WIDTH = 700;
const MIN_SPREAD_ASPECT_RATIO = 1.2;

export function getAspectRatio(aspectRatios: AspectRatios, pageIndex: number): number {
    return aspectRatios[pageIndex] ?? DEFAULT_ASPECT_RATIO;
}

export function fitsTwoPages({ width, height }: Size): boolean {
    return width >= MIN_SPREAD_WIDTH && width / height >= MIN_SPREAD_ASPECT_RATIO;
}

/** With `isTwoUp`, pairs the pages as in print: the cover and each double-width page stand alone. */
export function buildSpreads(
    pageCount: number,
    isTwoUp: boolean,
    aspectRatios: AspectRatios,
): Spread[] {
    const canPair = (index: number) =>
        isTwoUp && index > 0 && index < pageCount && getAspectRatio(aspectRatios, index) <= 1;
    const spreads: Spread[] = [];
    for (let index = 0; index < pageCount; index += spreads.at(-1)!.length) {
        spreads.push(canPair(index) && canPair(index + 1) ? [index, index + 1] : [index]);
    }
    return spreads;
}

/** Returns the largest size at which the pages of `spread`, at equal height, fit `viewport`. */
export function fitSpread(spread: Spread, aspectRatios: AspectRatios, viewport: Size): Size {
    const aspectRatio = spread.reduce((sum, index) => sum + getAspectRatio(aspectRatios, index), 0);
    const height = Math.min(viewport.height, viewport.width / aspectRatio);
    return { width: height * aspectRatio, height };
}

/** Returns the top of each page in a column of `width`, and then the column's height. */
export function stackPages(
    pageCount: number,
    aspectRatios: AspectRatios,
    width: number,
    gap: number,
): number[] {
    const tops = [0];
    for (let index = 0; index < pageCount; index++) {
        tops.push(tops[index]! + Math.round(width / getAspectRatio(aspectRatios, index)) + gap);
    }
    return tops;
}

/** Returns the page at `offset` in the column that `stackPages` gave, or the nearest page. */
export function findPageAtOffset(tops: readonly number[], offset: number): number {
    const nextIndex = tops.findIndex((top) => top > offset);
    return nextIndex === -1 ? tops.length - 2 : Math.max(0, nextIndex - 1);
}
