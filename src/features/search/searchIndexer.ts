import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Core } from '@/core/core';
import {
    listUnindexedContentIds,
    markAllUnindexed,
    markContentIndexed,
} from '@/database/indexStateRepository';
import {
    appendIndexEntries,
    clearSearchIndex,
    findIndexProgress,
} from '@/database/searchIndexRepository';
import { listTextChunks } from '@/database/textChunkRepository';
import { saveWordList } from '@/database/wordListRepository';
import { getErrorCode, type ErrorCode } from '@/domain/errors';
import { createSerialQueue } from '@/utils/serialQueue';
import { appendOverlap, toIndexText } from './indexText';
import { createWordListBuilder, type WordListBuilder } from './wordList';

/** About 32 KB of text: the longest that the reader can wait for the content database. */
const CHUNKS_PER_BATCH = 16;

export interface SearchIndexer {
    /** Why indexing stopped, until it next succeeds. */
    readonly failure: StoreApi<ErrorCode | null>;
    /** Indexes in the background from now on, continuing where the last run stopped. */
    start(): void;
    /** Resolves when every converted book is indexed, or when indexing fails. */
    indexPendingBooks(): Promise<void>;
    rebuildIndex(): Promise<void>;
}

/** Indexes one batch in one transaction, so a kill loses no more than that. */
function indexNextBatch(
    { contentDatabase }: Core,
    contentId: string,
    wordListBuilder: WordListBuilder,
): Promise<'unavailable' | 'partial' | 'complete'> {
    return contentDatabase.runTransaction(async (transaction) => {
        const progress = await findIndexProgress(transaction, contentId);
        if (!progress) return 'unavailable';
        const chunks = await listTextChunks(
            transaction,
            contentId,
            progress.indexedChunkCount,
            CHUNKS_PER_BATCH + 1,
        );
        const bodies = chunks.slice(0, CHUNKS_PER_BATCH).map((chunk, index) => {
            const nextChunk = chunks[index + 1];
            return toIndexText(
                appendOverlap(
                    chunk.text,
                    nextChunk?.chapterIndex === chunk.chapterIndex ? nextChunk.text : '',
                ),
            );
        });
        if (bodies.length > 0) await appendIndexEntries(transaction, progress, bodies);
        bodies.forEach((body, index) =>
            wordListBuilder.addChunk(progress.indexedChunkCount + index, body),
        );
        return chunks.length > CHUNKS_PER_BATCH ? 'partial' : 'complete';
    });
}

export async function indexBook(core: Core, contentId: string): Promise<void> {
    const wordListBuilder = createWordListBuilder();
    let state = await indexNextBatch(core, contentId, wordListBuilder);
    while (state === 'partial') state = await indexNextBatch(core, contentId, wordListBuilder);
    if (state === 'unavailable') return;
    const wordList = wordListBuilder.build();
    if (wordList) await saveWordList(core.contentDatabase, contentId, wordList);
    await markContentIndexed(core.libraryDatabase, contentId);
}

export function createSearchIndexer(core: Core): SearchIndexer {
    const { libraryDatabase, contentDatabase } = core;
    const failure = createStore<ErrorCode | null>(() => null);
    const enqueuePass = createSerialQueue();
    // A rebuild waits for the book being indexed, and not for the rest of the pass.
    const enqueueBook = createSerialQueue();
    let queuedPass: Promise<void> | null = null;

    async function runPass(): Promise<void> {
        queuedPass = null;
        try {
            for (const contentId of await listUnindexedContentIds(libraryDatabase)) {
                await enqueueBook(() => indexBook(core, contentId));
            }
            failure.setState(null);
        } catch (error) {
            failure.setState(getErrorCode(error));
        }
    }

    const indexPendingBooks = (): Promise<void> => (queuedPass ??= enqueuePass(runPass));

    return {
        failure,
        start() {
            libraryDatabase.subscribe((tables) => tables.has('books') && void indexPendingBooks());
            contentDatabase.subscribe(
                (tables) => tables.has('contents') && void indexPendingBooks(),
            );
            void indexPendingBooks();
        },
        indexPendingBooks,
        async rebuildIndex() {
            await enqueueBook(async () => {
                // In this order, a kill in between leaves books that look unindexed, never the reverse.
                await markAllUnindexed(libraryDatabase);
                await contentDatabase.runTransaction(clearSearchIndex);
            });
            await indexPendingBooks();
        },
    };
}
