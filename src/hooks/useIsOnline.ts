import { useEffect, useState } from 'react';
import { useRuntime } from '@/runtime/RuntimeContext';

export function useIsOnline(): boolean {
    const { network } = useRuntime().services;
    const [isOnline, setIsOnline] = useState(true);
    useEffect(() => {
        void network.isOnline().then(setIsOnline);
        return network.subscribe(setIsOnline);
    }, [network]);
    return isOnline;
}
