import type { BookMetadata } from '@/domain/metadata';
import { filterChunkData, type Chunk } from './chunks';
import { decompressBzz } from './codecs/bzz';

const QUOTED_STRING = /"((?:[^"\\]|\\.)*)"/s.source;
const METADATA_PATTERN = new RegExp(
    `\\(metadata((?:\\s*\\(\\S+\\s+${QUOTED_STRING}\\s*\\))*)`,
    's',
);
const FIELD_PATTERN = new RegExp(`\\((\\S+)\\s+${QUOTED_STRING}`, 'gs');

/** Strings have C escapes. Outside ASCII, a run of octal escapes is UTF-8. */
function unescapeString(text: string): string {
    return text.replace(/(?:\\[0-7]{1,3})+|\\(.)/gs, (match, character?: string) => {
        if (character) return 'nrt'.includes(character) ? ' ' : character;
        const octalBytes = match.split('\\').slice(1);
        return new TextDecoder().decode(Uint8Array.from(octalBytes, (octal) => parseInt(octal, 8)));
    });
}

/** Reads the `(metadata (key "value") ...)` expression of the annotation chunks. */
export function parseAnnotationMetadata(chunks: readonly Chunk[]): BookMetadata {
    const text = [
        ...filterChunkData(chunks, 'ANTa'),
        ...filterChunkData(chunks, 'ANTz').map(decompressBzz),
    ]
        .map((bytes) => new TextDecoder().decode(bytes))
        .join('\n');
    const fields = new Map<string, string | undefined>();
    for (const [, key, value] of METADATA_PATTERN.exec(text)?.[1]?.matchAll(FIELD_PATTERN) ?? []) {
        fields.set(key!.toLowerCase(), unescapeString(value!).trim() || undefined);
    }
    return {
        title: fields.get('title') ?? fields.get('booktitle'),
        author: fields.get('author'),
        description: fields.get('subject'),
        series: fields.get('series'),
    };
}
