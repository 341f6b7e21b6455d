import { useCallback, useState } from 'react';
import type { AspectRatios } from './pageLayout';

/** Collects the shapes of the pages as they load. A page keeps the first shape that it reports. */
export function useAspectRatios() {
    const [aspectRatios, setAspectRatios] = useState<AspectRatios>({});
    const recordAspectRatio = useCallback((pageIndex: number, aspectRatio: number) => {
        if (!Number.isFinite(aspectRatio) || aspectRatio <= 0) return;
        setAspectRatios((ratios) =>
            ratios[pageIndex] ? ratios : { ...ratios, [pageIndex]: aspectRatio },
        );
    }, []);
    return { aspectRatios, recordAspectRatio };
}
