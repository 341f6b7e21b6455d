import { z } from 'zod';
import { appearanceSchema } from '../appearance';
import { BOOK_FORMATS } from '../formats';
import { LOCATOR_PATTERN } from '../locator';
import { HIGHLIGHT_COLORS, MAX_NOTE_LENGTH } from '../marks';
import { parseJson } from '../parseJson';
import { workDetailsSchema } from '../work';

/** Epoch milliseconds up to the largest value that `Date` accepts. */
export const timeSchema = z.int().min(0).max(8.64e15);

const optionalText = z.string().nullable();
const flag = z.literal([0, 1]);
const locator = z.string().regex(LOCATOR_PATTERN);

/** Counts as SQLite's `length` does: in code points, up to the first NUL. */
function createBoundedText(minLength: number, maxLength: number) {
    return z.string().refine((text) => {
        const { length } = Array.from(text.split('\0', 1).join(''));
        return length >= minLength && length <= maxLength;
    });
}

/** Accepts a string that holds JSON which satisfies `schema`. */
function createJsonText(schema: z.ZodType) {
    return z.string().refine((json) => parseJson(json, schema) !== null);
}

const quote = createJsonText(
    z.object({ prefix: z.string(), exact: z.string(), suffix: z.string() }),
).nullable();

/**
 * The `data` of each kind of record. A field has the name and the encoding of its column. In a
 * position or a mark, `fileHash` names the version of the file that the locators address.
 */
export const RECORD_DATA_SCHEMAS = {
    book: z.strictObject({
        title: z.string(),
        author: optionalText,
        description: optionalText,
        subjects: createJsonText(z.array(z.string())),
        series: optionalText,
        seriesIndex: z.number().nullable(),
        language: optionalText,
        format: z.enum(BOOK_FORMATS),
        fileName: z.string(),
        fileSize: z.int().min(0),
        fileHash: z.string(),
        pageCount: z.int().nullable(),
        sourceUrl: optionalText,
        sourceArchivePath: optionalText,
        workId: optionalText,
        work: createJsonText(workDetailsSchema).nullable(),
        isCopy: flag,
        favorite: flag,
        addedAt: timeSchema,
        finishedAt: timeSchema.nullable(),
    }),
    collection: z.strictObject({
        name: createBoundedText(1, 60),
        sortOrder: z.number(),
        createdAt: timeSchema,
    }),
    tag: z.strictObject({ name: createBoundedText(1, 30) }),
    queueItem: z.strictObject({
        workUrl: z.string().startsWith('http'),
        title: z.string(),
        author: optionalText,
        addedAt: timeSchema,
    }),
    appSettings: z.strictObject({
        discoveryEnabled: z.boolean(),
        statsEnabled: z.boolean(),
        defaultBookSettings: appearanceSchema.strict().nullable(),
    }),
    position: z.strictObject({
        locator,
        quote,
        progressPct: z.number().min(0).max(100),
        chapterLabel: optionalText,
        fileHash: z.string(),
        /** By installation id, the `modifiedAt` of each position that the writer had received. */
        replaces: z.record(z.string(), timeSchema),
    }),
    bookSettings: appearanceSchema.strict(),
    bookmark: z.strictObject({
        locator,
        quote,
        chapterLabel: optionalText,
        isDetached: flag,
        label: optionalText,
        createdAt: timeSchema,
        fileHash: z.string(),
    }),
    highlight: z.strictObject({
        startLocator: locator,
        endLocator: locator,
        text: z.string(),
        prefix: z.string(),
        suffix: z.string(),
        chapterLabel: optionalText,
        isDetached: flag,
        color: z.enum(HIGHLIGHT_COLORS),
        note: createBoundedText(0, MAX_NOTE_LENGTH).nullable(),
        createdAt: timeSchema,
        updatedAt: timeSchema,
        fileHash: z.string(),
    }),
    bookCollection: z.strictObject({}),
    bookTag: z.strictObject({}),
};

export type RecordKind = keyof typeof RECORD_DATA_SCHEMAS;

export type RecordData<Kind extends RecordKind> = z.infer<(typeof RECORD_DATA_SCHEMAS)[Kind]>;

/** Every kind follows the kinds that it refers to. */
export const RECORD_KINDS = Object.keys(RECORD_DATA_SCHEMAS) as RecordKind[];

/** The kinds that belong to one book and are deleted with it. */
export const BOOK_CHILD_KINDS = RECORD_KINDS.slice(RECORD_KINDS.indexOf('position'));

/** The fields of a book that describe one version of its file. */
export const BOOK_FILE_FIELDS = ['format', 'fileName', 'fileSize', 'fileHash', 'pageCount', 'work'];

/** The fields of a mark that hold for one version of the book's file only. */
export const MARK_ANCHOR_FIELDS = [
    'locator',
    'quote',
    'startLocator',
    'endLocator',
    'text',
    'prefix',
    'suffix',
    'chapterLabel',
    'isDetached',
    'fileHash',
];

export function listDataFields(kind: RecordKind): string[] {
    return Object.keys(RECORD_DATA_SCHEMAS[kind].shape);
}
