/** Text on one baseline, in points. `baseline` grows down the page. */
export interface TextRun {
    readonly text: string;
    readonly left: number;
    readonly right: number;
    readonly baseline: number;
    readonly fontSize: number;
    readonly isRightToLeft: boolean;
}

/** A whole line of one column. */
export interface TextLine extends TextRun {
    /** A row of a table or of a contents list, which never wraps into its neighbours. */
    readonly isTableRow?: true;
}

// Distances are in multiples of the font size.
const MIN_SPACE_WIDTH = 0.12;
const MIN_GUTTER_WIDTH = 1;
const MIN_CELL_GAP = 2.5;
const MAX_BASELINE_SHIFT = 0.6;

const DOT_LEADER_PATTERN = /( ?\.){5,} ?(?=\S{1,6}$)/;

const MIN_COLUMN_LINE_LENGTH = 20;
const MIN_COLUMN_LINE_COUNT = 4;

function isOnSameBaseline(first: TextRun, second: TextRun): boolean {
    const fontSize = Math.max(first.fontSize, second.fontSize);
    return Math.abs(first.baseline - second.baseline) < MAX_BASELINE_SHIFT * fontSize;
}

function measureGap(first: TextRun, second: TextRun): number {
    const gap = Math.max(second.left - first.right, first.left - second.right);
    return gap / Math.min(first.fontSize, second.fontSize);
}

/** Splits `runs` wherever `belongTogether` is false of two neighbours. */
function groupRuns(
    runs: readonly TextRun[],
    belongTogether: (previous: TextRun, run: TextRun) => boolean,
): TextRun[][] {
    const groups: TextRun[][] = [];
    for (const run of runs) {
        const group = groups.at(-1);
        if (group && belongTogether(group.at(-1)!, run)) group.push(run);
        else groups.push([run]);
    }
    return groups;
}

/** The longest run gives the line its baseline, size and direction: the rest may be superscripts. */
function mergeRuns(runs: readonly TextRun[]): TextRun {
    const longestRun = runs.reduce((a, b) => (b.text.length > a.text.length ? b : a));
    const orderedRuns = longestRun.isRightToLeft ? [...runs].sort((a, b) => b.left - a.left) : runs;
    const texts = orderedRuns.map((run, index) => {
        const previous = orderedRuns[index - 1];
        return previous && measureGap(previous, run) > MIN_SPACE_WIDTH ? ` ${run.text}` : run.text;
    });
    return {
        ...longestRun,
        text: texts.join('').replace(/\s+/g, ' ').trim(),
        left: runs.reduce((left, run) => Math.min(left, run.left), Infinity),
        right: runs.reduce((right, run) => Math.max(right, run.right), -Infinity),
    };
}

/** Returns the left edge of the second column if the page is drawn row by row across two columns. */
function findSecondColumnEdge(fragments: readonly TextRun[]): number | null {
    const edges = fragments
        .filter((fragment, index) => {
            const previous = fragments[index - 1];
            return (
                previous !== undefined &&
                isOnSameBaseline(previous, fragment) &&
                previous.right < fragment.left &&
                Math.min(previous.text.length, fragment.text.length) >= MIN_COLUMN_LINE_LENGTH
            );
        })
        .map((fragment) => fragment.left - fragment.fontSize / 2)
        .sort((a, b) => a - b);
    const isTwoColumns = edges.length >= Math.max(MIN_COLUMN_LINE_COUNT, fragments.length / 4);
    return isTwoColumns ? edges[Math.floor(edges.length / 4)]! : null;
}

/** Puts the first column before the second, within each band between full-width lines. */
function orderByColumn(fragments: readonly TextRun[], edge: number): TextRun[] {
    const isFullWidth = (run: TextRun) => run.left < edge && run.right > edge;
    return groupRuns(fragments, (a, b) => !isFullWidth(a) && !isFullWidth(b)).flatMap((band) => [
        ...band.filter((fragment) => fragment.left < edge),
        ...band.filter((fragment) => fragment.left >= edge),
    ]);
}

function createLine(fragments: readonly TextRun[]): TextLine {
    const line = mergeRuns(fragments);
    const text = line.text.replace(DOT_LEADER_PATTERN, ' … ');
    const hasCells = fragments
        .slice(1)
        .some((fragment, index) => measureGap(fragments[index]!, fragment) > MIN_CELL_GAP);
    return hasCells || text !== line.text ? { ...line, text, isTableRow: true } : line;
}

/** Returns the lines of a page in reading order, which in most files is the drawing order. */
export function buildTextLines(runs: readonly TextRun[]): TextLine[] {
    const fragments = groupRuns(
        runs,
        (a, b) => isOnSameBaseline(a, b) && measureGap(a, b) < MIN_GUTTER_WIDTH,
    ).map(mergeRuns);
    const edge = findSecondColumnEdge(fragments);
    const orderedFragments = edge === null ? fragments : orderByColumn(fragments, edge);
    return groupRuns(orderedFragments, isOnSameBaseline).map(createLine);
}
