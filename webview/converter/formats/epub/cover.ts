import { parseHtml } from '../../html/parseHtml';
import { getSvgReference } from '../../html/rewriteImages';
import { getFileName, resolveReference } from '../../paths';
import type { EpubContainer } from './container';
import type { PackageDocument } from './packageDocument';
import { getAttribute } from './xml';

async function findFirstImagePath(
    container: EpubContainer,
    pagePath: string,
): Promise<string | undefined> {
    const image = parseHtml(await container.readText(pagePath)).querySelector('img, image');
    if (!image) return undefined;
    return resolveReference(image.getAttribute('src') ?? getSvgReference(image), pagePath)?.path;
}

/** Tries the EPUB 3 property, the EPUB 2 meta element, the guide, then an image named "cover". */
export async function findCoverPath(
    container: EpubContainer,
    { xml, items, getMeta }: PackageDocument,
): Promise<string | undefined> {
    const coverId = getMeta('cover');
    const guideHref = getAttribute(xml.querySelector('reference[type="cover"]'), 'href');
    const findItemAt = (href: string) => {
        const path = resolveReference(href, container.packagePath)?.path;
        return items.find((item) => item.path === path);
    };
    const cover =
        items.find((item) => item.properties.includes('cover-image')) ??
        items.find((item) => item.id === coverId) ??
        findItemAt(coverId) ??
        findItemAt(guideHref) ??
        items.find(
            (item) =>
                item.mediaType.startsWith('image/') && /^cover\b/i.test(getFileName(item.path)),
        );
    return cover?.mediaType.includes('html')
        ? findFirstImagePath(container, cover.path)
        : cover?.path;
}
