import type { StoredImage } from '../resources/resourceStore';

export type StoreImage = (reference: string) => Promise<StoredImage | null>;

const CONCURRENT_IMAGE_COUNT = 4;
const SVG_SHAPES = 'path, rect, circle, ellipse, line, polyline, polygon, text, use';

export function getSvgReference(element: Element): string {
    return element.getAttribute('href') ?? element.getAttribute('xlink:href') ?? '';
}

/** Covers are often one picture in an <svg> of 100% height, which cannot be paginated. */
function unwrapSvgImages(body: Element): void {
    for (const svg of body.querySelectorAll('svg')) {
        const [image, otherImage] = svg.querySelectorAll('image');
        if (!image || otherImage || svg.querySelector(SVG_SHAPES)) continue;
        const replacement = body.ownerDocument.createElement('img');
        replacement.setAttribute('src', getSvgReference(image));
        if (svg.id) replacement.id = svg.id;
        svg.replaceWith(replacement);
    }
}

function readPixelAttribute(image: Element, name: string): number | null {
    const value = image.getAttribute(name) ?? '';
    return /^[\d.]+(px)?$/.test(value) ? parseFloat(value) || null : null;
}

function setImageSize(image: Element, natural: StoredImage): void {
    const widthAttribute = image.getAttribute('width') ?? '';
    if (/^[\d.]+%$/.test(widthAttribute))
        image.setAttribute('style', `width:${widthAttribute};${image.getAttribute('style') ?? ''}`);

    const aspectRatio = natural.width / natural.height;
    const height = readPixelAttribute(image, 'height');
    const width =
        readPixelAttribute(image, 'width') ?? (height ? height * aspectRatio : natural.width);
    image.setAttribute('width', String(Math.ceil(width)));
    image.setAttribute('height', String(Math.round(width / aspectRatio) || 1));
}

async function rewriteImage(image: Element, storeImage: StoreImage): Promise<void> {
    const stored = await storeImage(image.getAttribute('src') ?? '');
    if (stored) {
        image.setAttribute('src', stored.url);
        setImageSize(image, stored);
        return;
    }
    const description = image.ownerDocument.createElement('span');
    description.textContent = image.getAttribute('alt');
    if (image.id) description.id = image.id;
    image.replaceWith(description);
}

/** Leaves an element inside an <svg> only references to the same document and to stored images. */
async function rewriteSvgElement(element: Element, storeImage: StoreImage): Promise<void> {
    const reference = getSvgReference(element);
    for (const { name, value } of [...element.attributes]) {
        const loadsUrl = name !== 'style' && /url\((?!\s*['"]?#)|\\/i.test(value);
        if (loadsUrl || /^(href|xlink:href|name|src)$/.test(name)) element.removeAttribute(name);
    }
    if (element.localName === 'image') {
        const stored = await storeImage(reference);
        if (stored) element.setAttribute('href', stored.url);
    } else if (element.localName !== 'a' && reference.startsWith('#')) {
        element.setAttribute('href', reference);
    }
}

/** Points images at stored resources. One that is missing or remote gives way to its `alt` text. */
export async function rewriteImages(
    body: Element,
    storeImage: StoreImage,
    isFixedLayout: boolean,
): Promise<void> {
    if (!isFixedLayout) unwrapSvgImages(body);
    for (const element of body.querySelectorAll('svg, svg *'))
        await rewriteSvgElement(element, storeImage);

    const images = [...body.querySelectorAll('img')];
    for (let start = 0; start < images.length; start += CONCURRENT_IMAGE_COUNT) {
        const group = images.slice(start, start + CONCURRENT_IMAGE_COUNT);
        await awaitAll(group.map((image) => rewriteImage(image, storeImage)));
    }
}

/** Rejects only after every task has settled, so that none outlives its job. */
async function awaitAll(tasks: readonly Promise<void>[]): Promise<void> {
    await Promise.allSettled(tasks);
    await Promise.all(tasks);
}
