import { RESOURCE_URL_PREFIX } from '@/domain/content';

export interface OpenToken {
    readonly kind: 'open';
    readonly name: string;
    /** Serialized, each with a leading space. */
    readonly attributes: string;
    readonly isBlock: boolean;
}

export interface TextToken {
    readonly kind: 'text';
    text: string;
}

/** A chapter as a flat list. An image counts as one character and other markup as none. */
export type Token =
    | OpenToken
    | TextToken
    | { readonly kind: 'close' }
    | { readonly kind: 'image' | 'markup'; readonly html: string };

const ESCAPES: Record<string, string> = {
    '&': '&amp;',
    '<': '&lt;',
    '>': '&gt;',
    '"': '&quot;',
    // The reader page replaces this prefix in the HTML, which must not change the book's text.
    [RESOURCE_URL_PREFIX]: RESOURCE_URL_PREFIX.replace(':', '&#58;'),
};
const TEXT_ESCAPE_PATTERN = new RegExp(`[&<>]|${RESOURCE_URL_PREFIX}`, 'g');

export function escapeText(text: string): string {
    return text.replace(TEXT_ESCAPE_PATTERN, (match) => ESCAPES[match] ?? match);
}

export function escapeAttribute(value: string): string {
    return value.replace(/[&<>"]/g, (match) => ESCAPES[match] ?? match);
}
