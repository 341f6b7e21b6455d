import type { Bytes } from '../../files/loadBytes';

export const ARCHIVE_PATH = '/archive';
export const LIST_FILE_PATH = '/list';

export interface WorkerSetup {
    readonly type: 'setUp';
    readonly wasmBinary: Bytes;
    readonly size: number;
    /** Null for a large file, which the worker reads in parts. */
    readonly bytes: Bytes | null;
    /** Followed by a part's or a checkpoint's file suffix, this is that file's URI. */
    readonly uriPrefix: string;
}

export interface WorkerCommand {
    readonly type: 'run';
    readonly commandArguments: readonly string[];
    readonly listFile: Bytes;
}

export type WorkerEvent =
    | { readonly type: 'output'; readonly bytes: Bytes }
    /** The worker blocks until the part's file exists. */
    | { readonly type: 'partRequest'; readonly partIndex: number }
    /** The worker blocks at the next checkpoint until this one's file exists. */
    | { readonly type: 'checkpoint'; readonly checkpointIndex: number }
    | { readonly type: 'exit'; readonly exitCode: number; readonly errorOutput: string };

export function getPartSuffix(partIndex: number): string {
    return `-part-${partIndex}`;
}

export function getCheckpointSuffix(checkpointIndex: number): string {
    return `-checkpoint-${checkpointIndex}`;
}
