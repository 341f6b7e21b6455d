/* Typography for whatever the book does not style itself. */
@layer defaults {
    ink-book[data-layout='fixed'] :is(html, body) {
        height: 100%;
        margin: 0;
    }

    ink-book[data-layout='reflowable'] {
        text-align: var(--ink-alignment);
        overflow-wrap: break-word;
        orphans: 2;
        widows: 2;
    }

    :where(ink-book[data-layout='reflowable']) {
        & :is(h1, h2, h3, h4, h5, h6) {
            --ink-alignment: start;
            --ink-hyphens: manual;
            margin-block: 1.4em 0.6em;
            font-size: 1em;
            break-after: avoid;
            break-inside: avoid;
        }

        & h1 {
            font-size: 1.55em;
        }

        & h2 {
            font-size: 1.3em;
        }

        & h3 {
            font-size: 1.12em;
        }

        & :is(pre, td, th, caption) {
            --ink-alignment: start;
        }

        & hr {
            color: inherit;
        }

        & mark {
            background-color: var(--ink-rule);
            color: inherit;
        }

        & img {
            width: auto;
            height: auto;
        }

        & figure {
            margin: 1em 0;
            text-align: center;
            break-inside: avoid;
        }

        & :is(figcaption, caption) {
            margin-block: 0.5em;
            font-size: 0.85em;
        }

        & blockquote {
            margin-block: 1em;
            margin-inline: 1.4em;
        }

        & :is(ul, ol) {
            padding-inline-start: 1.6em;
        }

        & dd {
            margin-inline-start: 1.4em;
        }

        & :is(pre, code, kbd, samp, tt) {
            font-size: 0.85em;
        }

        & pre * {
            font-size: inherit;
        }

        & pre {
            tab-size: 4;
        }

        & table {
            border-collapse: collapse;
        }

        & tr {
            break-inside: avoid;
        }
    }

    /* Text, Markdown, office documents and FB2 have no stylesheet. */
    :where(ink-book[data-layout='reflowable'][data-sheets='']) {
        & p {
            margin-block: 0;
        }

        & p + p {
            text-indent: 1.3em;
        }

        & :is(li, td, th, blockquote) > p + p {
            margin-block-start: 0.5em;
            text-indent: 0;
        }

        & :is(h1, h2, h3, h4, h5, h6) {
            text-align: start;
            text-wrap: balance;
        }

        & :is(h1, h2):first-child {
            margin-block: 1.6em 1.1em;
            text-align: center;
        }

        & :is(ul, ol, dl) {
            margin-block: 0.75em;
        }

        & li {
            margin-block: 0.25em;
        }

        & li > :is(ul, ol) {
            margin-block: 0;
        }

        & blockquote {
            margin-inline: 0.2em 0;
            padding-inline-start: 1em;
            border-inline-start: 2px solid var(--ink-rule);
        }

        & hr {
            inline-size: 4em;
            margin-block: 1.5em;
            margin-inline: auto;
            border: 0;
            border-block-start: 1px solid var(--ink-rule);
        }

        & pre {
            margin-block: 1em;
            padding: 0.7em 0.8em;
            border-radius: 6px;
            background-color: var(--ink-tint);
            text-align: start;
        }

        & table {
            min-inline-size: 100%;
            margin-block: 1em;
            font-size: 0.85em;
            font-variant-numeric: tabular-nums;
        }

        & :is(td, th) {
            padding: 0.4em 0.6em;
            border-block-end: 1px solid var(--ink-rule);
            text-align: start;
            vertical-align: top;
        }

        & :is(body > img, p > img:only-child) {
            margin-block: 0.5em;
        }

        & body > img {
            display: block;
            margin-inline: auto;
        }
    }
}
