import { parseName } from './name';

export const MAX_TAG_NAME_LENGTH = 30;

export interface Tag {
    readonly id: string;
    readonly name: string;
}

/** Drops a leading `#`, which the app adds when it shows a tag. */
export function parseTagName(input: string): string {
    return parseName(input.replace(/^\s*#/, ''), MAX_TAG_NAME_LENGTH);
}

/**
 * Returns the same key for names that differ only in case or character width. The pass through
 * upper case folds ß and final sigma, and U+0307 is the dot that Turkish İ leaves in lower case.
 */
export function createTagNameKey(name: string): string {
    const foldedName = name.normalize('NFKC').toLowerCase().toUpperCase().toLowerCase();
    return foldedName.replaceAll('i\u0307', 'i').normalize('NFC');
}
