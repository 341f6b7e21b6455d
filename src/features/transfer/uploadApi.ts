import {
    MAX_CHUNK_SIZE,
    OFFSET_HEADER,
    PIN_HEADER,
    type UploadRefusal,
    type UploadStatus,
} from '@webview/protocol/upload';
import { Buffer } from 'buffer';
import { z } from 'zod';
import { parseJson } from '@/domain/parseJson';
import { describeError, i18n } from '@/i18n/i18n';
import type { HttpHandler, HttpResponse, RequestHead } from './http';
import type { Uploads } from './uploads';

const MAX_WRONG_PIN_COUNT = 5;

const UPLOAD_PATH_PATTERN = /^\/uploads\/([\w-]+)$/;
const announcementSchema = z.object({ name: z.string().min(1).max(1024), size: z.int().min(0) });

interface UploadApiOptions {
    /** The `address:port` that the server listens on. */
    getHost(): string;
    readonly pin: string;
    readonly pageHtml: string;
    readonly uploads: Uploads;
    /** Called for each request with the right PIN that is not a status poll. */
    onActivity(): void;
    onLockout(): void;
}

function createJsonResponse(
    status: number,
    body: UploadStatus | UploadRefusal | Record<never, never>,
): HttpResponse {
    return { status, contentType: 'application/json', body: JSON.stringify(body) };
}

function createRefusal(
    status: number,
    reason: 'wrongPin' | 'lockedOut' | 'foreignRequest' | 'badRequest',
): HttpResponse {
    return createJsonResponse(status, {
        message: i18n.t(`refusals.${reason}`, { ns: 'transfer' }),
    });
}

/** Implements webview/protocol/upload.ts. */
export function createUploadApi({
    getHost,
    pin,
    pageHtml,
    uploads,
    onActivity,
    onLockout,
}: UploadApiOptions): HttpHandler {
    let wrongPinCount = 0;

    function checkPin({ headers }: RequestHead): HttpResponse | null {
        if (wrongPinCount >= MAX_WRONG_PIN_COUNT) return createRefusal(429, 'lockedOut');
        if (headers.get(PIN_HEADER) === pin) return null;
        // A request without the header is no guess, such as a browser asking for an icon.
        if (headers.has(PIN_HEADER)) wrongPinCount += 1;
        if (wrongPinCount < MAX_WRONG_PIN_COUNT) return createRefusal(401, 'wrongPin');
        onLockout();
        return createRefusal(429, 'lockedOut');
    }

    function checkHead(head: RequestHead): HttpResponse | null {
        // Another Host is DNS rebinding, and another Origin is some other site's script.
        const origin = `http://${getHost()}`;
        if (
            head.headers.get('host') !== getHost() ||
            (head.headers.get('origin') ?? origin) !== origin
        )
            return createRefusal(403, 'foreignRequest');
        if (head.contentLength > MAX_CHUNK_SIZE) return createRefusal(413, 'badRequest');
        if (head.method === 'GET' && head.path === '/')
            return { status: 200, contentType: 'text/html', body: pageHtml };
        return checkPin(head);
    }

    async function routeRequest(
        { method, path, headers }: RequestHead,
        body: Uint8Array,
    ): Promise<HttpResponse> {
        if (method !== 'GET') onActivity();
        if (method === 'POST' && path === '/session') return createJsonResponse(200, {});
        if (method === 'POST' && path === '/uploads') {
            const announcement = parseJson(Buffer.from(body).toString(), announcementSchema);
            if (!announcement) return createRefusal(400, 'badRequest');
            return createJsonResponse(
                201,
                await uploads.beginUpload(announcement.name, announcement.size),
            );
        }
        const uploadId = UPLOAD_PATH_PATTERN.exec(path)?.[1] ?? '';
        if (method === 'PUT')
            await uploads.appendChunk(uploadId, Number(headers.get(OFFSET_HEADER)), body);
        const upload = uploads.findUpload(uploadId);
        return upload ? createJsonResponse(200, upload) : createRefusal(404, 'badRequest');
    }

    return {
        checkHead,
        respond: (head, body) =>
            routeRequest(head, body).catch((error: unknown) =>
                createJsonResponse(422, { message: describeError(error) }),
            ),
    };
}
