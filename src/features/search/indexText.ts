import { foldText } from '@/domain/textFolding';

/** Each chunk is indexed with this much of the next, so that a phrase can cross the boundary. */
const OVERLAP_LENGTH = 200;

/** Thai, Lao, Burmese, Khmer, kana, Han and Hangul, where spaces do not delimit words. */
export const UNSPACED_CLASS =
    '[\\u0E00-\\u0EFF\\u1000-\\u109F\\u1780-\\u17FF\\u3005-\\u3007\\u3041-\\u30FF\\u3400-\\u9FFF\\uAC00-\\uD7A3\\uF900-\\uFAFF\\uFF66-\\uFF9F]';

const UNSPACED_PATTERN = new RegExp(`${UNSPACED_CLASS}|[\\uD840-\\uD888][\\uDC00-\\uDFFF]`, 'g');

/** Folds `text`, and makes each character of an unspaced script a word of its own. */
export function toIndexText(text: string): string {
    return foldText(text).replace(UNSPACED_PATTERN, ' $& ');
}

/** Returns `text` with the start of `followingText`, cut between words where it has spaces. */
export function appendOverlap(text: string, followingText: string): string {
    if (followingText.length <= OVERLAP_LENGTH) return text + followingText;
    return (
        text + followingText.slice(0, OVERLAP_LENGTH).replace(/\s\S{0,40}$|[\uD800-\uDBFF]$/, '')
    );
}
