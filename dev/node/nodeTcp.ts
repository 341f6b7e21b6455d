import { createServer } from 'node:net';
import { listenOnServer } from '@/platform/socketServer';
import type { AcceptConnection, TcpListener } from '@/platform/transfer';

export const LOOPBACK_ADDRESS = '127.0.0.1';

/** Listens on a free loopback port, whatever the app asks for, so that tests can run side by side. */
export function listenOnLoopback(accept: AcceptConnection): Promise<TcpListener> {
    return listenOnServer(createServer(), LOOPBACK_ADDRESS, 0, accept);
}
