import { test as baseTest, type Browser } from '@playwright/test';
import { buildConverterIfStale } from '@dev/node/converterBuild';
import {
    launchConverterBrowser,
    openNodeConverter,
    type NodeConverter,
} from '@dev/node/converterHost';
import { readConvertedOutput, type ConvertedOutput } from '@dev/node/converterOutput';
import { getCoverPath, getTemporaryPath } from '@/domain/storagePaths';
import type { ConverterInput, FileInspection } from '@/features/conversion/converter';

export { expect } from '@playwright/test';

type FileData = string | Uint8Array;

export interface InspectedFile {
    readonly contentId: string;
    /** Pass this to the converter for further jobs on the file. */
    readonly input: ConverterInput;
    readonly inspection: FileInspection;
}

export interface ConvertedFile extends InspectedFile, ConvertedOutput {
    readonly inspection: Extract<FileInspection, { kind: 'book' }>;
    readonly searchable: boolean;
}

/** Both functions reject with the converter's `AppError`. */
interface TestFixtures {
    inspectFile(data: FileData, fileName: string, password?: string): Promise<InspectedFile>;
    convertFile(data: FileData, fileName: string, password?: string): Promise<ConvertedFile>;
}

interface WorkerFixtures {
    converterBrowser: Browser;
    /** Shared by the tests of one worker, as the app shares one page between files. */
    nodeConverter: NodeConverter;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
    converterBrowser: [
        // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern.
        async ({}, provide) => {
            await buildConverterIfStale();
            const browser = await launchConverterBrowser();
            await provide(browser);
            await browser.close();
        },
        { scope: 'worker' },
    ],
    nodeConverter: [
        async ({ converterBrowser }, provide) => {
            const nodeConverter = await openNodeConverter(converterBrowser, { isObserved: true });
            await provide(nodeConverter);
            await nodeConverter.close();
        },
        { scope: 'worker' },
    ],
    inspectFile: ({ nodeConverter: { core, converter } }, provide) =>
        provide(async (data, fileName, password) => {
            const contentId = core.createId();
            const input = { path: getTemporaryPath(contentId), fileName, contentId, password };
            await core.files.write(input.path, data);
            const inspection = await converter.inspectFile({
                ...input,
                coverPath: getCoverPath(contentId),
            });
            return { contentId, input, inspection };
        }),
    convertFile: ({ nodeConverter: { core, converter }, inspectFile }, provide) =>
        provide(async (data, fileName, password) => {
            const { contentId, input, inspection } = await inspectFile(data, fileName, password);
            if (inspection.kind !== 'book')
                throw new Error(`${fileName} is an archive, not a book`);
            const { searchable } = await converter.convertBook({
                ...input,
                format: inspection.format,
                contentId,
            });
            const output = await readConvertedOutput(core, contentId);
            return { ...output, contentId, input, inspection, searchable };
        }),
});
