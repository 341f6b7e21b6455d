import { useRef } from 'react';
import { showErrorToast } from '@/components/toast';
import { useRuntime } from '@/runtime/RuntimeContext';
import {
    correctEstimatedPosition,
    saveReadingPosition,
    type PositionUpdate,
} from '../savePosition';

/** Returns a function that saves the position, and corrects an estimate once conversion ends. */
export function usePositionWriter(): (update: PositionUpdate) => void {
    const { core, importer } = useRuntime();
    const isCorrectionPendingRef = useRef(false);

    async function writePosition(update: PositionUpdate): Promise<void> {
        const { book, content } = update;
        await saveReadingPosition(core, update);
        if (content.isComplete || isCorrectionPendingRef.current) return;
        isCorrectionPendingRef.current = true;
        // This outlives the screen. A failed conversion is reported by `useBookSnapshot`.
        await importer.prepareBook(book.id).catch(() => undefined);
        isCorrectionPendingRef.current = false;
        await correctEstimatedPosition(core, book, content.contentId);
    }

    return (update) => void writePosition(update).catch(showErrorToast);
}
