import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type { FileStore, WriteOptions } from '@/platform/storage';

export function createNodeFileStore(rootDirectory: string): FileStore {
    const resolvePath = (path: string): string => join(rootDirectory, path);

    async function prepareDestination(path: string): Promise<string> {
        await fs.mkdir(dirname(resolvePath(path)), { recursive: true });
        return resolvePath(path);
    }

    async function write(
        path: string,
        data: string | Uint8Array,
        options?: WriteOptions,
    ): Promise<void> {
        await fs.writeFile(await prepareDestination(path), data, {
            flag: options?.append ? 'a' : 'w',
        });
    }

    async function getFileSize(path: string): Promise<number | null> {
        const stats = await fs.stat(resolvePath(path)).catch(() => null);
        return stats?.isFile() ? stats.size : null;
    }

    async function listDirectory(path: string, recursive = false): Promise<string[]> {
        return existsSync(resolvePath(path))
            ? [...(await fs.readdir(resolvePath(path), { recursive }))]
            : [];
    }

    return {
        getUri: (path) => pathToFileURL(resolvePath(path)).href,
        getFileSize,
        async getDirectorySize(path) {
            const names = await listDirectory(path, true);
            const sizes = await Promise.all(names.map((name) => getFileSize(join(path, name))));
            return sizes.reduce<number>((total, size) => total + (size ?? 0), 0);
        },
        listDirectory: (path) => listDirectory(path),
        async readBytes(path, offset, length) {
            const handle = await fs.open(resolvePath(path));
            try {
                const { buffer, bytesRead } = await handle.read(
                    new Uint8Array(length),
                    0,
                    length,
                    offset,
                );
                return buffer.subarray(0, bytesRead);
            } finally {
                await handle.close();
            }
        },
        readText: (path) => fs.readFile(resolvePath(path), 'utf8'),
        write,
        writeBase64: (path, base64, options) => write(path, Buffer.from(base64, 'base64'), options),
        copyFromUri: async (sourceUri, path) =>
            fs.copyFile(fileURLToPath(sourceUri), await prepareDestination(path)),
        moveFile: async (sourcePath, destinationPath) =>
            fs.rename(resolvePath(sourcePath), await prepareDestination(destinationPath)),
        remove: (path) => fs.rm(resolvePath(path), { recursive: true, force: true }),
        async hashFile(path) {
            const hash = createHash('sha256');
            await pipeline(createReadStream(resolvePath(path)), hash);
            return hash.digest('hex');
        },
        async getFreeSpace() {
            const { bavail, bsize } = await fs.statfs(dirname(rootDirectory));
            return bavail * bsize;
        },
    };
}
