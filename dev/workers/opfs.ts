const FILES_DIRECTORY = 'files';

/** The service worker serves the file store below this URL path. */
export const FILES_URL_PREFIX = '/files/';

/** Resolves a directory of the file store in the browser's origin private file system. */
export async function getDirectory(
    path: string,
    create = false,
): Promise<FileSystemDirectoryHandle> {
    let directory = await navigator.storage.getDirectory();
    for (const name of [FILES_DIRECTORY, ...path.split('/').filter(Boolean)]) {
        directory = await directory.getDirectoryHandle(name, { create });
    }
    return directory;
}

export function splitPath(path: string): { parentPath: string; name: string } {
    const separatorIndex = path.lastIndexOf('/');
    return { parentPath: path.slice(0, separatorIndex + 1), name: path.slice(separatorIndex + 1) };
}

export async function getFileHandle(path: string, create = false): Promise<FileSystemFileHandle> {
    const { parentPath, name } = splitPath(path);
    return (await getDirectory(parentPath, create)).getFileHandle(name, { create });
}

export async function getFile(path: string): Promise<File> {
    return (await getFileHandle(path)).getFile();
}
