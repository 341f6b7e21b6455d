import DOMPurify from 'dompurify';

DOMPurify.setConfig({
    IN_PLACE: true,
    ADD_TAGS: ['use'],
    ADD_ATTR: ['epub:type', 'xml:lang'],
    FORBID_TAGS: [
        ...['style', 'template', 'canvas', 'dialog', 'marquee', 'map', 'area', 'feimage'],
        ...['audio', 'video', 'source', 'track', 'picture'],
        ...['form', 'input', 'button', 'select', 'option', 'optgroup', 'datalist', 'textarea'],
    ],
    ADD_FORBID_CONTENTS: ['annotation', 'select', 'datalist'],
    FORBID_ATTR: [
        ...['srcset', 'sizes', 'background', 'poster', 'usemap', 'loading', 'download', 'action'],
        ...['tabindex', 'popover', 'color', 'bgcolor', 'face'],
        // The converter's own attributes, which a book must not be able to set.
        ...['data-target', 'data-url', 'data-note', 'data-continued'],
    ],
    // Keeps ids such as "title". Clobbering needs a `name`, and the serializer never writes one.
    SANITIZE_DOM: false,
});

export function sanitizeBody(body: HTMLElement): void {
    DOMPurify.sanitize(body);
}
