/**
 * The upload page checks the PIN with `POST /session`, announces a file with `POST /uploads`, sends
 * it in order with `PUT /uploads/<id>`, and polls `GET /uploads/<id>` for the result of the import.
 */
export const PIN_HEADER = 'x-pin';
export const OFFSET_HEADER = 'x-offset';

/** The phone's socket has no back pressure, so the page waits for a reply to each chunk. */
export const MAX_CHUNK_SIZE = 1024 * 1024;

export interface UploadStatus {
    readonly id: string;
    readonly receivedSize: number;
    readonly state: 'receiving' | 'importing' | 'succeeded' | 'failed';
    /** The result in the user's words, once there is one. */
    readonly message: string | null;
}

/** The body of every response with an error status. */
export interface UploadRefusal {
    readonly message: string;
}
