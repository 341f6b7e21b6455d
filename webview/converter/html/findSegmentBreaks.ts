import type { OpenToken, Token } from './tokens';

/** Bounds the number of images in a segment, since each costs far more than one character. */
const IMAGE_WEIGHT = 400;

/** How much a reader would notice a break. The lowest in reach is chosen. */
const PENALTIES = { block: 0, line: 1, sentence: 2, word: 3, character: 4, indivisible: 5 };

const INDIVISIBLE_ELEMENTS = new Set(['ruby', 'math']);
const KEEP_TOGETHER_PATTERN = /^(tr|figure|h[1-6])$/;

interface Candidate {
    readonly tokenIndex: number;
    /** The weight of everything before the break. */
    readonly position: number;
    readonly penalty: number;
}

function getPenalty(
    ancestors: readonly OpenToken[],
    precedingText: string,
    startsBlock: boolean,
): number {
    if (ancestors.some(({ name }) => INDIVISIBLE_ELEMENTS.has(name))) return PENALTIES.indivisible;
    if (precedingText.endsWith('\n')) {
        if (ancestors.some(({ name }) => KEEP_TOGETHER_PATTERN.test(name))) return PENALTIES.word;
        return startsBlock ? PENALTIES.block : PENALTIES.line;
    }
    if (/([.!?]["”’]? |[。！？])$/.test(precedingText.slice(-3))) return PENALTIES.sentence;
    return precedingText.endsWith(' ') ? PENALTIES.word : PENALTIES.character;
}

/** Returns the last of the least noticeable breaks that leave the segment at least half full. */
function chooseBreak(candidates: readonly Candidate[], minPosition: number): Candidate | undefined {
    let best = candidates.at(-1);
    for (const candidate of candidates)
        if (best && candidate.position >= minPosition && candidate.penalty <= best.penalty)
            best = candidate;
    return best;
}

/** Returns the index of the first token of each segment after the first. */
export function findSegmentBreaks(tokens: readonly Token[], maxLength: number): number[] {
    const breaks: number[] = [];
    const ancestors: OpenToken[] = [];
    let candidates: Candidate[] = [];
    let segmentPosition = 0;
    let position = 0;
    let precedingText = '';
    let followsHeading = false;
    // A break goes before the start tags that directly precede content.
    let startTagCount = 0;

    for (const [index, token] of tokens.entries()) {
        if (token.kind === 'open') {
            ancestors.push(token);
            startTagCount += 1;
            continue;
        }
        if (token.kind === 'close') {
            if (/^h[1-6]$/.test(ancestors.pop()?.name ?? '')) followsHeading = true;
        } else if (token.kind !== 'markup') {
            const depth = ancestors.length - startTagCount;
            const startsBlock = ancestors.slice(depth).some(({ isBlock }) => isBlock);
            const penalty = followsHeading
                ? PENALTIES.word
                : getPenalty(ancestors.slice(0, depth), precedingText, startsBlock);
            if (position > segmentPosition)
                candidates.push({ tokenIndex: index - startTagCount, position, penalty });

            position += token.kind === 'text' ? token.text.length : IMAGE_WEIGHT;
            precedingText = token.kind === 'text' ? token.text : '';
            followsHeading = false;

            const chosen =
                position - segmentPosition > maxLength &&
                chooseBreak(candidates, segmentPosition + maxLength / 2);
            if (chosen) {
                breaks.push(chosen.tokenIndex);
                segmentPosition = chosen.position;
                candidates = candidates.slice(candidates.indexOf(chosen) + 1);
            }
        }
        startTagCount = 0;
    }
    return breaks;
}
