export const BOOK_FORMATS = [
    'epub',
    'fb2',
    'mobi',
    'pdf',
    'djvu',
    'chm',
    'md',
    'docx',
    'xlsx',
    'pptx',
    'cbz',
    'cbr',
    'txt',
    'html',
    'rtf',
] as const;
export type BookFormat = (typeof BOOK_FORMATS)[number];

export const ARCHIVE_FORMATS = ['zip', 'rar', '7z'] as const;
export type ArchiveFormat = (typeof ARCHIVE_FORMATS)[number];

export type FileFormat = BookFormat | ArchiveFormat;

export const MAX_FILE_SIZE = 2 * 1024 ** 3;

/** Book formats precede archive formats, so that `.fb2.zip` matches before `.zip`. */
export const FORMAT_EXTENSIONS: Record<FileFormat, readonly string[]> = {
    epub: ['epub'],
    fb2: ['fb2.zip', 'fb2', 'fbz'],
    mobi: ['mobi', 'azw3', 'azw', 'prc'],
    pdf: ['pdf'],
    djvu: ['djvu', 'djv'],
    chm: ['chm'],
    md: ['md', 'markdown'],
    docx: ['docx'],
    xlsx: ['xlsx'],
    pptx: ['pptx'],
    cbz: ['cbz'],
    cbr: ['cbr', 'cb7'],
    txt: ['txt', 'text'],
    html: ['html', 'htm', 'xhtml'],
    rtf: ['rtf'],
    zip: ['zip'],
    rar: ['rar'],
    '7z': ['7z'],
};

function findKnownExtension(fileName: string): { format: FileFormat; extension: string } | null {
    const lowerCaseName = fileName.toLowerCase();
    for (const format of [...BOOK_FORMATS, ...ARCHIVE_FORMATS]) {
        const extension = FORMAT_EXTENSIONS[format].find((candidate) =>
            lowerCaseName.endsWith(`.${candidate}`),
        );
        if (extension) return { format, extension };
    }
    return null;
}

export function findFormatByFileName(fileName: string): FileFormat | null {
    return findKnownExtension(fileName)?.format ?? null;
}

/** Returns `fileName` without a supported extension, as the title of a file that declares none. */
export function deriveTitleFromFileName(fileName: string): string {
    const extension = findKnownExtension(fileName)?.extension;
    const stem = extension ? fileName.slice(0, -extension.length - 1) : fileName;
    return stem.trim() || fileName;
}

export function isArchiveFormat(format: FileFormat): format is ArchiveFormat {
    return ARCHIVE_FORMATS.some((archiveFormat) => archiveFormat === format);
}

/** Image formats have no text: they cannot be searched, highlighted or spoken. */
export function isImageFormat(format: BookFormat): boolean {
    return format === 'djvu' || format === 'cbz' || format === 'cbr';
}

/** In a page format each page is one chapter, and progress counts pages. */
export function isPageFormat(format: BookFormat): boolean {
    return format === 'pdf' || isImageFormat(format);
}
