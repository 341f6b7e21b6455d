import { Buffer } from 'buffer';
import { HTTPParser } from 'http-parser-js';
import type { TcpConnection, TcpConnectionHandler } from '@/platform/transfer';

const MAX_HEADER_SIZE = 8 * 1024;

export interface RequestHead {
    readonly method: string;
    readonly path: string;
    /** By lower-case name. Repeated headers are joined by commas. */
    readonly headers: ReadonlyMap<string, string>;
    readonly contentLength: number;
}

export interface HttpResponse {
    readonly status: number;
    readonly contentType: string;
    readonly body: string;
}

export interface HttpHandler {
    /** Returns a response to refuse the request before its body is read, and null to accept it. */
    checkHead(head: RequestHead): HttpResponse | null;
    /** Never rejects. */
    respond(head: RequestHead, body: Uint8Array): Promise<HttpResponse>;
}

const MALFORMED_RESPONSE: HttpResponse = {
    status: 400,
    contentType: 'text/plain',
    body: 'malformed request',
};

function serializeResponse({ status, contentType, body }: HttpResponse): string {
    return [
        `HTTP/1.1 ${status} `,
        `Content-Type: ${contentType}; charset=utf-8`,
        `Content-Length: ${Buffer.byteLength(body)}`,
        "Content-Security-Policy: default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; img-src data:; connect-src 'self'; frame-ancestors 'none'",
        'X-Content-Type-Options: nosniff',
        'Cache-Control: no-store',
        'Connection: close',
        '',
        body,
    ].join('\r\n');
}

/** Returns null unless the length of the body is declared plainly. */
function parseHead(
    method: string,
    path: string,
    rawHeaders: readonly string[],
): RequestHead | null {
    const headers = new Map<string, string>();
    for (let index = 0; index < rawHeaders.length; index += 2) {
        const name = rawHeaders[index]?.toLowerCase() ?? '';
        const value = rawHeaders[index + 1] ?? '';
        headers.set(name, headers.has(name) ? `${headers.get(name)},${value}` : value);
    }
    const contentLength = headers.get('content-length') ?? '0';
    if (headers.has('transfer-encoding') || !/^\d{1,12}$/.test(contentLength)) return null;
    return { method, path, headers, contentLength: Number(contentLength) };
}

/** Reads one request from `connection`, answers it and closes. Anything after it is ignored. */
export function serveRequest(
    connection: TcpConnection,
    handler: HttpHandler,
): TcpConnectionHandler['onData'] {
    const parser = new HTTPParser(HTTPParser.REQUEST);
    let request: { readonly head: RequestHead; readonly body: Uint8Array } | null = null;
    let receivedSize = 0;
    let isReading = true;

    function sendResponse(response: HttpResponse | Promise<HttpResponse>): void {
        isReading = false;
        void Promise.resolve(response).then((value) => connection.end(serializeResponse(value)));
    }

    parser.maxHeaderSize = MAX_HEADER_SIZE;
    parser[HTTPParser.kOnHeadersComplete] = ({ method, url, headers }) => {
        if (!isReading) return;
        const head = parseHead(HTTPParser.methods[method] ?? '', url, headers);
        const refusal = head && handler.checkHead(head);
        if (head && !refusal) request = { head, body: new Uint8Array(head.contentLength) };
        else sendResponse(refusal ?? MALFORMED_RESPONSE);
    };
    parser[HTTPParser.kOnBody] = (bytes: Uint8Array) => {
        if (!isReading || !request) return;
        request.body.set(bytes, receivedSize);
        receivedSize += bytes.length;
    };
    parser[HTTPParser.kOnMessageComplete] = () => {
        if (!isReading || !request) return;
        // The parser skips the body of a request that asks for a protocol upgrade.
        sendResponse(
            receivedSize === request.body.length
                ? handler.respond(request.head, request.body)
                : MALFORMED_RESPONSE,
        );
    };

    return (bytes) => {
        if (!isReading) return;
        const result = parser.execute(
            Buffer.from(bytes.buffer as ArrayBuffer, bytes.byteOffset, bytes.length),
        );
        if (isReading && result instanceof Error) sendResponse(MALFORMED_RESPONSE);
    };
}
