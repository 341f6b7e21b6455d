import { useSyncExternalStore } from 'react';
import { useRuntime } from '@/runtime/RuntimeContext';
import type { ImportState } from '../importer';

/** `select` must return a part of the state, never a new object. */
export function useImportState<Selection>(select: (state: ImportState) => Selection): Selection {
    const { importer } = useRuntime();
    return useSyncExternalStore(importer.subscribe, () => select(importer.getState()));
}
