import { PART_SIZE } from '@webview/protocol/converterLimits';
import { callApp } from '../../appClient';
import { removeScratchFile } from '../../files/scratchFiles';
import type { StoredFile } from '../../files/storedFile';
import { getPartSuffix } from './messages';

const MAX_STORED_PART_COUNT = 16;

export interface PartFiles {
    /** Has the app write the part, and the one after it, unless they exist. */
    providePart(partIndex: number): Promise<void>;
    removeAll(): Promise<void>;
}

/** Keeps the most recently requested parts of `file` in scratch files named after `pathPrefix`. */
export function createPartFiles(file: StoredFile, pathPrefix: string): PartFiles {
    const storedIndexes = new Set<number>();
    const getPartPath = (partIndex: number): string => pathPrefix + getPartSuffix(partIndex);

    function removePart(partIndex: number): Promise<void> {
        storedIndexes.delete(partIndex);
        return removeScratchFile({ path: getPartPath(partIndex) });
    }

    // The app performs calls in order, so a removal never overtakes a later write of its part.
    function storePart(partIndex: number): Promise<unknown> {
        const isStored = storedIndexes.delete(partIndex);
        storedIndexes.add(partIndex);
        if (isStored) return Promise.resolve();
        const [oldestIndex = 0] = storedIndexes;
        if (storedIndexes.size > MAX_STORED_PART_COUNT) void removePart(oldestIndex);
        return callApp({
            name: 'writePart',
            path: file.path,
            partIndex,
            outputPath: getPartPath(partIndex),
        });
    }

    return {
        async providePart(partIndex) {
            const partIndexes = [partIndex, partIndex + 1].filter(
                (index) => index * PART_SIZE < file.size,
            );
            await Promise.all(partIndexes.map(storePart));
        },
        async removeAll() {
            await Promise.all([...storedIndexes].map(removePart));
        },
    };
}
