export const MIN_SESSION_SECONDS = 10;
export const IDLE_TIMEOUT_MS = 5 * 60_000;

export interface ReadingSession {
    readonly id: string;
    readonly bookId: string;
    readonly startedAt: number;
    readonly endedAt: number;
    readonly pagesTurned: number;
    readonly seconds: number;
    /** The progress made by turning pages, without jumps. It measures the reading speed. */
    readonly progressPctRead: number;
}
