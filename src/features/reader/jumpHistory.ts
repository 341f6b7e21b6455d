import type { Locator } from '@/domain/locator';

export type JumpSource = 'contents' | 'scrubber' | 'bookmark' | 'sync' | 'search' | 'mark' | 'link';

/** A jump from these sources looks something up, and leaves the saved position as it is. */
const LOOKUP_SOURCES: readonly JumpSource[] = ['search', 'mark', 'link'];

/** Consecutive jumps from these sources are one search for a position, with one origin. */
const REPEATED_SOURCES: readonly JumpSource[] = ['search', 'scrubber'];

/** After this many pages the user is reading on from the jump, and the history is dropped. */
export const MAX_TURNS_AFTER_JUMP = 5;

export interface JumpOrigin {
    readonly source: JumpSource;
    readonly locator: Locator;
    readonly pageNumber: number | null;
    /** `pageNumber` holds only while the layout has this many pages. */
    readonly pageCount: number | null;
}

export interface JumpHistory {
    /** The latest is last. */
    readonly origins: readonly JumpOrigin[];
    readonly turnCount: number;
}

export const EMPTY_JUMP_HISTORY: JumpHistory = { origins: [], turnCount: 0 };

export function pushJump({ origins }: JumpHistory, origin: JumpOrigin): JumpHistory {
    const isRepeated =
        REPEATED_SOURCES.includes(origin.source) && origins.at(-1)?.source === origin.source;
    return { origins: isRepeated ? origins : [...origins, origin], turnCount: 0 };
}

export function popJump({ origins }: JumpHistory): JumpHistory {
    return { origins: origins.slice(0, -1), turnCount: 0 };
}

export function countTurn({ origins, turnCount }: JumpHistory): JumpHistory {
    return origins.length === 0 || turnCount + 1 >= MAX_TURNS_AFTER_JUMP
        ? EMPTY_JUMP_HISTORY
        : { origins, turnCount: turnCount + 1 };
}

export function isLookingUp({ origins }: JumpHistory): boolean {
    const source = origins.at(-1)?.source;
    return source !== undefined && LOOKUP_SOURCES.includes(source);
}
