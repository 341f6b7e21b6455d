import type { Presentation } from '@/domain/content';
import { resolveReference } from '../../paths';
import type { EpubContainer } from './container';
import { getAttribute, getText, hasToken, parseXml } from './xml';

export interface ManifestItem {
    readonly id: string;
    readonly path: string;
    readonly mediaType: string;
    readonly properties: readonly string[];
}

export interface PackageDocument {
    readonly xml: Document;
    /** Only items whose file exists. */
    readonly items: readonly ManifestItem[];
    readonly spine: readonly ManifestItem[];
    /** Returns the value of an EPUB 3 `property` or EPUB 2 `name` meta element, or an empty string. */
    getMeta(name: string): string;
}

export async function readPackageDocument(container: EpubContainer): Promise<PackageDocument> {
    const { packagePath } = container;
    const xml = parseXml(await container.readText(packagePath));
    const items = Array.from(xml.querySelectorAll('manifest > item'), (item) => ({
        id: getAttribute(item, 'id'),
        path: resolveReference(getAttribute(item, 'href'), packagePath)?.path ?? '',
        mediaType: getAttribute(item, 'media-type'),
        properties: getAttribute(item, 'properties').split(/\s+/),
    })).filter((item) => container.hasFile(item.path));
    const itemsById = new Map(items.map((item) => [item.id, item]));
    const spine = Array.from(xml.querySelectorAll('spine > itemref')).flatMap(
        (itemRef) => itemsById.get(getAttribute(itemRef, 'idref')) ?? [],
    );

    function getMeta(name: string): string {
        const meta = xml.querySelector(
            `meta[property="${name}"]:not([refines]), meta[name="${name}"]`,
        );
        return getAttribute(meta, 'content') || getText(meta);
    }

    return { xml, items, spine: [...new Set(spine)], getMeta };
}

export function readPresentation(
    { xml, getMeta }: PackageDocument,
    language = '',
): Partial<Presentation> {
    const itemRefs = Array.from(xml.querySelectorAll('spine > itemref'));
    const isFixed =
        getMeta('rendition:layout') === 'pre-paginated' ||
        getMeta('fixed-layout') === 'true' ||
        itemRefs.every((itemRef) =>
            hasToken(itemRef, 'properties', 'rendition:layout-pre-paginated'),
        );
    const progression = getAttribute(xml.querySelector('spine'), 'page-progression-direction');
    const declaredMode = getMeta('primary-writing-mode');
    // Chinese, Japanese and Korean pages turn from right to left only when the text is vertical.
    const isVertical = declaredMode
        ? declaredMode.startsWith('vertical')
        : progression === 'rtl' && /^(ja|zh|ko)/i.test(language);
    const isRightToLeft = progression === 'rtl' || declaredMode.endsWith('-rl');
    return {
        layout: isFixed ? 'fixed' : 'reflowable',
        writingMode: isVertical && !isFixed ? 'vertical' : 'horizontal',
        direction: isRightToLeft ? 'rtl' : progression === 'ltr' ? 'ltr' : undefined,
    };
}
