import { parseDocument } from 'yaml';
import type { BookMetadata } from '@/domain/metadata';

const FRONT_MATTER = /^\s*---[ \t]*\n([^]*?)\n(?:---|\.\.\.)[ \t]*(?:\n|$)/;

function isRecord(value: unknown): value is Record<string, unknown> {
    return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Accepts a string, `{ name }`, or a list of either. */
function toStrings(value: unknown): string[] {
    if (Array.isArray(value)) return value.flatMap(toStrings);
    if (isRecord(value)) return toStrings(value.name);
    return typeof value === 'string' && value.trim() ? [value.trim()] : [];
}

/** Separates YAML front matter from the body. Text between rules that is no YAML map is body. */
export function parseFrontMatter(source: string): { metadata: BookMetadata; body: string } {
    const text = source.replace(/\r\n?/g, '\n');
    const match = FRONT_MATTER.exec(text);
    // The failsafe schema keeps a title such as 1984 a string.
    const yaml = parseDocument(match?.[1] ?? '', { schema: 'failsafe' });
    const fields: unknown = yaml.errors.length === 0 ? yaml.toJS() : null;
    if (!match || !isRecord(fields)) return { metadata: {}, body: text };

    const subjects = toStrings(fields.tags ?? fields.keywords);
    return {
        metadata: {
            title: toStrings(fields.title)[0],
            author: toStrings(fields.author ?? fields.authors).join(' & ') || undefined,
            description: toStrings(fields.description ?? fields.abstract)[0],
            language: toStrings(fields.lang ?? fields.language)[0],
            subjects: subjects.length > 0 ? subjects : undefined,
        },
        body: text.slice(match[0].length),
    };
}
