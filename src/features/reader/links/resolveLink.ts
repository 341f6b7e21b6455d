import type { Core } from '@/core/core';
import { findAnchor } from '@/database/chapterRepository';
import { readText } from '@/database/textChunkRepository';
import type { Locator } from '@/domain/locator';
import { formatQuote } from '@/features/annotations/marks';
import type { BookLink } from '../bookView';

const MAX_FOOTNOTE_LENGTH = 4000;

const ALLOWED_URL_PATTERN = /^(https?:\/\/|mailto:)/i;

/** The arrow by which a footnote links back to its reference. */
const BACKLINK_PATTERN = /[↩↑⤴][\uFE0E\uFE0F]?/g;

export type ResolvedLink =
    | { readonly kind: 'refused' }
    | { readonly kind: 'external'; readonly url: string }
    | { readonly kind: 'jump'; readonly locator: Locator }
    | { readonly kind: 'footnote'; readonly locator: Locator; readonly text: string };

/** Decides what a tap on `link` does. A link to an unknown anchor leads to the chapter's start. */
export async function resolveLink(
    { contentDatabase }: Core,
    contentId: string,
    link: BookLink,
): Promise<ResolvedLink> {
    if (link.kind === 'external') {
        return ALLOWED_URL_PATTERN.test(link.url) ? link : { kind: 'refused' };
    }
    const { chapterIndex, anchorId, isNote } = link;
    const anchor = anchorId
        ? await findAnchor(contentDatabase, contentId, chapterIndex, anchorId)
        : null;
    const locator = { chapterIndex, offset: anchor?.offset ?? 0 };
    if (!anchor || !isNote || anchor.endOffset - anchor.offset > MAX_FOOTNOTE_LENGTH) {
        return { kind: 'jump', locator };
    }
    const storedText = await readText(contentDatabase, contentId, locator, anchor.endOffset);
    const text = formatQuote(storedText.replace(BACKLINK_PATTERN, ''));
    // A target that holds only the note's number has its text in the blocks that follow.
    return /\p{L}/u.test(text) ? { kind: 'footnote', locator, text } : { kind: 'jump', locator };
}
