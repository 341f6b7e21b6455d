import { Buffer } from 'buffer';
import type {
    AcceptConnection,
    TcpConnectionHandler,
    TcpListener,
    TransferServices,
} from '@/platform/transfer';
import { getSideServerHost, type PreviewEnvironment } from '../preview/previewEnvironment';
import {
    RELAY_PORT_OFFSET,
    type RelayCommand,
    type RelayEvent,
} from '../transferRelay/relayProtocol';

function listenThroughRelay(accept: AcceptConnection): Promise<TcpListener> {
    const webSocket = new WebSocket(`ws://${getSideServerHost(RELAY_PORT_OFFSET)}`);
    const handlers = new Map<number, TcpConnectionHandler>();

    function sendCommand(command: RelayCommand): void {
        if (webSocket.readyState === WebSocket.OPEN) webSocket.send(JSON.stringify(command));
    }

    return new Promise((resolve, reject) => {
        webSocket.onerror = () => reject(new Error(`no relay at ${webSocket.url}`));
        webSocket.onmessage = (message: MessageEvent<string>) => {
            const event = JSON.parse(message.data) as RelayEvent;
            if (event.type === 'listening')
                return resolve({ port: event.port, close: () => webSocket.close() });
            const { id } = event;
            if (event.type === 'connection') {
                const { remoteAddress } = event;
                handlers.set(
                    id,
                    accept({
                        remoteAddress,
                        end: (text) => sendCommand({ type: 'end', id, text }),
                        destroy: () => sendCommand({ type: 'destroy', id }),
                    }),
                );
            } else if (event.type === 'data') {
                handlers.get(id)?.onData(Buffer.from(event.base64, 'base64'));
            } else {
                handlers.get(id)?.onClose();
                handlers.delete(id);
            }
        };
    });
}

export function createPreviewTransferServices({ isOffline }: PreviewEnvironment): TransferServices {
    return {
        findWifiAddress: async () => (isOffline.get() ? null : '127.0.0.1'),
        listenTcp: (_host, _port, accept) => listenThroughRelay(accept),
        readUploadPage: async () => (await fetch('/generated/pages/upload.html')).text(),
    };
}
