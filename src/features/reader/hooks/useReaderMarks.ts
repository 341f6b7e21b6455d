import { useMemo } from 'react';
import { showErrorToast } from '@/components/toast';
import { listBookmarks } from '@/database/bookmarkRepository';
import { listHighlights } from '@/database/highlightRepository';
import type { BookContent } from '@/domain/content';
import type { Bookmark, Highlight } from '@/domain/marks';
import { addBookmark, deleteMarks, listBookmarksInRange } from '@/features/annotations/markEditing';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useRuntime } from '@/runtime/RuntimeContext';
import type { PaintedHighlight, ReaderLocation } from '../bookView';

export interface ReaderMarks {
    readonly bookmarks: readonly Bookmark[];
    readonly pageBookmarks: readonly Bookmark[];
    readonly highlights: readonly Highlight[];
    readonly paintedHighlights: readonly PaintedHighlight[];
    toggleBookmark(): void;
}

const NO_MARKS: readonly never[] = [];

export function useReaderMarks(
    bookId: string,
    content: BookContent,
    location: ReaderLocation | null,
): ReaderMarks {
    const { core, services } = useRuntime();
    const { data: bookmarks = NO_MARKS } = useDatabaseQuery({
        key: ['readerBookmarks', bookId],
        tables: ['bookmarks'],
        load: ({ libraryDatabase }) => listBookmarks(libraryDatabase, bookId),
    });
    const { data: highlights = NO_MARKS } = useDatabaseQuery({
        key: ['readerHighlights', bookId],
        tables: ['highlights'],
        load: ({ libraryDatabase }) => listHighlights(libraryDatabase, bookId),
    });
    const paintedHighlights = useMemo(
        () =>
            highlights
                .filter((highlight) => !highlight.isDetached)
                .map(({ id, range, color, note }) => ({
                    id,
                    range,
                    color,
                    hasNote: note !== null,
                })),
        [highlights],
    );
    const pageBookmarks = location ? listBookmarksInRange(bookmarks, location.visibleRange) : [];

    function toggleBookmark(): void {
        if (!location) return;
        services.playHaptic();
        const edit =
            pageBookmarks.length > 0
                ? deleteMarks(core, pageBookmarks)
                : addBookmark(core, bookId, content, location.visibleRange.start);
        edit.catch(showErrorToast);
    }

    return { bookmarks, pageBookmarks, highlights, paintedHighlights, toggleBookmark };
}
