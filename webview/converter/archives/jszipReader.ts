import JSZip from 'jszip';
import { AppError } from '@/domain/errors';
import { concatenateBytes, type Bytes } from '../files/loadBytes';
import { normalizeEntryPath, type ArchiveReader } from './archive';
import { createProtectedArchiveError, MAX_IN_MEMORY_ENTRY_SIZE } from './archiveLimits';
import { chooseNameDecoder } from './entryNames';

/** What jszip's typings leave out. It has no other way to tell a size before inflating. */
interface ZipObject extends JSZip.JSZipObject {
    readonly _data: { readonly uncompressedSize?: number };
    internalStream(type: 'uint8array'): JSZip.JSZipStreamHelper<Bytes>;
}

const NAME_SEPARATOR = Uint8Array.of(0x20);

function getSize(file: ZipObject): number {
    return file._data.uncompressedSize ?? 0;
}

async function loadZip(bytes: Bytes): Promise<JSZip> {
    const utf8Decoder = new TextDecoder();
    const legacyNames: Bytes[] = [];
    const zip = await JSZip.loadAsync(bytes, {
        decodeFileName(nameBytes) {
            const name = utf8Decoder.decode(nameBytes as Bytes);
            if (name.includes('\uFFFD')) legacyNames.push(nameBytes as Bytes, NAME_SEPARATOR);
            return name;
        },
    });
    if (legacyNames.length === 0) return zip;
    const decodeName = await chooseNameDecoder(concatenateBytes(legacyNames));
    return JSZip.loadAsync(bytes, {
        decodeFileName: (nameBytes) => decodeName(nameBytes as Bytes),
    });
}

/** Stops at the declared size, which a bomb understates. */
function inflateEntry(file: ZipObject): Promise<Bytes> {
    return new Promise((resolve, reject) => {
        const bytes = new Uint8Array(getSize(file));
        let offset = 0;
        const stream = file.internalStream('uint8array');
        const fail = (reason: string): void => {
            stream.pause();
            reject(new AppError('fileDamaged', `entry "${file.name}": ${reason}`));
        };
        stream
            .on('data', (chunk) => {
                if (offset + chunk.length > bytes.length)
                    return fail(`exceeds size ${bytes.length}`);
                bytes.set(chunk, offset);
                offset += chunk.length;
            })
            .on('error', (error) => fail(error.message))
            .on('end', () => resolve(bytes))
            .resume();
    });
}

/** Returns null for a ZIP that needs 7-Zip: another method, an odd header or an entry to stream. */
export async function openJszipReader(bytes: Bytes): Promise<ArchiveReader | null> {
    const zip = await loadZip(bytes).catch((error: Error) => {
        if (/Encrypted zip/.test(error.message)) throw createProtectedArchiveError();
        return null;
    });
    if (!zip) return null;

    const files = new Map<string, ZipObject>();
    for (const file of Object.values(zip.files))
        if (!file.dir) files.set(normalizeEntryPath(file.name), file as ZipObject);
    const entries = [...files].map(([path, file]) => ({ path, size: getSize(file) }));
    // jszip reads a size of 2 GiB or more as a negative number.
    if (entries.some(({ size }) => size < 0 || size > MAX_IN_MEMORY_ENTRY_SIZE)) return null;

    return {
        entries,
        async *streamEntries(paths) {
            for (const path of paths) {
                const file = files.get(path);
                if (file) yield { path, bytes: await inflateEntry(file), isLast: true };
            }
        },
    };
}
