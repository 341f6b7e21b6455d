export type SqlValue = string | number | null;

/** One open SQLite connection. Callers use `Database`, which serialises access to it. */
export interface SqlConnection {
    /** Runs one or more statements without parameters. */
    executeScript(sql: string): Promise<void>;
    /** Runs one statement and returns its rows. */
    execute(sql: string, parameters: readonly SqlValue[]): Promise<unknown[]>;
}

export interface KeyValueStore {
    readAll(): Promise<Record<string, string>>;
    write(key: string, value: string): Promise<void>;
}

export interface WriteOptions {
    readonly append?: boolean;
}

/** The app's private files. Paths are relative with `/`. Every write creates missing parents. */
export interface FileStore {
    /** The URL that images and web view pages load `path` from. It changes between installs. */
    getUri(path: string): string;
    /** Returns null if no file exists at `path`. */
    getFileSize(path: string): Promise<number | null>;
    /** Returns the total size of the files below `path`, or 0 if it does not exist. */
    getDirectorySize(path: string): Promise<number>;
    /** Returns the names of the children of `path`, or none if it does not exist. */
    listDirectory(path: string): Promise<string[]>;
    /** Returns fewer than `length` bytes only at the end of the file. */
    readBytes(path: string, offset: number, length: number): Promise<Uint8Array>;
    readText(path: string): Promise<string>;
    /** A string is written as UTF-8. */
    write(path: string, data: string | Uint8Array, options?: WriteOptions): Promise<void>;
    writeBase64(path: string, base64: string, options?: WriteOptions): Promise<void>;
    /** Copies a file from any URI that the system or `getUri` gave, without reading it into memory. */
    copyFromUri(sourceUri: string, path: string): Promise<void>;
    /** Moves one file, replacing any file at `destinationPath`. */
    moveFile(sourcePath: string, destinationPath: string): Promise<void>;
    /** Removes a file or a directory tree. A missing path is not an error. */
    remove(path: string): Promise<void>;
    /** Returns the lower-case hexadecimal SHA-256. */
    hashFile(path: string): Promise<string>;
    getFreeSpace(): Promise<number>;
}

export interface Clock {
    /** Epoch milliseconds. */
    now(): number;
    /** Calls `callback` once after `delayMs`. Returns a function that cancels the call. */
    schedule(callback: () => void, delayMs: number): () => void;
}

/** What the app's logic needs, apart from any screen. */
export interface StorageServices {
    openDatabase(fileName: string): Promise<SqlConnection>;
    readonly keyValueStore: KeyValueStore;
    readonly files: FileStore;
    readonly clock: Clock;
    /** Returns a random UUID. */
    createId(): string;
}
