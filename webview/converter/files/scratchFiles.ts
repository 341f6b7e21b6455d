import { callApp } from '../appClient';

export interface FileLocation {
    /** What the app knows the file by. */
    readonly path: string;
    /** What the page loads the file from. */
    readonly uri: string;
}

let scratchDirectory: FileLocation = { path: '', uri: '' };
let scratchFileCount = 0;

export function setScratchDirectory({ path, uri }: FileLocation): void {
    scratchDirectory = { path, uri: uri.replace(/\/$/, '') };
}

/** Returns an unused location. Nothing is written yet. */
export function allocateScratchFile(): FileLocation {
    const name = `file-${scratchFileCount++}`;
    return { path: `${scratchDirectory.path}/${name}`, uri: `${scratchDirectory.uri}/${name}` };
}

/** Never rejects: the app removes the whole directory when it unmounts the page. */
export async function removeScratchFile({ path }: Pick<FileLocation, 'path'>): Promise<void> {
    await callApp({ name: 'removeFile', path }).catch(() => undefined);
}
