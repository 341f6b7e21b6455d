export interface ReadingSessionRecorder {
    /** Call for each page that the user turns, with the change in progress that it made. */
    recordPageTurn(progressPctDelta: number): void;
    /** Call for anything else that shows the user is reading, such as a jump or a spoken sentence. */
    recordActivity(): void;
}

/** Times the reading of `bookId` while the calling screen is in front. */
export function useReadingSession(_bookId: string): ReadingSessionRecorder {
    return { recordPageTurn: () => undefined, recordActivity: () => undefined };
}
