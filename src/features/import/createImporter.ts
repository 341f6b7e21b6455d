import type { Core } from '@/core/core';
import type { Converter } from '@/features/conversion/converter';
import type { Importer } from './importer';

export function createImporter(_core: Core, _converter: Converter): Importer {
    return { start: async () => undefined } as Importer;
}
