import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { showErrorToast, showToast } from '@/components/toast';
import { useRuntime } from '@/runtime/RuntimeContext';
import { startTransferServer, type TransferServer } from '../transferServer';
import type { Upload } from '../uploads';
import { useWifiAddress } from './useWifiAddress';

export type StopReason = 'user' | 'idle' | 'background' | 'lockout' | 'failure';

export type TransferStatus =
    | { readonly kind: 'starting' | 'noWifi' }
    | { readonly kind: 'running'; readonly url: string; readonly pin: string }
    | { readonly kind: 'stopped'; readonly reason: StopReason };

export interface Transfer {
    readonly status: TransferStatus;
    /** Newest first, across restarts of the server. */
    readonly uploads: readonly Upload[];
    start(): void;
    stop(): void;
}

function mergeUpload(uploads: readonly Upload[], upload: Upload): Upload[] {
    const isListed = uploads.some(({ id }) => id === upload.id);
    return isListed
        ? uploads.map((other) => (other.id === upload.id ? upload : other))
        : [upload, ...uploads];
}

/** Reports an upload that ends after the user has left its list. */
function announceUpload({ fileName, state, message }: Upload): void {
    if (message)
        showToast(message, { subject: fileName, tone: state === 'failed' ? 'error' : 'success' });
}

/** Runs the server while the calling screen is in front, on Wi-Fi, and the user has not stopped it. */
export function useTransferServer(): Transfer {
    const { core, importer, services } = useRuntime();
    const navigation = useNavigation();
    const isFocused = useIsFocused();
    const { address, refresh: refreshAddress } = useWifiAddress();
    const [server, setServer] = useState<TransferServer | null>(null);
    const [stopReason, setStopReason] = useState<StopReason | null>(null);
    const [uploads, setUploads] = useState<readonly Upload[]>([]);

    useEffect(() => {
        if (!address || stopReason || !isFocused) return;
        const startup = startTransferServer({
            core,
            importer,
            services,
            address,
            onUploadChange(upload) {
                setUploads((current) => mergeUpload(current, upload));
                if (!navigation.isFocused()) announceUpload(upload);
            },
            onLockout: () => setStopReason('lockout'),
            onIdleTimeout: () => setStopReason('idle'),
        });
        startup.then(setServer, () => setStopReason('failure'));
        const releaseScreen = services.keepScreenAwake();
        const unsubscribe = services.appLifecycle.subscribe(
            (state) => state === 'background' && setStopReason('background'),
        );
        return () => {
            unsubscribe();
            releaseScreen();
            startup.then(
                (startedServer) => {
                    setServer(null);
                    startedServer.stop().catch(showErrorToast);
                },
                () => undefined,
            );
        };
    }, [address, stopReason, isFocused, core, importer, services, navigation]);

    function getStatus(): TransferStatus {
        if (address === null) return { kind: 'noWifi' };
        if (stopReason) return { kind: 'stopped', reason: stopReason };
        return server
            ? { kind: 'running', url: server.url, pin: server.pin }
            : { kind: 'starting' };
    }

    return {
        status: getStatus(),
        uploads,
        start() {
            setStopReason(null);
            refreshAddress();
        },
        stop: () => setStopReason('user'),
    };
}
