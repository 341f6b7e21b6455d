import type { SourceTocEntry } from '../../sourceBook';
import { getPagePath } from '../pageChapters';

const IMAGE_TYPES = new Map(
    Object.entries({
        avif: 'image/avif',
        bmp: 'image/bmp',
        gif: 'image/gif',
        jpeg: 'image/jpeg',
        jpg: 'image/jpeg',
        png: 'image/png',
        webp: 'image/webp',
    }),
);
const EXTENSION_PATTERN = /\.([^./]+)$/;
const SYSTEM_PATH_PATTERN = /(^|\/)(\.[^./]|__MACOSX\/|@eaDir\/)/;

const collator = new Intl.Collator('en', { numeric: true, sensitivity: 'base' });

export function findImageType(path: string): string | undefined {
    return IMAGE_TYPES.get(EXTENSION_PATTERN.exec(path)?.[1]?.toLowerCase() ?? '');
}

/** Compares segment by segment, without the extension. A directory's pages precede its subdirectories. */
function comparePagePaths(firstPath: string, secondPath: string): number {
    const first = firstPath.replace(EXTENSION_PATTERN, '').split('/');
    const second = secondPath.replace(EXTENSION_PATTERN, '').split('/');
    for (let index = 0; index < Math.min(first.length, second.length); index++) {
        const isFirstFile = index === first.length - 1;
        const isSecondFile = index === second.length - 1;
        if (isFirstFile !== isSecondFile) return isFirstFile ? -1 : 1;
        const order = collator.compare(first[index]!, second[index]!);
        if (order !== 0) return order;
    }
    return firstPath < secondPath ? -1 : 1;
}

/** Returns the images among `entryPaths`, in reading order. */
export function listPagePaths(entryPaths: readonly string[]): string[] {
    return [...new Set(entryPaths)]
        .filter((path) => findImageType(path) && !SYSTEM_PATH_PATTERN.test(path))
        .sort(comparePagePaths);
}

/** Returns one entry per directory of pages, named without the directories that all pages share. */
export function buildDirectoryToc(pagePaths: readonly string[]): SourceTocEntry[] {
    const directories = pagePaths.map((path) => path.split('/').slice(0, -1));
    const isShared = (depth: number) =>
        directories.every(
            (names) => depth < names.length && names[depth] === directories[0]![depth],
        );
    let sharedDepth = 0;
    while (pagePaths.length > 0 && isShared(sharedDepth)) sharedDepth += 1;

    const labels = directories.map((names) => names.slice(sharedDepth).join(' / '));
    return labels.flatMap((label, pageIndex) =>
        label === '' || label === labels[pageIndex - 1]
            ? []
            : { label, href: getPagePath(pageIndex) },
    );
}
