import { findChildren, getCollapsedText } from '../reflowable/markup';
import type { BookMetadata } from '@/domain/metadata';

function getChildText(parent: Element | null, localName: string): string | undefined {
    return getCollapsedText(findChildren(parent, localName)[0]);
}

function formatAuthor(author: Element): string | undefined {
    const names = ['first-name', 'middle-name', 'last-name'].map((name) =>
        getChildText(author, name),
    );
    return names.filter(Boolean).join(' ') || getChildText(author, 'nickname');
}

export function readMetadata(root: Element): BookMetadata {
    const titleInfo = root.querySelector('description > title-info');
    const [annotation] = findChildren(titleInfo, 'annotation');
    const [sequence] = findChildren(titleInfo, 'sequence');
    const paragraphs = Array.from(annotation?.querySelectorAll('p, v') ?? [], getCollapsedText);
    return {
        title: getChildText(titleInfo, 'book-title'),
        author:
            findChildren(titleInfo, 'author').map(formatAuthor).filter(Boolean).join(' & ') ||
            undefined,
        description: paragraphs.filter(Boolean).join('\n') || getCollapsedText(annotation),
        subjects: findChildren(titleInfo, 'genre').flatMap(
            (genre) => getCollapsedText(genre) ?? [],
        ),
        series: sequence?.getAttribute('name')?.trim() || undefined,
        seriesIndex: Number(sequence?.getAttribute('number')) || undefined,
        language: getChildText(titleInfo, 'lang'),
    };
}
