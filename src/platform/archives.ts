export interface ZipEntry {
    /** As stored in the archive. Untrusted. */
    readonly path: string;
    readonly size: number;
    readonly isEncrypted: boolean;
}

/** Reads ZIP files of any size without loading them. Paths are relative to the file store. */
export interface ArchiveServices {
    /** Lists files only. */
    listZipEntries(zipPath: string): Promise<ZipEntry[]>;
    /** Writes each entry to `outputDirectory/entryPath`, so the caller must check the names. */
    extractZipEntries(
        zipPath: string,
        entryPaths: readonly string[],
        outputDirectory: string,
    ): Promise<void>;
}
