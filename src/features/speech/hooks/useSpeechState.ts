import { useSyncExternalStore } from 'react';
import { useRuntime } from '@/runtime/RuntimeContext';
import type { SpeechState } from '../speechState';

/** Returns null unless `bookId` is the book being listened to. */
export function useSpeechState(bookId: string): SpeechState | null {
    const { speechPlayer } = useRuntime();
    return useSyncExternalStore(speechPlayer.subscribe, () => {
        const state = speechPlayer.getState();
        return state?.bookId === bookId ? state : null;
    });
}
