import type { InputFile, JobOfKind } from '@webview/protocol/converterCommands';
import { AppError } from '@/domain/errors';
import { toBytes, writeFile } from '../files/writeFile';
import { withOpenBook } from './openBooks';

export function renderPages(
    input: InputFile,
    { format, pages }: JobOfKind<'render'>,
): Promise<void> {
    return withOpenBook(input, format, true, async (book) => {
        if (!book.renderPages)
            throw new AppError('formatUnsupported', `format ${format} has no page images`);
        const pageIndexes = [...new Set(pages.map((page) => page.pageIndex))];
        for await (const { pageIndex, image } of book.renderPages(pageIndexes)) {
            const bytes = await toBytes(image);
            for (const page of pages)
                if (page.pageIndex === pageIndex) await writeFile(page.outputPath, bytes);
        }
    });
}
