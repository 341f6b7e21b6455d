import type { AcceptConnection, TcpListener } from './transfer';

/** The part of Node's `net` API that react-native-tcp-socket also has. */
interface Socket {
    readonly remoteAddress?: string;
    readonly destroyed: boolean;
    on(event: 'data', listener: (data: Uint8Array | string) => void): unknown;
    on(event: 'end' | 'error' | 'close', listener: () => void): unknown;
    end(text: string): unknown;
    destroy(): unknown;
}

interface SocketServer {
    on(event: 'connection', listener: (socket: Socket) => void): unknown;
    on(event: 'error', listener: (error: Error) => void): unknown;
    listen(options: { host: string; port: number }, callback: () => void): unknown;
    address(): unknown;
    close(): unknown;
}

export function listenOnServer(
    server: SocketServer,
    host: string,
    port: number,
    accept: AcceptConnection,
): Promise<TcpListener> {
    server.on('connection', (socket) => {
        // Once the peer has closed, `destroyed` stays false in react-native-tcp-socket, and a write
        // throws in its Android module, which ends the app.
        let isWritable = true;
        socket.on('end', () => (isWritable = false));
        socket.on('close', () => (isWritable = false));
        const handler = accept({
            remoteAddress: socket.remoteAddress ?? '',
            end(text) {
                if (isWritable && !socket.destroyed) socket.end(text);
            },
            destroy: () => void socket.destroy(),
        });
        // Without `setEncoding`, the data is always bytes.
        socket.on('data', (data) => handler.onData(data as Uint8Array));
        socket.on('error', handler.onClose);
        socket.on('close', handler.onClose);
    });
    return new Promise((resolve, reject) => {
        server.on('error', reject);
        server.listen({ host, port }, () =>
            resolve({
                port: (server.address() as { port: number }).port,
                close: () => void server.close(),
            }),
        );
    });
}
