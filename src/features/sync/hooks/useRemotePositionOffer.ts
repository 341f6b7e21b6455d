import { useEffect, useState } from 'react';
import { SYNC_ENABLED } from '@/core/appSettings';
import { useRuntime } from '@/runtime/RuntimeContext';
import { findRemotePosition, type RemotePosition } from '../remotePosition';

const OFFER_DURATION_MS = 10_000;

/** Returns, for a few seconds, each position that arrives from another device while mounted. */
export function useRemotePositionOffer(bookId: string): [RemotePosition | null, () => void] {
    const { libraryDatabase, preferences, clock } = useRuntime().core;
    const [offer, setOffer] = useState<RemotePosition | null>(null);

    useEffect(() => {
        if (!preferences.get(SYNC_ENABLED)) return;
        let lookup = findRemotePosition(libraryDatabase, bookId);
        async function offerIfNewer(): Promise<void> {
            const previousLookup = lookup;
            lookup = findRemotePosition(libraryDatabase, bookId);
            const [previous, current] = await Promise.all([previousLookup, lookup]);
            if (current && current.modifiedAt !== previous?.modifiedAt) setOffer(current);
        }
        return libraryDatabase.subscribe((tables) => {
            if (tables.has('sync_records')) offerIfNewer().catch(console.warn);
        });
    }, [libraryDatabase, preferences, bookId]);

    useEffect(() => {
        if (offer) return clock.schedule(() => setOffer(null), OFFER_DURATION_MS);
    }, [clock, offer]);

    return [offer, () => setOffer(null)];
}
