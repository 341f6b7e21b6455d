import { useEffect, useLayoutEffect, useState } from 'react';
import { useRuntime } from '@/runtime/RuntimeContext';
import { watchBook, type BookSnapshot } from '../watchBook';

interface BookSnapshotState {
    /** Null until the first load. */
    readonly snapshot: BookSnapshot | null;
    readonly failure: { readonly error: unknown } | null;
    reportError(error: unknown): void;
    retry(): void;
}

/** Loads the book, and has its file converted if that is still to do. */
export function useBookSnapshot(bookId: string): BookSnapshotState {
    const { core, importer } = useRuntime();
    const [snapshot, setSnapshot] = useState<BookSnapshot | null>(null);
    const [attemptCount, setAttemptCount] = useState(0);
    const [failure, setFailure] = useState<{ error: unknown; contentId: string | null } | null>(
        null,
    );
    const contentId = snapshot?.book?.status === 'ready' ? snapshot.book.contentId : null;

    // A layout effect starts the load before the screen's first frame.
    useLayoutEffect(
        () =>
            watchBook(core, bookId, setSnapshot, (error) => setFailure({ error, contentId: null })),
        [core, bookId, attemptCount],
    );

    useEffect(() => {
        if (contentId === null) return;
        importer.prepareBook(bookId).catch((error: unknown) => setFailure({ error, contentId }));
    }, [importer, bookId, contentId, attemptCount]);

    return {
        snapshot,
        // The failure of a file that has since been replaced no longer applies.
        failure: failure?.contentId === null || failure?.contentId === contentId ? failure : null,
        reportError: (error) => setFailure({ error, contentId }),
        retry() {
            setFailure(null);
            setSnapshot(null);
            setAttemptCount(attemptCount + 1);
        },
    };
}
