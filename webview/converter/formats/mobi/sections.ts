import type { SourceTocEntry } from '../../sourceBook';
import type { MobiTocItem } from 'foliate-js/mobi.js';

export function getSectionPath(sectionIndex: number): string {
    return `section-${sectionIndex}.html`;
}

export function convertToc(
    items: readonly MobiTocItem[] | undefined,
    convertHref: (href: string) => string,
): SourceTocEntry[] {
    return (items ?? []).map(({ label, href, subitems }) => ({
        label,
        href: convertHref(href),
        children: convertToc(subitems, convertHref),
    }));
}
