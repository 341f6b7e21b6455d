import { splitDocument } from './splitDocument';
import type { SourceBook } from '../../sourceBook';
import type { BookMetadata } from '@/domain/metadata';

/** Makes a book of one long document. The converter builds its contents from the headings. */
export function createDocumentBook(
    metadata: BookMetadata,
    document: Document,
    resources: Pick<SourceBook, 'loadCover' | 'loadResource'> = {},
): SourceBook {
    return { metadata, toc: [], chapters: splitDocument(document), ...resources };
}
