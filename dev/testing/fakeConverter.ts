import type { Core } from '@/core/core';
import { deleteContent } from '@/database/contentRepository';
import { AppError, type ErrorCode } from '@/domain/errors';
import type { BookMetadata } from '@/domain/metadata';
import { getResourceDirectory } from '@/domain/storagePaths';
import type { ConversionRequest, Converter, ConverterInput } from '@/features/conversion/converter';
import { addTestContent } from './testBooks';

/** The content of a file for `createFakeConverter`, stored as JSON. */
export interface FakeFile {
    readonly metadata?: BookMetadata;
    readonly chapters?: readonly string[];
    /** Makes the file an archive. A null entry cannot be extracted. */
    readonly entries?: Readonly<Record<string, FakeFile | null>>;
    readonly password?: string;
    readonly inspectionError?: ErrorCode;
    readonly conversionError?: ErrorCode;
    /** Changes the hash and nothing else. */
    readonly nonce?: number;
}

/** Runs after a conversion has stored its output, and can delay or fail it. */
export type ConversionHook = (request: ConversionRequest) => Promise<void>;

/** Writes what the real converter writes, without its web view, so that Jest can drive imports. */
export function createFakeConverter(core: Core, afterConversion?: ConversionHook): Converter {
    const { files } = core;

    async function readFile({ path, password }: ConverterInput): Promise<FakeFile> {
        const file = JSON.parse(await files.readText(path)) as FakeFile;
        if (file.password === undefined || file.password === password) return file;
        throw new AppError(password ? 'passwordIncorrect' : 'passwordRequired', path);
    }

    return {
        async inspectFile(request) {
            const { entries, metadata = {}, inspectionError } = await readFile(request);
            if (inspectionError) throw new AppError(inspectionError, request.path);
            if (entries) {
                const paths = Object.keys(entries);
                const listing = paths.map((path) => ({ path, size: 1, supported: true }));
                return { kind: 'archive', format: 'zip', entries: listing };
            }
            if (request.coverPath) await files.write(request.coverPath, 'cover');
            return { kind: 'book', format: 'epub', metadata, hasCover: Boolean(request.coverPath) };
        },
        async convertBook(request) {
            const { contentId } = request;
            const { chapters = ['Text.'], conversionError } = await readFile(request);
            await deleteContent(core.contentDatabase, contentId);
            await files.write(`${getResourceDirectory(contentId)}/image`, 'image');
            if (conversionError) throw new AppError(conversionError, request.path);
            await addTestContent(core, contentId, chapters);
            await afterConversion?.(request);
            return { searchable: chapters.length > 0 };
        },
        async extractArchiveEntries(request) {
            const { entries } = await readFile(request);
            for (const { entryPath, outputPath } of request.entries) {
                const entry = entries?.[entryPath];
                if (!entry) throw new AppError('fileDamaged', entryPath);
                await files.write(outputPath, JSON.stringify(entry));
            }
        },
        renderPages: () => Promise.reject(new Error('the fake converter has no page formats')),
    };
}
