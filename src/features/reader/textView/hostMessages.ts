import type { AppMessage, BookOutline, PageSettings } from '@webview/protocol/readerCommands';
import type { Book } from '@/domain/book';
import type { TextViewProps } from '../bookView';

export type ReaderHostProps = Omit<TextViewProps, 'ref' | 'book'> & {
    readonly book: Pick<Book, 'language'>;
};

export function toSettings({ appearance, insets }: ReaderHostProps): PageSettings {
    const { fontFamily, fontSize, lineSpacing, theme, layout, margin, alignment } = appearance;
    return { fontFamily, fontSize, lineSpacing, theme, layout, margin, alignment, insets };
}

export function toOutline({ content }: ReaderHostProps): BookOutline {
    return {
        isComplete: content.isComplete,
        segmentOffsets: content.chapters.map((chapter) => chapter.segmentOffsets),
    };
}

function isDifferent(previous: unknown, next: unknown): boolean {
    return previous !== next && JSON.stringify(previous) !== JSON.stringify(next);
}

/** Returns the messages that take a page from the `previous` props to the `next`. */
export function listUpdateMessages(previous: ReaderHostProps, next: ReaderHostProps): AppMessage[] {
    const messages: AppMessage[] = [];
    if (previous.content !== next.content) {
        messages.push({ type: 'outline', outline: toOutline(next) });
    }
    if (isDifferent(toSettings(previous), toSettings(next))) {
        messages.push({ type: 'settings', settings: toSettings(next) });
    }
    if (isDifferent(previous.highlights, next.highlights)) {
        messages.push({ type: 'highlights', highlights: next.highlights });
    }
    for (const type of ['searchMatch', 'spokenRange'] as const) {
        if (isDifferent(previous[type], next[type])) messages.push({ type, range: next[type] });
    }
    return messages;
}
