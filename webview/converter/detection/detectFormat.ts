import { AppError } from '@/domain/errors';
import {
    findFormatByFileName,
    isArchiveFormat,
    type ArchiveFormat,
    type FileFormat,
} from '@/domain/formats';
import type { StoredFile } from '../files/storedFile';
import type { OpenFile } from '../jobs/openBooks';
import { classifyArchive, isSystemFile } from './classifyArchive';
import { findSignature, readHead } from './signatures';

const TEXT_FORMATS: readonly FileFormat[] = ['txt', 'md', 'html', 'fb2'];
const OFFICE_FORMATS: readonly FileFormat[] = ['docx', 'xlsx', 'pptx'];
/** OpenDocument, Java and Android packages, and iWork, are ZIP files but not archives of books. */
const OTHER_PACKAGE_PATTERN =
    /^(META-INF\/manifest\.(xml|mf)|\[Content_Types\]\.xml|Index\/Document\.iwa)$/i;

function createUnsupportedError({ name }: StoredFile): AppError {
    return new AppError('formatUnsupported', `${name} is not in a supported format`);
}

function createOleError(file: StoredFile, namedFormat: FileFormat | null): AppError {
    // Stream names are UTF-16, at even offsets.
    const isEncrypted = file.bytes
        ? new TextDecoder('utf-16le').decode(file.bytes).includes('EncryptedPackage')
        : namedFormat !== null && OFFICE_FORMATS.includes(namedFormat);
    return isEncrypted
        ? new AppError('passwordProtected', `${file.name} is an encrypted Office document`)
        : createUnsupportedError(file);
}

async function detectContainerFormat(
    { file, getArchive }: OpenFile,
    container: ArchiveFormat,
): Promise<FileFormat> {
    const archive = await getArchive();
    const bookFormat = classifyArchive(archive, file.name);
    if (bookFormat) return bookFormat;

    const paths = archive.entries.map((entry) => entry.path).filter((path) => !isSystemFile(path));
    if (paths.length === 0) throw new AppError('fileEmpty', `${file.name} contains no files`);
    if (paths.some((path) => OTHER_PACKAGE_PATTERN.test(path))) throw createUnsupportedError(file);
    return container;
}

/** Decides by content, and by extension only between the text formats. */
export async function detectFormat(source: OpenFile): Promise<FileFormat> {
    const { file } = source;
    const namedFormat = findFormatByFileName(file.name);
    const head = await readHead(file);
    const signature = findSignature(head);

    if (signature === 'ole') throw createOleError(file, namedFormat);
    if (signature === 'binary') throw createUnsupportedError(file);
    if (signature && isArchiveFormat(signature)) return detectContainerFormat(source, signature);
    if (signature && signature !== 'html') return signature;

    if (!namedFormat && signature) return signature;
    if (!namedFormat) throw createUnsupportedError(file);
    if (TEXT_FORMATS.includes(namedFormat))
        return signature && namedFormat === 'txt' ? signature : namedFormat;
    // A PDF may have other bytes before its header.
    if (namedFormat === 'pdf' && head.includes('%PDF-')) return 'pdf';
    // This includes an error page that was saved under the name of a book.
    throw new AppError('fileDamaged', `${file.name} does not start as a ${namedFormat} file does`);
}
