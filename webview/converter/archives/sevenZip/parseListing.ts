export interface ListedItem {
    /** One character for each byte, since a ZIP's names can be in any encoding. */
    readonly rawPath: string;
    readonly size: number;
    readonly isDirectory: boolean;
    readonly isEncrypted: boolean;
    /** The memory that decoding needs, in bytes. 0 where the method has no such setting. */
    readonly dictionarySize: number;
}

const ITEMS_SEPARATOR = '\n----------\n';
// For example LZMA2:24, LZMA:192m, PPMD:o6:mem24, m3:22 (RAR 4) and v6:m3:32M (RAR 5).
const DICTIONARY_PATTERN = /(?:LZMA2?|PPMD:o\d+|\bm[1-5]):(?:mem)?(\d+)([bkmg]?)/gi;

function parseDictionarySize(method: string): number {
    const sizes = Array.from(method.matchAll(DICTIONARY_PATTERN), ([, amount, unit]) =>
        unit ? Number(amount) * 1024 ** 'bkmg'.indexOf(unit.toLowerCase()) : 2 ** Number(amount),
    );
    return Math.max(0, ...sizes);
}

/** Parses the output of `7z l -slt`. The items are in the order in which 7-Zip extracts them. */
export function parseListing(output: string): ListedItem[] {
    // The archive's comment precedes the separator and may contain one of its own.
    const itemsOffset = output.lastIndexOf(ITEMS_SEPARATOR);
    if (itemsOffset < 0) return [];
    return output
        .slice(itemsOffset)
        .split('\nPath = ')
        .slice(1)
        .map((block) => {
            const getField = (name: string): string =>
                new RegExp(`\n${name} = (.*)`).exec(block)?.[1] ?? '';
            return {
                rawPath: block.split('\n', 1)[0] ?? '',
                size: Number(getField('Size')),
                isDirectory: getField('Folder') === '+' || /^[A-Z]*D/.test(getField('Attributes')),
                isEncrypted: getField('Encrypted') === '+',
                dictionarySize: parseDictionarySize(getField('Method')),
            };
        });
}
