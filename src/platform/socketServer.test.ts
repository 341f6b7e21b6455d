import { EventEmitter } from 'node:events';
import { listenOnServer } from './socketServer';
import type { TcpConnection } from './transfer';

/** Accepts one socket that, as in react-native-tcp-socket, is not `destroyed` when it closes. */
async function acceptSocket() {
    const server = Object.assign(new EventEmitter(), {
        listen: (_options: unknown, callback: () => void) => callback(),
        address: () => ({ port: 8080 }),
        close: jest.fn(),
    });
    const socket = Object.assign(new EventEmitter(), {
        destroyed: false,
        end: jest.fn(),
        destroy: jest.fn(),
    });
    const connections: TcpConnection[] = [];
    await listenOnServer(server, '192.168.1.20', 8080, (connection) => {
        connections.push(connection);
        return { onData: jest.fn(), onClose: jest.fn() };
    });
    server.emit('connection', socket);
    return { socket, connection: connections[0]! };
}

test('writes the response to an open socket', async () => {
    const { socket, connection } = await acceptSocket();

    connection.end('response');

    expect(socket.end).toHaveBeenCalledWith('response');
});

test.each(['end', 'close'])('writes nothing after the socket’s %s event', async (eventName) => {
    const { socket, connection } = await acceptSocket();
    socket.emit(eventName);

    connection.end('response');

    expect(socket.end).not.toHaveBeenCalled();
});
