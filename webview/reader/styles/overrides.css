/*
 * The user's choices and the page's limits, which beat the book's CSS. The converter has already
 * made the book's font sizes relative and blended its colours with the theme's.
 */
@layer overrides {
    ink-book * {
        animation: none !important;
        transition: none !important;
    }

    ink-book[data-layout='reflowable'] {
        & :where(:not(svg *)) {
            font-family: inherit !important;
            -webkit-hyphens: var(--ink-hyphens) !important;
            hyphens: var(--ink-hyphens) !important;
            -webkit-user-select: text !important;
            user-select: text !important;
        }

        /* A drop cap needs its own line height. */
        & :where(:not(svg *, p > span:first-child)) {
            line-height: inherit !important;
        }

        & :is(html, body) {
            position: static !important;
            display: block !important;
            width: auto !important;
            height: auto !important;
            min-width: 0 !important;
            min-height: 0 !important;
            max-width: none !important;
            max-height: none !important;
            margin: 0 !important;
            padding: 0 !important;
            border: 0 !important;
            overflow: visible !important;
            columns: auto !important;
            background: none !important;
            color: inherit !important;
            font-size: 1rem !important;
            writing-mode: inherit !important;
        }

        /* A scroll container cannot break across pages, and a wide block runs into the next one. */
        & :is(div, section, article, aside, blockquote, figure, p, pre) {
            max-inline-size: 100% !important;
            min-inline-size: 0 !important;
            max-block-size: none !important;
            overflow: visible !important;
        }

        & :is(h1, h2, h3, h4, h5, h6) {
            line-height: 1.25 !important;
        }

        & :is(sup, sub) {
            line-height: 0 !important;
        }

        & rt {
            line-height: 1 !important;
        }

        & :is(pre, code, kbd, samp, tt) {
            --ink-hyphens: manual;
            font-family: ui-monospace, Menlo, monospace !important;
        }

        & pre {
            white-space: pre-wrap !important;
            overflow-wrap: anywhere !important;
        }

        & :is([data-target], [data-url]) {
            color: var(--ink-link) !important;
            cursor: pointer;
        }

        /* Enlarges the touch target of a footnote's number without moving the text. */
        & [data-note] {
            margin-inline: -0.5em !important;
            padding: 0.5em !important;
        }

        & :is(img, svg) {
            box-sizing: border-box !important;
            max-width: min(100%, var(--ink-width)) !important;
            max-height: calc(var(--ink-height) - 1rem) !important;
            object-fit: contain !important;
            filter: none !important;
            break-inside: avoid !important;
        }

        & [data-column-start] {
            display: block !important;
            margin-block-start: 0 !important;
            break-before: column !important;
        }

        & [data-deferred] {
            display: none !important;
        }

        /* An empty block takes the indent and the drop cap that belong to the hidden first line. */
        & [data-resumed]::before {
            all: initial !important;
            content: '' !important;
            display: block !important;
        }

        & :is([data-continued], [data-resumed]) {
            margin-block-start: 0 !important;
            padding-block-start: 0 !important;
            border-block-start: 0 !important;
            border-start-start-radius: 0 !important;
            border-start-end-radius: 0 !important;
        }

        & [data-continued]:not(:has(p, div)) {
            text-indent: 0 !important;
        }

        & li[data-continued]::marker,
        & [data-continued]::before {
            content: none !important;
        }

        & ink-wide-table > table {
            position: relative !important;
            margin-inline: 0 !important;
            font-size: 0.8rem !important;
        }

        & ink-wide-table :is(td, th) {
            min-inline-size: 4em;
        }
    }

    /* Black line art on a transparent ground would vanish on a dark page. A JPEG is opaque. */
    [data-dark]:root ink-book[data-layout='reflowable'] :is(img, svg:not(:has(image))) {
        filter: brightness(0.85) !important;

        &:not([src$='.jpg'], [src$='.jpeg']) {
            background-color: var(--ink-paper) !important;
            color: black !important;
        }

        /* Standard Ebooks marks the images that are only black ink, which can simply be inverted. */
        &[data-epub-type*='black-on-transparent']:not([data-epub-type*='realistic']) {
            background-color: transparent !important;
            filter: invert(0.8) !important;
        }
    }
}
