import { RESOURCE_URL_PREFIX } from '@/domain/content';
import { escapeHtml } from '../text/escapeHtml';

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

/** The reader page replaces the resource prefix in the HTML, which must not change the text. */
export function escapeText(text: string): string {
    return escapeHtml(text).replaceAll(
        RESOURCE_URL_PREFIX,
        RESOURCE_URL_PREFIX.replace(':', '&#58;'),
    );
}
