import * as z from 'zod/mini';
import { ERROR_CODES } from '@/domain/errors';
import { BOOK_FORMATS } from '@/domain/formats';

const inputFileSchema = z.object({
    path: z.string(),
    uri: z.string(),
    name: z.string(),
    size: z.number(),
    contentId: z.optional(z.string()),
    password: z.optional(z.string()),
});

const jobSchema = z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('inspect'), readsCover: z.boolean() }),
    z.object({
        kind: z.literal('convert'),
        format: z.enum(BOOK_FORMATS),
        resourceDirectory: z.string(),
    }),
    z.object({
        kind: z.literal('extract'),
        entries: z.array(z.object({ entryPath: z.string(), outputPath: z.string() })),
    }),
    z.object({
        kind: z.literal('render'),
        format: z.enum(BOOK_FORMATS),
        pages: z.array(z.object({ pageIndex: z.number(), outputPath: z.string() })),
    }),
]);

/** The answer to a `listZip` call. Null where the native library cannot read the file. */
export const zipListingSchema = z.nullable(
    z.array(z.object({ path: z.string(), size: z.number(), isEncrypted: z.boolean() })),
);

/** What the app sends to the converter page. */
export const converterCommandSchema = z.discriminatedUnion('type', [
    z.object({
        type: z.literal('run'),
        job: jobSchema,
        file: inputFileSchema,
        /** The page's temporary files, which the app removes when it unmounts the page. */
        scratchDirectory: z.object({ path: z.string(), uri: z.string() }),
    }),
    z.object({ type: z.literal('reply'), callId: z.number(), value: z.optional(z.unknown()) }),
    z.object({
        type: z.literal('rejection'),
        callId: z.number(),
        code: z.enum(ERROR_CODES),
        message: z.string(),
    }),
]);

export type InputFile = z.infer<typeof inputFileSchema>;
export type ConverterJob = z.infer<typeof jobSchema>;
export type JobOfKind<Kind> = Extract<ConverterJob, { kind: Kind }>;
export type ZipListing = z.infer<typeof zipListingSchema>;
export type ConverterCommand = z.infer<typeof converterCommandSchema>;
export type RunCommand = Extract<ConverterCommand, { type: 'run' }>;
