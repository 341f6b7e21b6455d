import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { showErrorToast } from '@/components/toast';
import type { AppLifecycleState } from '@/platform/system';
import { useRuntime } from '@/runtime/RuntimeContext';
import { createSessionTracker } from '../sessionTracker';

export interface ReadingSessionRecorder {
    /** Call for each page that the user turns, with the change in progress that it made. */
    recordPageTurn(progressPctDelta: number): void;
    /** Call for anything else that shows the user is reading, such as a jump or a spoken sentence. */
    recordActivity(): void;
}

/** Times the reading of `bookId` while the calling screen is in front. */
export function useReadingSession(bookId: string): ReadingSessionRecorder {
    const { core, services } = useRuntime();
    const isFocused = useIsFocused();
    const tracker = useMemo(() => createSessionTracker(core, bookId), [core, bookId]);

    useEffect(() => {
        if (!isFocused) return;
        const endSession = (): void => void tracker.endSession().catch(showErrorToast);
        const followLifecycle = (state: AppLifecycleState): void =>
            state === 'background' ? endSession() : tracker.startSession();
        followLifecycle(services.appLifecycle.getState());
        const unsubscribe = services.appLifecycle.subscribe(followLifecycle);
        return () => {
            unsubscribe();
            endSession();
        };
    }, [isFocused, services, tracker]);

    return useMemo(
        () => ({
            recordPageTurn: (progressPctDelta) =>
                void tracker.recordPageTurn(progressPctDelta).catch(showErrorToast),
            recordActivity: () => void tracker.recordActivity().catch(showErrorToast),
        }),
        [tracker],
    );
}
