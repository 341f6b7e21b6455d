import { memoize } from './memoize';
import { splitDocument } from './splitDocument';
import type { SourceBook } from '../../sourceBook';
import type { BookMetadata } from '@/domain/metadata';

/** Makes a book of one long document. `loadDocument` does not run if only the metadata is read. */
export function createDocumentBook(
    metadata: BookMetadata,
    loadDocument: () => Document,
    resources: Pick<SourceBook, 'loadCover' | 'loadResource'> = {},
): SourceBook {
    const getChapters = memoize(() => splitDocument(loadDocument()));
    return {
        metadata,
        toc: [],
        get chapters() {
            return getChapters();
        },
        ...resources,
    };
}
