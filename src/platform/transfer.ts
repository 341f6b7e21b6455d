export interface TcpConnection {
    readonly remoteAddress: string;
    /** Sends `text` as UTF-8, then closes. Does nothing on a closed connection. */
    end(text: string): void;
    destroy(): void;
}

export interface TcpConnectionHandler {
    onData(bytes: Uint8Array): void;
    onClose(): void;
}

export type AcceptConnection = (connection: TcpConnection) => TcpConnectionHandler;

export interface TcpListener {
    readonly port: number;
    /** Stops accepting. Connections that are open stay open. */
    close(): void;
}

export interface TransferServices {
    /** Returns the device's private IPv4 address on Wi-Fi, or null if it has none. */
    findWifiAddress(): Promise<string | null>;
    /** Listens on `host` only. Port 0 takes any free port. */
    listenTcp(host: string, port: number, accept: AcceptConnection): Promise<TcpListener>;
    /** Returns the self-contained HTML that a computer uploads from. */
    readUploadPage(): Promise<string>;
}
