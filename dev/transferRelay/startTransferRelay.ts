import { once } from 'node:events';
import { WebSocketServer, type WebSocket } from 'ws';
import type { TcpConnection } from '@/platform/transfer';
import { listenOnLoopback, LOOPBACK_ADDRESS } from '../node/nodeTcp';
import { RELAY_PORT_OFFSET, type RelayCommand, type RelayEvent } from './relayProtocol';

async function relayListener(webSocket: WebSocket): Promise<void> {
    const connections = new Map<number, TcpConnection>();
    const sendEvent = (event: RelayEvent): void => webSocket.send(JSON.stringify(event));
    let nextId = 0;

    const listener = await listenOnLoopback((connection) => {
        const id = nextId++;
        connections.set(id, connection);
        sendEvent({ type: 'connection', id, remoteAddress: connection.remoteAddress });
        return {
            onData: (bytes) =>
                sendEvent({ type: 'data', id, base64: Buffer.from(bytes).toString('base64') }),
            onClose: () => void (connections.delete(id) && sendEvent({ type: 'close', id })),
        };
    });
    webSocket.on('message', (data) => {
        const command = JSON.parse(data.toString()) as RelayCommand;
        if (command.type === 'end') connections.get(command.id)?.end(command.text);
        else connections.get(command.id)?.destroy();
    });
    webSocket.on('close', () => {
        listener.close();
        connections.forEach((connection) => connection.destroy());
    });
    sendEvent({ type: 'listening', port: listener.port });
}

/** A browser cannot listen on a socket. For each WebSocket from the preview, this listens for it. */
export async function startTransferRelay(previewPort: number): Promise<void> {
    const previewOrigins = ['localhost', LOOPBACK_ADDRESS].map(
        (host) => `http://${host}:${previewPort}`,
    );
    const server = new WebSocketServer({
        host: LOOPBACK_ADDRESS,
        port: previewPort + RELAY_PORT_OFFSET,
        verifyClient: ({ origin }: { origin: string }) => previewOrigins.includes(origin),
    });
    server.on('connection', (webSocket) => void relayListener(webSocket));
    await once(server, 'listening');
}
