import type { Core } from '@/core/core';
import type { ArchiveServices } from '@/platform/archives';
import type { Converter } from './converter';

export function createConverter(_core: Core, _services: ArchiveServices): Converter {
    return {} as Converter;
}
