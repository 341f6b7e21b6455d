import { z } from 'zod';
import { parseJson } from '../parseJson';
import {
    BOOK_CHILD_KINDS,
    RECORD_DATA_SCHEMAS,
    RECORD_KINDS,
    timeSchema,
    type RecordData,
    type RecordKind,
} from './recordData';

const RECORD_FORMAT_VERSION = 1;

export interface RecordKey {
    readonly kind: RecordKind;
    /** Identifies a book on every device. Empty in a record that belongs to no book. */
    readonly bookKey: string;
    /** Distinguishes the records of one kind and book. Empty where there is only one. */
    readonly itemKey: string;
}

export type RecordFields = Readonly<Record<string, unknown>>;

/** The unit of sync and backup. */
export interface LibraryRecord<Data = RecordFields> extends RecordKey {
    readonly modifiedAt: number;
    /** Sorted. In a book, each import of it. In a book's child, the imports that it was edited in. */
    readonly importIds: readonly string[];
    /** Sorted. In a book, the imports that were deleted. Empty in other kinds. */
    readonly deletedImportIds: readonly string[];
    /** Null in a tombstone. */
    readonly data: Data | null;
}

export type RecordOfKind<Kind extends RecordKind> = LibraryRecord<RecordData<Kind>>;

const SINGLETON_KINDS: readonly RecordKind[] = ['book', 'bookSettings', 'appSettings'];

const envelopeSchema = z
    .strictObject({
        version: z.literal(RECORD_FORMAT_VERSION),
        kind: z.enum(RECORD_KINDS),
        bookKey: z.string().regex(/^[\w-]{0,80}$/),
        itemKey: z.string().regex(/^[^\0\ud800-\udfff]{0,500}$/u),
        modifiedAt: timeSchema,
        importIds: z.array(z.string()),
        deletedImportIds: z.array(z.string()),
        data: z.unknown(),
    })
    .refine(
        ({ kind, bookKey, itemKey, data }) =>
            (bookKey !== '') === (kind === 'book' || BOOK_CHILD_KINDS.includes(kind)) &&
            (itemKey === '') === SINGLETON_KINDS.includes(kind) &&
            (data !== null || kind !== 'book'),
    );

/** Returns null for a record that is malformed or that a newer version of the app wrote. */
export function parseRecord(payload: string): LibraryRecord | null {
    const envelope = parseJson(payload, envelopeSchema);
    if (!envelope) return null;
    const { version, ...record } = envelope;
    const { success, data } = RECORD_DATA_SCHEMAS[record.kind].nullable().safeParse(record.data);
    return success ? { ...record, data } : null;
}

/** Equal records give equal strings, provided that `data` has the key order of its schema. */
export function serializeRecord(record: LibraryRecord): string {
    const { kind, bookKey, itemKey, modifiedAt, importIds, deletedImportIds, data } = record;
    return JSON.stringify({
        version: RECORD_FORMAT_VERSION,
        kind,
        bookKey,
        itemKey,
        modifiedAt,
        importIds,
        deletedImportIds,
        data,
    });
}

const MAX_ENCODED_KEY_LENGTH = 140;
const KEY_HASH_MODULUS = 2 ** 44 - 17;

/** A tag name in a non-Latin script can exceed the length of an id, so its end becomes a hash. */
function encodeItemKey(itemKey: string): string {
    const encodedKey = encodeURIComponent(itemKey);
    if (encodedKey.length <= MAX_ENCODED_KEY_LENGTH) return encodedKey;
    const hash = Array.from(encodedKey).reduce(
        (sum, character) => (sum * 131 + character.charCodeAt(0)) % KEY_HASH_MODULUS,
        0,
    );
    return `${encodedKey.slice(0, MAX_ENCODED_KEY_LENGTH)}:${hash.toString(36)}`;
}

/** The id is derived from content, so two devices that create the same thing write one record. */
export function getRecordId({ kind, bookKey, itemKey }: RecordKey): string {
    return `${kind}:${bookKey}:${encodeItemKey(itemKey)}`;
}

export function getBookRecordId(bookKey: string): string {
    return getRecordId({ kind: 'book', bookKey, itemKey: '' });
}

export function deriveBookKey(
    bookId: string,
    { isCopy, workId, fileHash }: Pick<RecordData<'book'>, 'isCopy' | 'workId' | 'fileHash'>,
): string {
    if (isCopy) return `copy-${bookId}`;
    return workId === null ? `file-${fileHash}` : `work-${workId}`;
}
