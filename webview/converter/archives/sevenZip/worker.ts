import createSevenZip, { type FileSystem, type SevenZipModuleOptions } from '7z-wasm';
import type { Bytes } from '../../files/loadBytes';
import { ARCHIVE_PATH, LIST_FILE_PATH, type WorkerCommand, type WorkerSetup } from './messages';
import { createInputReader, createOutputWriter, postEvent } from './workerIo';

/** An Emscripten option that the typings leave out. */
interface ModuleOptions extends Partial<SevenZipModuleOptions> {
    instantiateWasm(
        imports: WebAssembly.Imports,
        receiveInstance: (instance: WebAssembly.Instance) => void,
    ): void;
}

const DEVICE_MAJOR_NUMBER = 100;
const FATAL_EXIT_CODE = 2;
const MAX_ERROR_OUTPUT_LENGTH = 2000;

/** Opens the next free descriptor on a device that passes whole writes to `write`. */
function openOutputDevice(
    fileSystem: FileSystem,
    minorNumber: number,
    write: (bytes: Bytes) => void,
): void {
    const device = fileSystem.makedev(DEVICE_MAJOR_NUMBER, minorNumber);
    fileSystem.registerDevice(device, {
        write(_stream: unknown, heap: Int8Array<ArrayBuffer>, offset: number, length: number) {
            write(new Uint8Array(heap.buffer, offset, length));
            return length;
        },
    });
    fileSystem.mkdev(`/dev/output${minorNumber}`, 0o666, device);
    fileSystem.open(`/dev/output${minorNumber}`, 'w');
}

/** Creates a file of `size` bytes that holds none of them, as Emscripten's lazy files do. */
function createInputFile(
    fileSystem: FileSystem,
    size: number,
    readInput: (offset: number, length: number) => Bytes,
): void {
    fileSystem.writeFile(ARCHIVE_PATH, '');
    const { node } = fileSystem.lookupPath(ARCHIVE_PATH);
    Object.assign(node, {
        usedBytes: size,
        stream_ops: {
            ...(node as { stream_ops?: object }).stream_ops,
            read(
                _stream: unknown,
                heap: Int8Array,
                offset: number,
                length: number,
                position: number,
            ) {
                const bytes = readInput(position, length);
                new Uint8Array(heap.buffer, offset).set(bytes);
                return bytes.length;
            },
        },
    });
}

function createCommandRunner(setup: WorkerSetup): (command: WorkerCommand) => Promise<void> {
    const wasmModule = new WebAssembly.Module(setup.wasmBinary);
    const readInput = createInputReader(setup);
    const output = createOutputWriter(setup);
    const options: ModuleOptions = {
        noFSInit: true,
        instantiateWasm: (imports, receiveInstance) =>
            receiveInstance(new WebAssembly.Instance(wasmModule, imports)),
    };

    return async ({ commandArguments, listFile }) => {
        let errorOutput = '';
        let exitCode = FATAL_EXIT_CODE;
        try {
            // A new instance each time, since this build cannot unwind after a C++ exception.
            const sevenZip = await createSevenZip({ ...options });
            sevenZip.FS.open('/dev/null', 'r');
            openOutputDevice(sevenZip.FS, 1, output.write);
            openOutputDevice(sevenZip.FS, 2, (bytes) => {
                if (errorOutput.length < MAX_ERROR_OUTPUT_LENGTH)
                    errorOutput += new TextDecoder().decode(bytes);
            });
            createInputFile(sevenZip.FS, setup.size, readInput);
            sevenZip.FS.writeFile(LIST_FILE_PATH, listFile);
            exitCode = Number(sevenZip.callMain([...commandArguments]));
        } catch (error) {
            errorOutput += ` (exception ${String(error)})`;
        }
        output.flush();
        postEvent({ type: 'exit', exitCode, errorOutput });
    };
}

let runCommand: ReturnType<typeof createCommandRunner> | undefined;

addEventListener('message', ({ data }: MessageEvent<WorkerSetup | WorkerCommand>) => {
    if (data.type === 'setUp') runCommand = createCommandRunner(data);
    else void runCommand?.(data);
});
