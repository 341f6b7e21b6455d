import type { Core } from '@/core/core';
import { isLocalAddress } from '@/domain/networkAddress';
import type { Importer } from '@/features/import/importer';
import type { AcceptConnection, TcpConnection, TransferServices } from '@/platform/transfer';
import { serveRequest } from './http';
import { createUploadApi } from './uploadApi';
import { createUploads, type Upload } from './uploads';

export const IDLE_TIMEOUT_MS = 10 * 60_000;

const PREFERRED_PORT = 8080;
const PIN_LENGTH = 6;
const MAX_CONNECTION_COUNT = 32;

export interface TransferServer {
    readonly url: string;
    readonly pin: string;
    /** Closes every socket and removes the partial files. */
    stop(): Promise<void>;
}

export interface TransferServerOptions {
    readonly core: Core;
    readonly importer: Pick<Importer, 'importFile'>;
    readonly services: Omit<TransferServices, 'findWifiAddress'>;
    readonly address: string;
    onUploadChange(upload: Upload): void;
    /** After this the server refuses every PIN. */
    onLockout(): void;
    /** The server has stopped itself. */
    onIdleTimeout(): void;
}

/** The last 12 digits of a version 4 UUID are from the system's secure random generator. */
function createPin(core: Core): string {
    return String(parseInt(core.createId().slice(-12), 16) % 10 ** PIN_LENGTH).padStart(
        PIN_LENGTH,
        '0',
    );
}

export async function startTransferServer({
    core,
    importer,
    services,
    address,
    onUploadChange,
    onLockout,
    onIdleTimeout,
}: TransferServerOptions): Promise<TransferServer> {
    const pin = createPin(core);
    const uploads = createUploads(core, importer, onUploadChange);
    const connections = new Set<TcpConnection>();
    let host = '';
    let isStopped = false;
    let cancelIdleTimer = (): void => undefined;

    function restartIdleTimer(): void {
        cancelIdleTimer();
        cancelIdleTimer = core.clock.schedule(() => {
            void stop();
            onIdleTimeout();
        }, IDLE_TIMEOUT_MS);
    }

    function closeConnection(connection: TcpConnection): void {
        connections.delete(connection);
        connection.destroy();
    }

    async function stop(): Promise<void> {
        if (isStopped) return;
        isStopped = true;
        cancelIdleTimer();
        listener.close();
        connections.forEach(closeConnection);
        await uploads.abortAll();
    }

    const api = createUploadApi({
        getHost: () => host,
        pin,
        pageHtml: await services.readUploadPage(),
        uploads,
        onActivity: restartIdleTimer,
        onLockout,
    });

    const accept: AcceptConnection = (connection) => {
        // Connections that never finish their request make way for new ones.
        const [oldestConnection] = connections;
        if (oldestConnection && connections.size >= MAX_CONNECTION_COUNT)
            closeConnection(oldestConnection);
        if (isStopped || !isLocalAddress(connection.remoteAddress)) connection.destroy();
        else connections.add(connection);
        const readBytes = serveRequest(connection, api);
        return {
            onData: (bytes) => void (connections.has(connection) && readBytes(bytes)),
            onClose: () => void connections.delete(connection),
        };
    };

    const listener = await services
        .listenTcp(address, PREFERRED_PORT, accept)
        .catch(() => services.listenTcp(address, 0, accept));
    host = `${address}:${listener.port}`;
    restartIdleTimer();
    return { url: `http://${host}`, pin, stop };
}
