import { PART_SIZE } from '@webview/protocol/converterLimits';
import type { Bytes } from '../../files/loadBytes';
import { getCheckpointSuffix, getPartSuffix, type WorkerEvent, type WorkerSetup } from './messages';

const MIN_POLL_DELAY_MS = 10;
const MAX_POLL_DELAY_MS = 320;
const CACHED_PART_COUNT = 2;
const MAX_HEADER_READ_SIZE = 1024;
const MAX_CACHED_HEADER_COUNT = 20_000;
const OUTPUT_CHUNK_SIZE = 3 * 1024 ** 2;
const CHUNKS_PER_CHECKPOINT = 3;
const MEMORY_PRESSURE_SIZE = 8 * PART_SIZE;

export function postEvent(event: WorkerEvent): void {
    postMessage(event, { transfer: event.type === 'output' ? [event.bytes.buffer] : [] });
}

// One object serves every poll, since a blocked worker is slow to collect finished ones.
const request = new XMLHttpRequest();
let sleepMemory: WebAssembly.Memory | undefined;

function loadIfPresent(uri: string): Bytes | null {
    request.open('GET', uri, false);
    request.responseType = 'arraybuffer';
    try {
        request.send();
    } catch {
        return null;
    }
    const bytes = new Uint8Array((request.response as ArrayBuffer | null) ?? new ArrayBuffer(0));
    return request.status < 400 && bytes.length > 0 ? bytes : null;
}

/** Sleeps where the engine has shared WebAssembly memory, and spins elsewhere. */
function blockThread(durationMs: number): void {
    const resumeAt = performance.now() + durationMs;
    try {
        sleepMemory ??= new WebAssembly.Memory({ initial: 1, maximum: 1, shared: true });
        Atomics.wait(new Int32Array(sleepMemory.buffer), 0, 0, durationMs);
    } catch {
        while (performance.now() < resumeAt);
    }
}

/**
 * 7-Zip runs synchronously, so the worker can receive no message, and a `file://` page cannot
 * share memory with it. A file that appears is the only signal. The page ends the wait, if the
 * app fails, by terminating the worker.
 */
function waitForFile(uri: string): Bytes {
    for (let delayMs = MIN_POLL_DELAY_MS; ; delayMs = Math.min(2 * delayMs, MAX_POLL_DELAY_MS)) {
        const bytes = loadIfPresent(uri);
        if (bytes) return bytes;
        blockThread(delayMs);
    }
}

/**
 * A finished synchronous request keeps a copy of its response that the garbage collector does not
 * count, and a blocked worker has no idle time to collect in. This buffer is counted, so it brings
 * the next collection forward. It is never written, so it occupies no physical memory.
 */
function addMemoryPressure(): ArrayBuffer {
    return new ArrayBuffer(MEMORY_PRESSURE_SIZE);
}

/** Returns a function that reads up to `length` bytes, and fewer at the end of a part. */
export function createInputReader({
    bytes,
    size,
    uriPrefix,
}: WorkerSetup): (offset: number, length: number) => Bytes {
    if (bytes) return (offset, length) => bytes.subarray(offset, offset + length);
    const parts = new Map<number, Bytes>();
    // Every command reads every RAR header, and they lie throughout the file.
    const headers = new Map<string, Bytes>();

    function loadPart(partIndex: number): Bytes {
        let part = parts.get(partIndex);
        if (!part) {
            postEvent({ type: 'partRequest', partIndex });
            part = waitForFile(uriPrefix + getPartSuffix(partIndex));
            addMemoryPressure();
            const [oldestIndex = 0] = parts.keys();
            if (parts.size === CACHED_PART_COUNT) parts.delete(oldestIndex);
            parts.set(partIndex, part);
        }
        return part;
    }

    return (offset, length) => {
        if (offset >= size) return new Uint8Array();
        const key = `${offset}:${length}`;
        const header = headers.get(key);
        if (header) return header;
        const partOffset = offset % PART_SIZE;
        const range = loadPart(Math.floor(offset / PART_SIZE)).subarray(
            partOffset,
            partOffset + length,
        );
        if (length <= MAX_HEADER_READ_SIZE && headers.size < MAX_CACHED_HEADER_COUNT)
            headers.set(key, range.slice());
        return range;
    };
}

export interface OutputWriter {
    write(bytes: Bytes): void;
    flush(): void;
}

/** Posts output in chunks, and blocks while the page is more than one checkpoint behind. */
export function createOutputWriter({ uriPrefix }: WorkerSetup): OutputWriter {
    const pendingBytes = new Uint8Array(OUTPUT_CHUNK_SIZE);
    let pendingSize = 0;
    let chunkCount = 0;

    function flush(): void {
        postEvent({ type: 'output', bytes: pendingBytes.slice(0, pendingSize) });
        pendingSize = 0;
    }

    function postFullChunk(): void {
        flush();
        chunkCount += 1;
        if (chunkCount % CHUNKS_PER_CHECKPOINT !== 0) return;
        const checkpointIndex = chunkCount / CHUNKS_PER_CHECKPOINT;
        postEvent({ type: 'checkpoint', checkpointIndex });
        if (checkpointIndex > 1) waitForFile(uriPrefix + getCheckpointSuffix(checkpointIndex - 1));
    }

    return {
        write(bytes) {
            for (let offset = 0; offset < bytes.length;) {
                const range = bytes.subarray(offset, offset + OUTPUT_CHUNK_SIZE - pendingSize);
                pendingBytes.set(range, pendingSize);
                pendingSize += range.length;
                offset += range.length;
                if (pendingSize === OUTPUT_CHUNK_SIZE) postFullChunk();
            }
        },
        flush,
    };
}
