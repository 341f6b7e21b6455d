import { findFormatByFileName, type BookFormat } from '@/domain/formats';
import type { Archive } from '../archives/archive';
import type { SourceArchiveEntry } from '../sourceBook';

const SYSTEM_FILE_PATTERN = /(^|\/)(__MACOSX\/|@eaDir\/|\.(?!\.?\/)|(Thumbs\.db|desktop\.ini)$)/i;
const IMAGE_PATTERN = /\.(jpe?g|png|gif|webp|avif|bmp)$/i;
const METADATA_PATTERN = /\.(xml|json|nfo|sfv|diz|url|md5|acbf)$/i;
/** A text file up to this size among many images holds credits, not a book. */
const MAX_CREDITS_SIZE = 4096;

const PACKAGE_PATTERNS: readonly [BookFormat, RegExp][] = [
    ['docx', /^word\/document\d*\.xml$/i],
    ['xlsx', /^xl\/workbook\.xml$/i],
    ['pptx', /^ppt\/presentation\.xml$/i],
];

export function isSystemFile(path: string): boolean {
    return SYSTEM_FILE_PATTERN.test(path);
}

function isComic(entries: readonly SourceArchiveEntry[], hasComicExtension: boolean): boolean {
    const otherEntries = entries.filter(({ path }) => !IMAGE_PATTERN.test(path));
    const imageCount = entries.length - otherEntries.length;
    const isMetadata = ({ path, size }: SourceArchiveEntry): boolean =>
        METADATA_PATTERN.test(path) ||
        (/\.txt$/i.test(path) && size <= MAX_CREDITS_SIZE && imageCount > 2 * otherEntries.length);
    return imageCount > 0 && (hasComicExtension || otherEntries.every(isMetadata));
}

/** Returns the format of a container that is one book, or null for an archive of separate files. */
export function classifyArchive(
    archive: Pick<Archive, 'entries' | 'container'>,
    fileName: string,
): BookFormat | null {
    const namedFormat = findFormatByFileName(fileName);
    const entries = archive.entries.filter(({ path }) => !isSystemFile(path));
    const hasEntry = (pattern: RegExp): boolean => entries.some(({ path }) => pattern.test(path));

    if (hasEntry(/^META-INF\/container\.xml$/i)) return 'epub';
    if (namedFormat === 'epub' && hasEntry(/\.opf$/i)) return 'epub';
    const packageFormat = PACKAGE_PATTERNS.find(([, pattern]) => hasEntry(pattern))?.[0];
    if (packageFormat) return packageFormat;

    const fb2Count = entries.filter(({ path }) => /\.fb2$/i.test(path)).length;
    if (
        archive.container === 'zip' &&
        fb2Count === 1 &&
        (entries.length === 1 || namedFormat === 'fb2')
    )
        return 'fb2';

    const hasComicExtension = namedFormat === 'cbz' || namedFormat === 'cbr';
    if (!isComic(entries, hasComicExtension)) return null;
    if (hasComicExtension) return namedFormat;
    return archive.container === 'zip' ? 'cbz' : 'cbr';
}
