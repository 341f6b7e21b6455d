import type { InputFile } from '@webview/protocol/converterCommands';
import { LARGE_FILE_SIZE, PART_SIZE } from '@webview/protocol/converterLimits';
import { AppError } from '@/domain/errors';
import { callApp } from '../appClient';
import type { SourceFile } from '../sourceBook';
import { concatenateBytes, loadBytes, type Bytes } from './loadBytes';
import { allocateScratchFile, removeScratchFile } from './scratchFiles';

const CACHED_PART_COUNT = 3;

/** A file in the app's storage. */
export interface StoredFile extends SourceFile, InputFile {
    readonly name: string;
    readonly size: number;
    /** The whole content. Null for a large file. */
    readonly bytes: Bytes | null;
}

function createPartReader({ path }: InputFile): (partIndex: number) => Promise<Bytes> {
    const recentParts = new Map<number, Promise<Bytes>>();

    async function loadPart(partIndex: number): Promise<Bytes> {
        const partFile = allocateScratchFile();
        await callApp({ name: 'writePart', path, partIndex, outputPath: partFile.path });
        return loadBytes(partFile.uri).finally(() => removeScratchFile(partFile));
    }

    return (partIndex) => {
        const part = recentParts.get(partIndex) ?? loadPart(partIndex);
        part.catch(() => recentParts.delete(partIndex));
        recentParts.delete(partIndex);
        recentParts.set(partIndex, part);
        const [oldestIndex = 0] = recentParts.keys();
        if (recentParts.size > CACHED_PART_COUNT) recentParts.delete(oldestIndex);
        return part;
    };
}

/** Every read returns a copy, since a parser may modify its input or transfer it to a worker. */
export async function openStoredFile(input: InputFile): Promise<StoredFile> {
    const bytes = input.size <= LARGE_FILE_SIZE ? await loadBytes(input.uri) : null;
    const readPart = createPartReader(input);

    return {
        ...input,
        bytes,
        async readRange(offset, length) {
            const endOffset = Math.min(offset + length, input.size);
            if (bytes) return bytes.slice(offset, endOffset);
            const slices: Bytes[] = [];
            for (
                let index = Math.floor(offset / PART_SIZE);
                index * PART_SIZE < endOffset;
                index++
            ) {
                const partOffset = index * PART_SIZE;
                const part = await readPart(index);
                slices.push(part.slice(Math.max(0, offset - partOffset), endOffset - partOffset));
            }
            return concatenateBytes(slices);
        },
        async readAll(maxSize) {
            if (input.size > maxSize)
                throw new AppError('formatLimitExceeded', `size ${input.size} exceeds ${maxSize}`);
            return bytes?.slice() ?? loadBytes(input.uri);
        },
    };
}
