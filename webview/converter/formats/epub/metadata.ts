import type { BookMetadata } from '@/domain/metadata';
import { cleanLabel } from '../../text/cleanText';
import type { PackageDocument } from './packageDocument';
import { getAttribute, getText } from './xml';

/** Descriptions are often escaped HTML. Returns one line for each paragraph. */
function toPlainText(description: string): string {
    const html = description.replace(/<(br|\/p|\/div|\/li|\/h\d)\b[^>]*>/gi, '$&\n');
    const text = new DOMParser().parseFromString(html, 'text/html').body.textContent;
    return text.split('\n').map(cleanLabel).filter(Boolean).join('\n');
}

export function readMetadata({ xml, getMeta }: PackageDocument): BookMetadata {
    const elements = Array.from(xml.querySelectorAll('metadata *'));
    const listElements = (name: string): Element[] =>
        elements.filter((element) => element.localName.toLowerCase() === name && getText(element));
    const metas = listElements('meta');

    function getRefinement(element: Element | undefined, property: string): string {
        const refines = `#${getAttribute(element, 'id')}`;
        return getText(
            metas.find(
                (meta) =>
                    getAttribute(meta, 'refines') === refines &&
                    getAttribute(meta, 'property') === property,
            ),
        );
    }

    const titles = listElements('title');
    const title =
        titles.find((element) => getRefinement(element, 'title-type') === 'main') ?? titles[0];

    const creators = listElements('creator');
    const authors = creators.filter((creator) =>
        ['', 'aut'].includes(getAttribute(creator, 'role') || getRefinement(creator, 'role')),
    );

    // A collection of type "set" is a list such as a publisher's hundred best novels.
    const collection = metas.find(
        (meta) =>
            getAttribute(meta, 'property') === 'belongs-to-collection' &&
            getRefinement(meta, 'collection-type') !== 'set',
    );
    const series = getText(collection) || getMeta('calibre:series');
    const seriesIndex = collection
        ? getRefinement(collection, 'group-position')
        : getMeta('calibre:series_index');

    return {
        title: getText(title),
        author: [...new Set((authors.length > 0 ? authors : creators).map(getText))].join(' & '),
        description: toPlainText(listElements('description')[0]?.textContent ?? ''),
        subjects: listElements('subject').map(getText),
        language: getText(listElements('language')[0]),
        series,
        seriesIndex: series && seriesIndex ? Number(seriesIndex) : undefined,
    };
}
