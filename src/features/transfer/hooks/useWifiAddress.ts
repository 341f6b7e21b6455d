import { useCallback, useEffect, useState } from 'react';
import { useRuntime } from '@/runtime/RuntimeContext';

/** `address` is undefined until it is known, and null without Wi-Fi. */
export function useWifiAddress(): { address: string | null | undefined; refresh(): void } {
    const { services } = useRuntime();
    const [address, setAddress] = useState<string | null>();
    const refresh = useCallback(
        () => void services.findWifiAddress().then(setAddress, () => setAddress(null)),
        [services],
    );

    useEffect(() => {
        refresh();
        const unsubscribes = [
            services.network.subscribe(refresh),
            services.appLifecycle.subscribe(refresh),
        ];
        return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
    }, [refresh, services]);

    return { address, refresh };
}
