import type { Core } from '@/core/core';
import { listBookmarks } from '@/database/bookmarkRepository';
import { listHighlights } from '@/database/highlightRepository';
import type { Book } from '@/domain/book';
import { compareLocators } from '@/domain/locator';
import { flattenText } from '@/domain/snippet';
import { getTemporaryPath } from '@/domain/storagePaths';
import { i18n } from '@/i18n/i18n';
import type { SharedFile } from '@/platform/system';
import { formatMarkLocation, getMarkRange, getMarkText, isHighlight, type Mark } from './marks';

type ExportedBook = Pick<Book, 'id' | 'title' | 'author' | 'format'>;

/** Escapes whatever Markdown would read as syntax, so that text shows as it was written. */
function escapeMarkdown(text: string): string {
    return text
        .replace(/[\\`*_[\]<>#|~]|&(?=#?\w+;)/g, '\\$&')
        .replace(/^[ \t]+/gm, '')
        .replace(/^[-+=]/gm, '\\$&')
        .replace(/^(\d+)([.)])/gm, '$1\\$2');
}

function formatMark(mark: Mark): string[] {
    const kindLabel = i18n.t(isHighlight(mark) ? `colors.${mark.color}` : 'bookmark', {
        ns: 'annotations',
    });
    const caption = mark.isDetached
        ? `${kindLabel} · ${i18n.t('notFound', { ns: 'annotations' })}`
        : kindLabel;
    const text = escapeMarkdown(getMarkText(mark));
    const note = isHighlight(mark) ? mark.note : null;
    return [
        `*${caption}*`,
        text && `> ${text.replaceAll('\n', '\n>\n> ')}`,
        note ? escapeMarkdown(note).replace(/\n+/g, '\n\n') : '',
    ];
}

/** Returns `marks` in reading order, under a heading for each chapter. */
export function formatMarksAsMarkdown(book: ExportedBook, marks: readonly Mark[]): string {
    const sortedMarks = [...marks].sort((first, second) =>
        compareLocators(getMarkRange(first).start, getMarkRange(second).start),
    );
    const formatLine = (text: string): string => escapeMarkdown(flattenText(text));
    const blocks = [`# ${formatLine(book.title)}`, formatLine(book.author ?? '')];
    let heading = '';
    for (const mark of sortedMarks) {
        const location = formatMarkLocation(mark, book);
        if (location !== '' && location !== heading) blocks.push(`## ${formatLine(location)}`);
        heading = location;
        blocks.push(...formatMark(mark));
    }
    return `${blocks.filter(Boolean).join('\n\n')}\n`;
}

/** Writes the book's marks to a temporary Markdown file for the share sheet. */
export async function exportMarks(core: Core, book: ExportedBook): Promise<SharedFile> {
    const [highlights, bookmarks] = await Promise.all([
        listHighlights(core.libraryDatabase, book.id),
        listBookmarks(core.libraryDatabase, book.id),
    ]);
    const path = getTemporaryPath(core.createId());
    await core.files.write(path, formatMarksAsMarkdown(book, [...highlights, ...bookmarks]));
    const fileName = `${i18n.t('exportFileName', { ns: 'annotations', title: book.title })}.md`;
    return { path, fileName, mimeType: 'text/markdown' };
}
