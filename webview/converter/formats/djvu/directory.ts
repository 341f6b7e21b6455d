import { AppError } from '@/domain/errors';
import { ByteReader } from './byteReader';
import { decompressBzz } from './codecs/bzz';

/** One file inside a bundled document. */
export interface Component {
    readonly id: string;
    readonly kind: 'include' | 'page' | 'thumbnails' | 'annotations';
    /** Where its `FORM` chunk starts in the file. */
    readonly offset: number;
}

const COMPONENT_KINDS = ['include', 'page', 'thumbnails', 'annotations'] as const;
const BUNDLED_FLAG = 0x80;
const HAS_NAME_FLAG = 0x80;
const HAS_TITLE_FLAG = 0x40;

/** Parses the `DIRM` chunk. */
export function parseDirectory(data: Uint8Array): Component[] {
    const reader = new ByteReader(data);
    if (!(reader.readUint(1) & BUNDLED_FLAG)) {
        throw new AppError('formatUnsupported', 'DjVu: the pages are in separate files');
    }
    const offsets = Array.from({ length: reader.readUint(2) }, () => reader.readUint(4));

    const details = new ByteReader(decompressBzz(reader.readRemainingBytes()));
    // The sizes, which each component's own header repeats.
    details.readBytes(3 * offsets.length);
    const flagBytes = details.readBytes(offsets.length);
    const strings = details.readText(details.remainingLength).split('\0');
    let stringIndex = 0;
    return offsets.map((offset, index) => {
        const flags = flagBytes[index]!;
        const id = strings[stringIndex] ?? '';
        stringIndex += 1 + (flags & HAS_NAME_FLAG ? 1 : 0) + (flags & HAS_TITLE_FLAG ? 1 : 0);
        return { id, kind: COMPONENT_KINDS[flags & 0x3f] ?? 'include', offset };
    });
}
