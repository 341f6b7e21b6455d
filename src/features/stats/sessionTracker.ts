import { APP_SETTINGS } from '@/core/appSettings';
import type { Core } from '@/core/core';
import { saveSession } from '@/database/sessionRepository';
import { IDLE_TIMEOUT_MS, MIN_SESSION_SECONDS, type ReadingSession } from '@/domain/readingSession';

export interface SessionTracker {
    startSession(): void;
    /** Outside a session these do nothing. */
    recordPageTurn(progressPctDelta: number): Promise<void>;
    recordActivity(): Promise<void>;
    endSession(): Promise<void>;
}

/**
 * Stores the session at each activity, so a killed app keeps its time up to the last page turn.
 * An idle gap is found at the next activity: it is not counted, and it needs no timer.
 */
export function createSessionTracker(core: Core, bookId: string): SessionTracker {
    let session: ReadingSession | null = null;

    function createSession(): ReadingSession {
        const now = core.clock.now();
        return {
            id: core.createId(),
            bookId,
            startedAt: now,
            endedAt: now,
            seconds: 0,
            pagesTurned: 0,
            progressPctRead: 0,
        };
    }

    async function extendSession(pageCount: number, progressPctDelta: number): Promise<void> {
        if (!session) return;
        const now = core.clock.now();
        const isContinuous = now >= session.endedAt && now - session.endedAt < IDLE_TIMEOUT_MS;
        const previousSession = isContinuous ? session : createSession();
        session = {
            ...previousSession,
            endedAt: now,
            seconds: Math.floor((now - previousSession.startedAt) / 1000),
            pagesTurned: previousSession.pagesTurned + pageCount,
            progressPctRead: Math.max(0, previousSession.progressPctRead + progressPctDelta),
        };
        if (
            session.seconds >= MIN_SESSION_SECONDS &&
            core.preferences.get(APP_SETTINGS).statsEnabled
        ) {
            await saveSession(core.libraryDatabase, session);
        }
    }

    return {
        startSession() {
            session ??= createSession();
        },
        recordPageTurn: (progressPctDelta) => extendSession(1, progressPctDelta),
        recordActivity: () => extendSession(0, 0),
        endSession() {
            const saving = extendSession(0, 0);
            session = null;
            return saving;
        },
    };
}
