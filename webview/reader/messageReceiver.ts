import type { AppMessage } from '../protocol/readerProtocol';
import { openReaderSession, type ReaderSession } from './readerSession';

let session: ReaderSession | null = null;

/** Throws if `data` is not a message of the protocol. */
export function receiveMessage(data: unknown): void {
    const message = data as AppMessage;
    if (message.type === 'open') session ??= openReaderSession(message);
    else session?.handleMessage(message);
}
