import { AppError } from '@/domain/errors';
import { loadBytes, type Bytes } from '../../files/loadBytes';
import { allocateScratchFile } from '../../files/scratchFiles';
import type { StoredFile } from '../../files/storedFile';
import { writeFile } from '../../files/writeFile';
import {
    getCheckpointSuffix,
    type WorkerCommand,
    type WorkerEvent,
    type WorkerSetup,
} from './messages';
import { createPartFiles } from './partFiles';

/** Runs 7-Zip commands on one archive, one at a time. */
export interface SevenZipProcess {
    /** Yields the standard output. Rejects with `fileDamaged`, after the output, if 7-Zip fails. */
    runCommand(commandArguments: readonly string[], listFile?: Bytes): AsyncGenerator<Bytes>;
    close(): Promise<void>;
}

interface SevenZipWorker {
    readonly pathPrefix: string;
    sendCommand(command: WorkerCommand): void;
    receiveEvent(): Promise<WorkerEvent>;
    terminate(): Promise<void>;
}

/** 1 is a warning, such as data after the end of the archive. */
const MAX_SUCCESS_EXIT_CODE = 1;

let assets: Promise<[workerUrl: string, wasmBinary: Bytes]> | undefined;

async function loadWorkerUrl(): Promise<string> {
    // A `file://` page can start a worker only from a blob.
    const source = await loadBytes('converter/sevenZipWorker.js');
    return URL.createObjectURL(new Blob([source], { type: 'text/javascript' }));
}

async function startWorker(file: StoredFile): Promise<SevenZipWorker> {
    assets ??= Promise.all([loadWorkerUrl(), loadBytes('converter/7zz.wasm')]);
    const [workerUrl, wasmBinary] = await assets;
    const prefix = allocateScratchFile();
    const partFiles = createPartFiles(file, prefix.path);
    const worker = new Worker(workerUrl);

    const events = new ReadableStream<WorkerEvent>({
        start(controller) {
            worker.onerror = ({ message }) =>
                controller.error(
                    new AppError('conversionFailed', `the 7-Zip worker failed: ${message}`),
                );
            worker.onmessage = ({ data }: MessageEvent<WorkerEvent>) => {
                if (data.type !== 'partRequest') controller.enqueue(data);
                else
                    partFiles.providePart(data.partIndex).catch((error) => controller.error(error));
            };
        },
    }).getReader();
    const { size, bytes } = file;
    worker.postMessage({
        type: 'setUp',
        wasmBinary,
        size,
        bytes,
        uriPrefix: prefix.uri,
    } satisfies WorkerSetup);

    return {
        pathPrefix: prefix.path,
        sendCommand: (command) => worker.postMessage(command),
        // The stream is never closed, so a read always has a value.
        receiveEvent: async () => (await events.read()).value as WorkerEvent,
        terminate() {
            worker.terminate();
            return partFiles.removeAll();
        },
    };
}

export function createSevenZipProcess(file: StoredFile): SevenZipProcess {
    let idleWorker: SevenZipWorker | null = null;
    let lastCommandEnd = Promise.resolve();

    async function* runExclusively(command: WorkerCommand): AsyncGenerator<Bytes> {
        const worker = idleWorker ?? (await startWorker(file));
        idleWorker = null;
        try {
            worker.sendCommand(command);
            for (;;) {
                const event = await worker.receiveEvent();
                if (event.type === 'output') yield event.bytes;
                if (event.type === 'checkpoint')
                    await writeFile(
                        worker.pathPrefix + getCheckpointSuffix(event.checkpointIndex),
                        Uint8Array.of(1),
                    );
                if (event.type !== 'exit') continue;
                if (event.exitCode > MAX_SUCCESS_EXIT_CODE)
                    throw new AppError('fileDamaged', `7-Zip failed: ${event.errorOutput.trim()}`);
                idleWorker = worker;
                return;
            }
        } finally {
            if (idleWorker !== worker) await worker.terminate();
        }
    }

    return {
        async *runCommand(commandArguments, listFile = new Uint8Array()) {
            const previousCommandEnd = lastCommandEnd;
            let endCommand = (): void => undefined;
            lastCommandEnd = new Promise((resolve) => (endCommand = resolve));
            try {
                await previousCommandEnd;
                yield* runExclusively({ type: 'run', commandArguments, listFile });
            } finally {
                endCommand();
            }
        },
        async close() {
            await idleWorker?.terminate();
            idleWorker = null;
        },
    };
}
