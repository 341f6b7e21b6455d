import {
    MAX_CHUNK_SIZE,
    OFFSET_HEADER,
    PIN_HEADER,
    type UploadRefusal,
    type UploadStatus,
} from '../protocol/upload';

const MAX_ATTEMPT_COUNT = 4;
const RETRY_DELAY_MS = 500;
const REQUEST_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 400;

const UNREACHABLE_MESSAGE =
    'Inkleaf isn’t answering. Check that its Wi-Fi transfer screen is open.';

/** `message` is in the user's words. `status` is 0 if the phone gave no response. */
export class RequestError extends Error {
    constructor(
        message: string,
        readonly status: number,
    ) {
        super(message);
    }
}

function waitFor(delayMs: number): Promise<void> {
    return new Promise((resolve) => setTimeout(resolve, delayMs));
}

async function sendRequest<Body>(
    pin: string,
    path: string,
    options: RequestInit,
    maxAttemptCount = MAX_ATTEMPT_COUNT,
): Promise<Body> {
    for (let attemptCount = 1; ; attemptCount += 1) {
        try {
            const response = await fetch(path, {
                ...options,
                headers: { ...options.headers, [PIN_HEADER]: pin },
                signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
            });
            const body: unknown = await response.json();
            if (response.ok) return body as Body;
            throw new RequestError((body as UploadRefusal).message, response.status);
        } catch (error) {
            if (error instanceof RequestError) throw error;
            if (attemptCount === maxAttemptCount) throw new RequestError(UNREACHABLE_MESSAGE, 0);
            await waitFor(RETRY_DELAY_MS * attemptCount);
        }
    }
}

export async function checkPin(pin: string): Promise<void> {
    await sendRequest(pin, '/session', { method: 'POST' }, 1);
}

/** Sends each chunk from the offset that the phone last acknowledged. Resolves when it has them all. */
export async function sendFile(
    pin: string,
    file: File,
    onStatus: (status: UploadStatus) => void,
): Promise<UploadStatus> {
    let status = await sendRequest<UploadStatus>(
        pin,
        '/uploads',
        { method: 'POST', body: JSON.stringify({ name: file.name, size: file.size }) },
        1,
    );
    while (status.state === 'receiving') {
        onStatus(status);
        const { id, receivedSize } = status;
        const body = await file.slice(receivedSize, receivedSize + MAX_CHUNK_SIZE).arrayBuffer();
        status = await sendRequest(pin, `/uploads/${id}`, {
            method: 'PUT',
            headers: { [OFFSET_HEADER]: String(receivedSize) },
            body,
        });
    }
    onStatus(status);
    return status;
}

export async function waitForImport(pin: string, sentStatus: UploadStatus): Promise<UploadStatus> {
    let status = sentStatus;
    while (status.state === 'importing') {
        await waitFor(POLL_INTERVAL_MS);
        status = await sendRequest(pin, `/uploads/${status.id}`, {});
    }
    return status;
}
