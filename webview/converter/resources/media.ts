import type { Bytes } from '../files/loadBytes';
import { encodeBase64, toBytes } from '../files/writeFile';
import { getSvgReference } from '../html/rewriteImages';
import { resolveReference } from '../paths';
import type { SourceContent, SourceData } from '../sourceBook';
import { toByteString } from '../text/byteString';

const FILE_TYPES = [
    { extension: 'jpg', mediaType: 'image/jpeg', signature: /^\xff\xd8\xff/ },
    { extension: 'png', mediaType: 'image/png', signature: /^.PNG/ },
    { extension: 'gif', mediaType: 'image/gif', signature: /^GIF8/ },
    { extension: 'webp', mediaType: 'image/webp', signature: /^RIFF.{4}WEBP/s },
    { extension: 'avif', mediaType: 'image/avif', signature: /^.{4}ftypavi/s },
    { extension: 'bmp', mediaType: 'image/bmp', signature: /^BM/ },
    { extension: 'woff', mediaType: 'font/woff', signature: /^wOFF/ },
    { extension: 'woff2', mediaType: 'font/woff2', signature: /^wOF2/ },
    { extension: 'otf', mediaType: 'font/otf', signature: /^OTTO/ },
    { extension: 'ttf', mediaType: 'font/ttf', signature: /^(\0\x01\0\0|true|ttcf)/ },
    { extension: 'svg', mediaType: 'image/svg+xml', signature: /<(svg:)?svg[\s>]/ },
];
const SIGNATURE_SIZE = 2048;
/** Up to this size a data URL loads faster than a blob, which goes through another process. */
const MAX_DATA_URL_SIZE = 512 * 1024;

/** An image or font whose type is taken from its content, since books often mislabel them. */
export interface Media {
    readonly bytes: Bytes;
    readonly extension: string;
    readonly mediaType: string;
}

export async function identifyMedia(data: SourceData | null | undefined): Promise<Media | null> {
    if (!data) return null;
    const bytes = await toBytes(data);
    const head = toByteString(bytes.subarray(0, SIGNATURE_SIZE));
    const type = FILE_TYPES.find(({ signature }) => signature.test(head));
    return type ? { bytes, extension: type.extension, mediaType: type.mediaType } : null;
}

function toDataUrl({ bytes, mediaType }: Media): string {
    return `data:${mediaType};base64,${encodeBase64(bytes)}`;
}

/** Loads an image or font. An SVG gets its pictures embedded, since an <img> loads none for it. */
export async function loadMedia(
    content: Pick<SourceContent, 'loadResource'>,
    path: string,
): Promise<Media | null> {
    const media = await identifyMedia(await content.loadResource?.(path));
    if (media?.extension !== 'svg') return media;

    const source = new TextDecoder().decode(media.bytes);
    if (!source.includes('<image')) return media;
    const svg = new DOMParser().parseFromString(source, 'image/svg+xml');
    for (const image of svg.querySelectorAll('image')) {
        const target = resolveReference(getSvgReference(image), path);
        const picture = target && (await identifyMedia(await content.loadResource?.(target.path)));
        if (picture) image.setAttribute('href', toDataUrl(picture));
    }
    return {
        ...media,
        bytes: new TextEncoder().encode(new XMLSerializer().serializeToString(svg)),
    };
}

/** Resolves once the size is known, without decoding the pixels. Null if the image is damaged. */
export function loadImage(media: Media): Promise<HTMLImageElement | null> {
    const { bytes, mediaType } = media;
    const image = new Image();
    const url =
        bytes.length <= MAX_DATA_URL_SIZE
            ? toDataUrl(media)
            : URL.createObjectURL(new Blob([bytes], { type: mediaType }));
    return new Promise<HTMLImageElement | null>((resolve) => {
        image.onload = () => resolve(image);
        image.onerror = () => resolve(null);
        image.src = url;
    }).finally(() => url.startsWith('blob:') && URL.revokeObjectURL(url));
}
