import type { SourceTocEntry } from '../../sourceBook';
import { getPagePath } from '../pageChapters';
import { ByteReader } from './byteReader';
import { decompressBzz } from './codecs/bzz';
import { assertWithinLimit } from './errors';

const MAX_OUTLINE_DEPTH = 64;

/** A link to a page is `#` and then the page's id or its number. */
function findPageHref(url: string, pageIds: readonly string[]): string | undefined {
    if (!url.startsWith('#')) return undefined;
    const target = url.slice(1);
    const pageIndex = pageIds.includes(target) ? pageIds.indexOf(target) : Number(target) - 1;
    return pageIndex in pageIds ? getPagePath(pageIndex) : undefined;
}

/** Parses the `NAVM` chunk. An entry that leads to no page is left out. */
export function parseOutline(data: Uint8Array, pageIds: readonly string[]): SourceTocEntry[] {
    const reader = new ByteReader(decompressBzz(data));
    let remainingCount = reader.readUint(2);

    function readEntries(maxCount: number, depth: number): SourceTocEntry[] {
        assertWithinLimit('outline depth', depth, MAX_OUTLINE_DEPTH);
        const entries: SourceTocEntry[] = [];
        for (let index = 0; index < maxCount && remainingCount > 0; index++) {
            remainingCount -= 1;
            // Current encoders use the first byte of the label's length as the count's high byte.
            const childCount = reader.readUint(1) + 256 * reader.readUint(1);
            const label = reader.readText(reader.readUint(2)).trim();
            const url = reader.readText(reader.readUint(3));
            const children = readEntries(childCount, depth + 1);
            const href = findPageHref(url, pageIds) ?? children[0]?.href;
            if (href) entries.push({ label, href, children });
        }
        return entries;
    }
    return readEntries(Infinity, 0);
}
