import { FORMAT_EXTENSIONS, type FileFormat } from '../src/domain/formats';

interface DocumentType {
    /** Apple's uniform type identifier. */
    readonly typeId: string;
    /** True if iOS declares `typeId` itself. Otherwise the app imports a declaration. */
    readonly isSystemType?: boolean;
    readonly mimeTypes: readonly string[];
}

const OFFICE_MIME_PREFIX = 'application/vnd.openxmlformats-officedocument';

const DOCUMENT_TYPES: Record<FileFormat, DocumentType> = {
    epub: {
        typeId: 'org.idpf.epub-container',
        isSystemType: true,
        mimeTypes: ['application/epub+zip'],
    },
    fb2: {
        typeId: 'app.inkleaf.reader.fb2',
        mimeTypes: [
            'application/x-fictionbook+xml',
            'application/x-fictionbook',
            'application/x-zip-compressed-fb2',
        ],
    },
    mobi: {
        typeId: 'app.inkleaf.reader.mobi',
        mimeTypes: [
            'application/x-mobipocket-ebook',
            'application/vnd.amazon.ebook',
            'application/vnd.amazon.mobi8-ebook',
        ],
    },
    pdf: { typeId: 'com.adobe.pdf', isSystemType: true, mimeTypes: ['application/pdf'] },
    djvu: { typeId: 'com.lizardtech.djvu', mimeTypes: ['image/vnd.djvu', 'image/x-djvu'] },
    chm: { typeId: 'app.inkleaf.reader.chm', mimeTypes: ['application/vnd.ms-htmlhelp'] },
    md: { typeId: 'net.daringfireball.markdown', mimeTypes: ['text/markdown', 'text/x-markdown'] },
    docx: {
        typeId: 'org.openxmlformats.wordprocessingml.document',
        isSystemType: true,
        mimeTypes: [`${OFFICE_MIME_PREFIX}.wordprocessingml.document`],
    },
    xlsx: {
        typeId: 'org.openxmlformats.spreadsheetml.sheet',
        isSystemType: true,
        mimeTypes: [`${OFFICE_MIME_PREFIX}.spreadsheetml.sheet`],
    },
    pptx: {
        typeId: 'org.openxmlformats.presentationml.presentation',
        isSystemType: true,
        mimeTypes: [`${OFFICE_MIME_PREFIX}.presentationml.presentation`],
    },
    cbz: {
        typeId: 'app.inkleaf.reader.cbz',
        mimeTypes: ['application/vnd.comicbook+zip', 'application/x-cbz'],
    },
    cbr: {
        typeId: 'app.inkleaf.reader.cbr',
        mimeTypes: ['application/vnd.comicbook-rar', 'application/x-cbr', 'application/x-cb7'],
    },
    txt: { typeId: 'public.plain-text', isSystemType: true, mimeTypes: ['text/plain'] },
    html: {
        typeId: 'public.html',
        isSystemType: true,
        mimeTypes: ['text/html', 'application/xhtml+xml'],
    },
    rtf: { typeId: 'public.rtf', isSystemType: true, mimeTypes: ['application/rtf', 'text/rtf'] },
    zip: {
        typeId: 'public.zip-archive',
        isSystemType: true,
        mimeTypes: ['application/zip', 'application/x-zip-compressed'],
    },
    rar: {
        typeId: 'com.rarlab.rar-archive',
        mimeTypes: ['application/vnd.rar', 'application/rar', 'application/x-rar-compressed'],
    },
    '7z': { typeId: 'org.7-zip.7-zip-archive', mimeTypes: ['application/x-7z-compressed'] },
};

export const SUPPORTED_TYPES = Object.entries(DOCUMENT_TYPES).map(([format, type]) => ({
    ...type,
    name: `${format.toUpperCase()} file`,
    // iOS reads only the last extension, so "fb2.zip" arrives as a ZIP.
    extensions: FORMAT_EXTENSIONS[format as FileFormat].filter((name) => !name.includes('.')),
}));

/** Android gives the generic type to any file whose extension it does not know. */
export const SUPPORTED_MIME_TYPES = [
    ...SUPPORTED_TYPES.flatMap(({ mimeTypes }) => mimeTypes),
    'application/octet-stream',
];
