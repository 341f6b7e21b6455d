import type { Core } from '@/core/core';
import { findBook, updateBookDeviceState } from '@/database/bookRepository';
import { findBookSettings } from '@/database/bookSettingsRepository';
import { findContent } from '@/database/contentRepository';
import type { Appearance } from '@/domain/appearance';
import type { Book } from '@/domain/book';
import type { BookContent } from '@/domain/content';
import { isPageFormat } from '@/domain/formats';
import { CONVERTER_VERSION } from '@/features/conversion/converterVersion';
import type { Unsubscribe } from '@/utils/emitter';

export interface BookSnapshot {
    /** Null once the book is deleted. Its position is not kept current. */
    readonly book: Book | null;
    readonly content: BookContent | null;
    /** How often converted chapters were discarded, because their conversion started again. */
    readonly restartCount: number;
    /** Null until the book is first opened. */
    readonly appearance: Appearance | null;
}

function countChapters(content: BookContent | null): number {
    return content?.chapters.length ?? 0;
}

function isSameContent(first: BookContent | null, second: BookContent | null): boolean {
    return (
        first?.contentId === second?.contentId &&
        first?.converterVersion === second?.converterVersion &&
        first?.isComplete === second?.isComplete &&
        first?.chapterCount === second?.chapterCount &&
        countChapters(first) === countChapters(second)
    );
}

/** Lets the reader page load while the file is parsed. The page formats need their page count. */
function createUnconvertedContent({ contentId, format }: Book): BookContent | null {
    if (contentId === null || isPageFormat(format)) return null;
    return {
        contentId,
        converterVersion: CONVERTER_VERSION,
        isComplete: false,
        presentation: { layout: 'reflowable', direction: 'ltr', writingMode: 'horizontal' },
        chapterCount: 0,
        chapters: [],
        toc: [],
    };
}

async function loadSnapshot(
    core: Core,
    bookId: string,
): Promise<Omit<BookSnapshot, 'restartCount'>> {
    const bookPromise = findBook(core.libraryDatabase, bookId);
    const [book, appearance, content] = await Promise.all([
        bookPromise,
        findBookSettings(core.libraryDatabase, bookId),
        bookPromise.then((foundBook) =>
            foundBook?.contentId ? findContent(core.contentDatabase, foundBook.contentId) : null,
        ),
    ]);
    return { book, appearance, content: content ?? (book && createUnconvertedContent(book)) };
}

/**
 * Reports what the reader needs of `bookId`, now and after each change. Unlike a query, a load is
 * never cancelled by a commit, so the commits of a running conversion cannot starve the first page.
 */
export function watchBook(
    core: Core,
    bookId: string,
    onSnapshot: (snapshot: BookSnapshot) => void,
    onError: (error: unknown) => void,
): Unsubscribe {
    let content: BookContent | null = null;
    let restartCount = 0;
    let isLoading = false;
    let isStale = false;
    let isStopped = false;

    async function reload(): Promise<void> {
        isStale = true;
        if (isLoading) return;
        isLoading = true;
        try {
            while (isStale && !isStopped) {
                isStale = false;
                const snapshot = await loadSnapshot(core, bookId);
                if (countChapters(snapshot.content) < countChapters(content)) restartCount += 1;
                if (!isSameContent(content, snapshot.content)) content = snapshot.content;
                if (!isStopped) onSnapshot({ ...snapshot, content, restartCount });
            }
        } catch (error) {
            if (!isStopped) onError(error);
        } finally {
            isLoading = false;
        }
    }

    function handleCommit(tables: ReadonlySet<string>): void {
        const hasNewChapters = tables.has('chapters') && !content?.isComplete;
        if (tables.has('books') || tables.has('contents') || hasNewChapters) void reload();
    }

    const subscriptions = [core.libraryDatabase, core.contentDatabase].map((database) =>
        database.subscribe(handleCommit),
    );
    void reload();
    return () => {
        isStopped = true;
        subscriptions.forEach((unsubscribe) => unsubscribe());
    };
}

export function markBookOpened({ libraryDatabase, clock }: Core, bookId: string): Promise<void> {
    const changes = { lastOpenedAt: clock.now(), newChapterCount: 0 };
    return updateBookDeviceState(libraryDatabase, bookId, changes);
}
