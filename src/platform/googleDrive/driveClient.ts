import { z } from 'zod';
import { SyncError, type SyncErrorReason } from '../sync';
import { systemClock } from '../systemClock';

export interface AccessTokenSource {
    /** Rejects with a `SyncError`. */
    getAccessToken(): Promise<string>;
    invalidateAccessToken(token: string): Promise<void>;
}

export interface DriveFile {
    readonly id: string;
    readonly name: string;
    readonly md5Checksum: string;
}

/** The files of the app's hidden folder, through the Drive v3 REST API. */
export interface DriveClient {
    listFiles(): Promise<DriveFile[]>;
    downloadFile(fileId: string): Promise<string>;
    createFile(name: string, json: string): Promise<void>;
    updateFile(fileId: string, json: string): Promise<void>;
}

/** Ends a request that hangs, well after the engine has stopped waiting for it. */
const REQUEST_TIMEOUT_MS = 60_000;
const JSON_TYPE = 'application/json; charset=UTF-8';
// JSON holds no raw line break, so it cannot contain a boundary line.
const MULTIPART_BOUNDARY = 'inkleaf';

const fileListSchema = z.object({
    nextPageToken: z.string().optional(),
    files: z.array(
        z.object({ id: z.string(), name: z.string(), md5Checksum: z.string().default('') }),
    ),
});

function getErrorReason(status: number, body: string): SyncErrorReason {
    if (status === 401) return 'permissionDenied';
    if (status !== 403) return 'unreachable';
    if (body.includes('storageQuotaExceeded')) return 'quotaExceeded';
    return /(rate|daily)LimitExceeded/i.test(body) ? 'unreachable' : 'permissionDenied';
}

interface DriveRequest {
    readonly method: 'POST' | 'PATCH';
    readonly contentType: string;
    readonly body: string;
}

export function createDriveClient(baseUrl: string, tokens: AccessTokenSource): DriveClient {
    async function sendRequest(path: string, token: string, request?: DriveRequest) {
        const abortController = new AbortController();
        const cancelTimeout = systemClock.schedule(
            () => abortController.abort(),
            REQUEST_TIMEOUT_MS,
        );
        try {
            const response = await fetch(baseUrl + path, {
                method: request?.method,
                headers: {
                    Authorization: `Bearer ${token}`,
                    ...(request && { 'Content-Type': request.contentType }),
                },
                body: request?.body,
                signal: abortController.signal,
            });
            return { response, body: await response.text() };
        } catch (error) {
            throw new SyncError('unreachable', `request to ${path} failed: ${String(error)}`);
        } finally {
            cancelTimeout();
        }
    }

    async function callDrive(path: string, request?: DriveRequest): Promise<string> {
        const token = await tokens.getAccessToken();
        let { response, body } = await sendRequest(path, token, request);
        if (response.status === 401) {
            await tokens.invalidateAccessToken(token);
            ({ response, body } = await sendRequest(path, await tokens.getAccessToken(), request));
        }
        if (response.ok) return body;
        throw new SyncError(
            getErrorReason(response.status, body),
            `request to ${path} returned status ${response.status}`,
            (Number(response.headers.get('Retry-After')) || 0) * 1000,
        );
    }

    return {
        async listFiles() {
            const files: DriveFile[] = [];
            let pageToken: string | undefined;
            do {
                const query = new URLSearchParams({
                    spaces: 'appDataFolder',
                    pageSize: '1000',
                    fields: 'nextPageToken,files(id,name,md5Checksum)',
                    ...(pageToken && { pageToken }),
                });
                const json = await callDrive(`/drive/v3/files?${query.toString()}`);
                const page = fileListSchema.parse(JSON.parse(json));
                files.push(...page.files);
                pageToken = page.nextPageToken;
            } while (pageToken);
            return files;
        },
        downloadFile: (fileId) =>
            callDrive(`/drive/v3/files/${encodeURIComponent(fileId)}?alt=media`),
        async createFile(name, json) {
            const parts = [JSON.stringify({ name, parents: ['appDataFolder'] }), json].map(
                (part) =>
                    `--${MULTIPART_BOUNDARY}\r\nContent-Type: ${JSON_TYPE}\r\n\r\n${part}\r\n`,
            );
            await callDrive('/upload/drive/v3/files?uploadType=multipart', {
                method: 'POST',
                contentType: `multipart/related; boundary=${MULTIPART_BOUNDARY}`,
                body: `${parts.join('')}--${MULTIPART_BOUNDARY}--`,
            });
        },
        async updateFile(fileId, json) {
            await callDrive(
                `/upload/drive/v3/files/${encodeURIComponent(fileId)}?uploadType=media`,
                {
                    method: 'PATCH',
                    contentType: JSON_TYPE,
                    body: json,
                },
            );
        },
    };
}
