import { AppError } from '@/domain/errors';
import type { Bytes } from '../../files/loadBytes';
import type { SourceArchiveEntry } from '../../sourceBook';

/** Cuts `output`, which is the content of `entries` end to end, at each entry's declared size. */
export async function* splitOutput<Entry extends SourceArchiveEntry>(
    output: AsyncIterable<Bytes>,
    entries: readonly Entry[],
): AsyncGenerator<{ entry: Entry; bytes: Bytes; isLast: boolean }> {
    for (const entry of entries)
        if (entry.size === 0) yield { entry, bytes: new Uint8Array(), isLast: true };

    const pendingEntries = entries.filter((entry) => entry.size > 0).reverse();
    let entryOffset = 0;
    for await (const chunk of output) {
        for (let offset = 0; offset < chunk.length;) {
            const entry = pendingEntries.at(-1);
            if (!entry)
                throw new AppError('fileDamaged', 'the entries exceed their declared sizes');
            const bytes = chunk.slice(offset, offset + entry.size - entryOffset);
            offset += bytes.length;
            entryOffset = (entryOffset + bytes.length) % entry.size;
            if (entryOffset === 0) pendingEntries.pop();
            yield { entry, bytes, isLast: entryOffset === 0 };
        }
    }
    if (pendingEntries.length > 0)
        throw new AppError('fileDamaged', `${pendingEntries.length} entries are incomplete`);
}
