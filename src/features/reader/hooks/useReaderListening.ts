import { useEffect, useEffectEvent, useState } from 'react';
import type { Book } from '@/domain/book';
import { isLocatorInRange } from '@/domain/locator';
import { useListening, type Listening } from '@/features/speech/hooks/useListening';
import type { ReaderNavigation } from './useReaderNavigation';

export interface ReaderListening extends Listening {
    /** False while the user looks at another page. `spokenRange` is then null. */
    readonly isFollowing: boolean;
    follow(): void;
    stopFollowing(): void;
}

/** Speech that the page follows until the user turns away, and again once it reaches their page. */
export function useReaderListening(
    book: Book,
    { location, recordActivity }: ReaderNavigation,
): ReaderListening {
    const { isActive, spokenRange, start } = useListening(book);
    const [isFollowing, setIsFollowing] = useState(true);
    const isOnPage =
        spokenRange && location && isLocatorInRange(spokenRange.start, location.visibleRange);
    if (!isFollowing && (!isActive || isOnPage)) setIsFollowing(true);

    const recordSentence = useEffectEvent(recordActivity);
    useEffect(() => {
        if (spokenRange) recordSentence();
    }, [spokenRange]);

    return {
        isActive,
        isFollowing,
        spokenRange: isFollowing ? spokenRange : null,

        start(locator) {
            start(locator);
            setIsFollowing(true);
        },
        follow: () => setIsFollowing(true),
        stopFollowing: () => setIsFollowing(false),
    };
}
