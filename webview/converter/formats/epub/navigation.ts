import { parseHtml } from '../../html/parseHtml';
import { resolveReference } from '../../paths';
import type { SourceTocEntry } from '../../sourceBook';
import type { EpubContainer } from './container';
import type { PackageDocument } from './packageDocument';
import { findChildren } from '../reflowable/markup';
import { getAttribute, getText, hasToken, parseXml } from './xml';

function resolveHref(reference: string, basePath: string): string {
    const target = reference ? resolveReference(reference, basePath) : null;
    return target ? `${target.path}#${target.fragment}` : '';
}

function readNavList(list: Element | null, navPath: string): SourceTocEntry[] {
    return findChildren(list, 'li').map((item) => {
        const childList = item.querySelector('ol, ul');
        childList?.remove();
        const link = item.querySelector('a');
        return {
            label: getText(link ?? item) || getAttribute(link, 'title'),
            href: resolveHref(getAttribute(link, 'href'), navPath),
            children: readNavList(childList, navPath),
        };
    });
}

async function readNav(container: EpubContainer, navPath: string): Promise<SourceTocEntry[]> {
    const navs = Array.from(parseHtml(await container.readText(navPath)).querySelectorAll('nav'));
    const nav = navs.find((element) => hasToken(element, 'epub:type', 'toc')) ?? navs[0];
    for (const annotation of nav?.querySelectorAll('rt, rp') ?? []) annotation.remove();
    return readNavList(nav?.querySelector('ol, ul') ?? null, navPath);
}

function readNavPoints(parent: Element | null, ncxPath: string): SourceTocEntry[] {
    return findChildren(parent, 'navPoint').map((point) => ({
        label: getText(findChildren(point, 'navLabel')[0]),
        href: resolveHref(getAttribute(findChildren(point, 'content')[0], 'src'), ncxPath),
        children: readNavPoints(point, ncxPath),
    }));
}

/** Reads the EPUB 3 navigation document or, failing that, the EPUB 2 NCX. */
export async function readToc(
    container: EpubContainer,
    { items }: PackageDocument,
): Promise<SourceTocEntry[]> {
    const nav = items.find((item) => item.properties.includes('nav'));
    const entries = nav ? await readNav(container, nav.path) : [];
    const ncx = items.find(
        (item) => item.mediaType.includes('dtbncx') || /\.ncx$/i.test(item.path),
    );
    if (entries.length > 0 || !ncx) return entries;
    return readNavPoints(
        parseXml(await container.readText(ncx.path)).querySelector('navMap'),
        ncx.path,
    );
}
