import { z } from 'zod';
import { ERROR_CODES } from '@/domain/errors';
import { ARCHIVE_FORMATS, BOOK_FORMATS } from '@/domain/formats';
import { bookMetadataSchema } from '@/domain/metadata';

const attributesSchema = z.record(z.string(), z.string());
const offsetsSchema = z.array(z.number());

const fileWriteSchema = z.object({ path: z.string(), base64: z.string(), append: z.boolean() });

const headerSchema = z.object({
    chapterCount: z.number(),
    presentation: z.object({
        layout: z.enum(['reflowable', 'fixed']),
        direction: z.enum(['ltr', 'rtl']),
        writingMode: z.enum(['horizontal', 'vertical']),
    }),
});

const segmentSchema = z.object({
    chapterIndex: z.number(),
    startOffset: z.number(),
    html: z.string(),
    htmlAttributes: attributesSchema,
    bodyAttributes: attributesSchema,
    stylesheetIndexes: z.array(z.number()).readonly(),
    viewport: z.object({ width: z.number(), height: z.number() }).nullable(),
});

const chunkSchema = z.object({
    chunkNo: z.number(),
    chapterIndex: z.number(),
    startOffset: z.number(),
    text: z.string(),
    sentenceOffsets: offsetsSchema,
});

const chapterSchema = z.object({
    chapterIndex: z.number(),
    label: z.string(),
    textLength: z.number(),
    segmentOffsets: offsetsSchema,
    anchors: z.record(z.string(), z.object({ offset: z.number(), endOffset: z.number() })),
});

const tocEntrySchema = z.object({
    label: z.string(),
    depth: z.number(),
    locator: z.object({ chapterIndex: z.number(), offset: z.number() }),
});

const batchSchema = z.object({
    /** In the first batch only, which has no rows. */
    header: headerSchema.optional(),
    files: z.array(fileWriteSchema),
    stylesheets: z.array(z.object({ stylesheetIndex: z.number(), css: z.string() })),
    segments: z.array(segmentSchema),
    chunks: z.array(chunkSchema),
    chapters: z.array(chapterSchema),
    /** In the last batch only. */
    toc: z.array(tocEntrySchema).optional(),
});

const appCallSchema = z.discriminatedUnion('name', [
    z.object({ name: z.literal('storeBatch'), batch: batchSchema }),
    z.object({ name: z.literal('writeFile'), file: fileWriteSchema }),
    z.object({ name: z.literal('removeFile'), path: z.string() }),
    z.object({
        name: z.literal('writePart'),
        path: z.string(),
        partIndex: z.number(),
        outputPath: z.string(),
    }),
    z.object({ name: z.literal('listZip'), path: z.string() }),
    z.object({
        name: z.literal('extractZip'),
        path: z.string(),
        entryPath: z.string(),
        outputPath: z.string(),
    }),
]);

export const inspectionSchema = z.discriminatedUnion('kind', [
    z.object({
        kind: z.literal('book'),
        format: z.enum(BOOK_FORMATS),
        metadata: bookMetadataSchema,
        /** The thumbnail, a JPEG. */
        coverBase64: z.string().nullable(),
        isCoverDamaged: z.boolean(),
    }),
    z.object({
        kind: z.literal('archive'),
        format: z.enum(ARCHIVE_FORMATS),
        entries: z.array(z.object({ path: z.string(), size: z.number(), supported: z.boolean() })),
    }),
]);

export const conversionResultSchema = z.object({ searchable: z.boolean() });

/** What the converter page sends to the app. Each job ends with `success` or `failure`. */
export const converterEventSchema = z.discriminatedUnion('type', [
    z.object({ type: z.literal('call'), callId: z.number(), call: appCallSchema }),
    z.object({ type: z.literal('progress'), fraction: z.number() }),
    z.object({ type: z.literal('success'), value: z.unknown().optional() }),
    z.object({ type: z.literal('failure'), code: z.enum(ERROR_CODES), message: z.string() }),
]);

export type FileWrite = z.infer<typeof fileWriteSchema>;
export type ContentHeader = z.infer<typeof headerSchema>;
export type ContentBatch = z.infer<typeof batchSchema>;
export type AppCall = z.infer<typeof appCallSchema>;
export type Inspection = z.infer<typeof inspectionSchema>;
export type ConversionResult = z.infer<typeof conversionResultSchema>;
export type ConverterEvent = z.infer<typeof converterEventSchema>;
