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

/** Old books use these names for their own tags. DOMPurify removes the content with such a tag. */
const STRAY_SVG_ELEMENT_SELECTOR =
    ':is(metadata, text, desc, line, path, g, symbol, switch, view, marker, filter):not(svg *)';

export function sanitizeBody(body: HTMLElement): void {
    for (const element of body.querySelectorAll(STRAY_SVG_ELEMENT_SELECTOR)) {
        while (element.firstChild) element.before(element.firstChild);
        element.remove();
    }
    DOMPurify.sanitize(body);
}
