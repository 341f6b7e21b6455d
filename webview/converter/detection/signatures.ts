import type { ArchiveFormat, BookFormat } from '@/domain/formats';
import type { SourceFile } from '../sourceBook';
import { toByteString } from '../text/byteString';

/** `ole` is the container of old and of encrypted Office files. `binary` is any other non-text. */
export type Signature = ArchiveFormat | BookFormat | 'ole' | 'binary';

const HEAD_SIZE = 2048;

const SIGNATURES: readonly [Signature, RegExp][] = [
    ['zip', /^PK(\x03\x04|\x05\x06|\x07\x08|00PK)/],
    ['rar', /^Rar!\x1a\x07/],
    ['7z', /^7z\xbc\xaf\x27\x1c/],
    ['pdf', /^(\xef\xbb\xbf)?\s*%PDF-/],
    ['djvu', /^AT&TFORM/],
    ['chm', /^ITSF[\x02\x03]\0/],
    ['mobi', /^.{60}(BOOKMOBI|TEXtREAd)/s],
    ['rtf', /^(\xef\xbb\xbf)?\s*\{\\rtf/],
    ['ole', /^\xd0\xcf\x11\xe0/],
    ['binary', /^(\x89PNG|\xff\xd8\xff|GIF8[79]a|\x7fELF|\x1f\x8b|MZ.{0,62}\0\0)/s],
    ['fb2', /^[^<]{0,8}(<[?!][^>]*>\s*)*<FictionBook[\s>]/],
    ['html', /^(\xef\xbb\xbf)?\s*(<\?xml[^>]*>\s*)?<(!doctype html|html)[\s>]/i],
];

/** Returns the start of the file with one character for each byte. */
export async function readHead(file: SourceFile): Promise<string> {
    return toByteString(await file.readRange(0, HEAD_SIZE));
}

export function findSignature(head: string): Signature | null {
    return SIGNATURES.find(([, pattern]) => pattern.test(head))?.[0] ?? null;
}
