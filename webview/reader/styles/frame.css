/*
 * Layer order: a book's own rules, which are in no layer, beat the normal declarations of these
 * layers and lose to the important ones.
 */
@layer defaults, overrides;

:root {
    font-size: var(--ink-font-size);
    background: var(--ink-page, transparent);
    color: var(--ink-text);
    -webkit-text-size-adjust: none;
    text-size-adjust: none;
    -webkit-tap-highlight-color: transparent;
    -webkit-touch-callout: none;
}

:root,
:root > body {
    height: 100%;
    margin: 0;
    overflow: hidden;
    overscroll-behavior: none;
}

ink-stage,
ink-pages,
ink-scroller,
ink-measure,
ink-section,
ink-flow,
ink-spacer,
ink-book,
ink-end,
ink-wide-table {
    display: block;
}

/* `clip` cannot be scrolled, so neither a selection drag nor a focus change shifts the columns. */
ink-stage,
ink-measure {
    position: fixed;
    inset: 0;
    overflow: clip;
    contain: strict;
}

/* Far enough away that its lazy images never load. */
ink-measure {
    top: -100000px;
    bottom: auto;
    height: 100%;
    visibility: hidden;
}

/* Three pages wide. Without the clip, a turn paints about ten pages each way. */
ink-pages {
    position: absolute;
    inset: 0 -100vw;
    overflow: clip;
    touch-action: none;
    will-change: transform;
}

ink-flow {
    font-family: var(--ink-font);
    line-height: var(--ink-line-spacing);
}

[data-rtl]:root ink-flow {
    direction: rtl;
}

[data-vertical]:root :is(ink-section:not([data-fixed]) > ink-flow, ink-scroller) {
    writing-mode: vertical-rl;
}

ink-end {
    clear: both;
}

/* Paged layout. Two sections overlap on the page where one ends and the next starts. */
:is(ink-pages, ink-measure) > ink-section {
    position: absolute;
    top: var(--ink-top);
    left: var(--ink-side);
    width: var(--ink-width);
    height: var(--ink-height);
    contain: size layout style;
    pointer-events: none;
}

ink-pages > ink-section {
    margin-inline: 100vw;
    transform: translate(-300vw, -100000px);
}

[data-rtl]:root ink-pages > ink-section {
    right: var(--ink-side);
    left: auto;
}

:is(ink-pages, ink-measure) > ink-section:not([data-fixed]) > ink-flow {
    position: relative;
    width: var(--ink-width);
    height: var(--ink-height);
    contain: size layout style;
    column-width: var(--ink-width);
    column-gap: var(--ink-gap);
    column-fill: auto;
}

[data-vertical]:root :is(ink-pages, ink-measure) > ink-section:not([data-fixed]) > ink-flow {
    column-width: var(--ink-height);
}

ink-book {
    pointer-events: auto;
}

ink-section[data-fixed] > ink-flow {
    position: absolute;
    top: var(--ink-fixed-top);
    overflow: clip;
    contain: strict;
    transform-origin: 0 0;
    background: white;
    color: black;
    font: initial;
}

ink-section[data-fixed] ink-book {
    height: 100%;
}

/* A zoomed page stays clear of the header and the footer, and is drawn again at its new size. */
[data-zoomed]:root > body {
    clip-path: inset(var(--ink-top) 0 calc(100% - var(--ink-top) - var(--ink-height)));
}

[data-zoomed]:root :is(ink-stage, ink-pages) {
    transform-origin: 0 0;
    will-change: auto;
}

/* Scroll layout. */
ink-scroller {
    position: absolute;
    inset: var(--ink-top) 0 auto;
    height: var(--ink-height);
    overflow: hidden auto;
    overflow-anchor: none;
    overscroll-behavior: contain;
    scrollbar-width: none;
}

ink-scroller > ink-section {
    position: relative;
    inline-size: var(--ink-width);
    margin-inline: auto;
    isolation: isolate;
}

/* Not a formatting context, so that margins collapse between two segments of a chapter. */
ink-scroller > ink-section > ink-flow {
    transform: translate(0);
}

ink-scroller > ink-section[data-chapter-start]:not([data-fixed]) {
    padding-block-start: 3.5rem;
}

ink-scroller > ink-section[data-fixed] {
    height: calc(var(--ink-fixed-height) + 8px);
}

ink-scroller > ink-section[data-fixed] > ink-flow {
    top: 0;
}

ink-scroller > ink-section[data-pending] {
    position: absolute;
    visibility: hidden;
}

[data-vertical]:root ink-scroller {
    right: var(--ink-side);
    left: var(--ink-side);
    overflow: auto hidden;
}

[data-vertical]:root ink-scroller > ink-section {
    inline-size: var(--ink-height);
}

ink-wide-table {
    overflow-x: clip;
}

ink-scroller ink-wide-table {
    overflow-x: auto;
}

ink-marks,
ink-marks > * {
    position: absolute;
    inset: 0;
    pointer-events: none;
}

/* In vertical text that scrolls, WebKit paints a shape only in a horizontal box that covers it. */
ink-marks > * {
    writing-mode: horizontal-tb;
}

/* Blending leaves the text's colour as it is, and shows over any background of the book's. */
ink-marks > svg {
    width: 100%;
    height: 100%;
    overflow: visible;
    mix-blend-mode: multiply;
}

[data-dark]:root ink-section:not([data-fixed]) > ink-marks > svg {
    mix-blend-mode: lighten;
}

ink-marks [data-style='match'] {
    stroke: var(--ink-link);
}

ink-note {
    box-sizing: border-box;
    width: 11px;
    height: 11px;
    translate: -40% -35%;
    border: 1.5px solid var(--ink-page);
    border-radius: 50% 50% 50% 1px;
    background: var(--ink-link);
}
