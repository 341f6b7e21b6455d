import { createHash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

interface MockFile {
    readonly name: string;
    content: string;
}

interface MockResponse {
    readonly status: number;
    readonly body: string;
    readonly headers?: Record<string, string>;
}

/** A loopback server with the part of the Drive v3 API that the app uses. */
export interface MockDrive {
    readonly baseUrl: string;
    /** The app-data folder, by file id. */
    readonly files: Map<string, MockFile>;
    validToken: string;
    /** Drive may return fewer files than `pageSize`. */
    maxPageSize: number;
    /** While set, answers every authorised request. */
    failure: MockResponse | null;
    uploadedByteCount: number;
    close(): Promise<void>;
}

export function createDriveError(status: number, reason: string): MockResponse {
    const error = { code: status, message: reason, errors: [{ domain: 'global', reason }] };
    return { status, body: JSON.stringify({ error }) };
}

function createJsonResponse(value: object): MockResponse {
    return { status: 200, body: JSON.stringify(value) };
}

function listFiles({ files, maxPageSize }: MockDrive, query: URLSearchParams): MockResponse {
    if (query.get('spaces') !== 'appDataFolder') return createDriveError(403, 'insufficientScopes');
    const start = Number(query.get('pageToken') ?? 0);
    const end = start + Math.min(maxPageSize, Number(query.get('pageSize') ?? 100));
    const isRequested = (field: string): boolean => query.get('fields')?.includes(field) ?? false;
    return createJsonResponse({
        ...(end < files.size && isRequested('nextPageToken') && { nextPageToken: String(end) }),
        files: [...files].slice(start, end).map(([id, { name, content }]) => ({
            id,
            name,
            ...(isRequested('md5Checksum') && {
                md5Checksum: createHash('md5').update(content).digest('hex'),
            }),
        })),
    });
}

function createFile({ files }: MockDrive, contentType: string, body: string): MockResponse {
    const boundary = /^multipart\/related; boundary=(.+)$/.exec(contentType)?.[1];
    const [, metadataJson, content, epilogue] = `\r\n${body}`
        .split(`\r\n--${boundary}`)
        .map((part) => part.split('\r\n\r\n').at(-1));
    if (!metadataJson || !content || epilogue !== '--') return createDriveError(400, 'badContent');
    const { name, parents } = JSON.parse(metadataJson) as { name: string; parents?: string[] };
    if (parents?.[0] !== 'appDataFolder') return createDriveError(403, 'insufficientScopes');
    const id = randomUUID();
    files.set(id, { name, content });
    return createJsonResponse({ id, name });
}

function routeRequest(drive: MockDrive, request: IncomingMessage, body: string): MockResponse {
    if (request.headers.authorization !== `Bearer ${drive.validToken}`) {
        return createDriveError(401, 'authError');
    }
    if (drive.failure) return drive.failure;
    drive.uploadedByteCount += Buffer.byteLength(body);

    const { pathname, searchParams: query } = new URL(request.url ?? '', drive.baseUrl);
    const id = /\/files\/([^/]+)$/.exec(pathname)?.[1];
    const file = drive.files.get(id ?? '');
    const mode = query.get('uploadType') ?? query.get('alt') ?? 'json';
    const route = `${request.method} ${id ? pathname.replace(id, 'ID') : pathname} ${mode}`;
    if (route === 'GET /drive/v3/files json') return listFiles(drive, query);
    if (route === 'POST /upload/drive/v3/files multipart') {
        return createFile(drive, request.headers['content-type'] ?? '', body);
    }
    if (file && route === 'GET /drive/v3/files/ID media')
        return { status: 200, body: file.content };
    if (file && route === 'PATCH /upload/drive/v3/files/ID media') {
        file.content = body;
        return createJsonResponse({ id, name: file.name });
    }
    return createDriveError(404, 'notFound');
}

export async function startMockDrive(): Promise<MockDrive> {
    const server = createServer(async (request, response) => {
        const { status, body, headers } = routeRequest(drive, request, await text(request));
        response.writeHead(status, { 'Content-Type': 'application/json', ...headers }).end(body);
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    const drive: MockDrive = {
        baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
        files: new Map(),
        validToken: 'token-1',
        maxPageSize: 1000,
        failure: null,
        uploadedByteCount: 0,
        close() {
            server.closeAllConnections();
            return new Promise((resolve) => server.close(() => resolve()));
        },
    };
    return drive;
}
