import GithubSlugger from 'github-slugger';
import MarkdownIt from 'markdown-it';
import footnotePlugin from 'markdown-it-footnote';
import { parseHtml } from '../../html/parseHtml';
import { MAX_TEXT_FILE_SIZE } from '../reflowable/limits';
import { splitDocument } from '../reflowable/splitDocument';
import { parseFrontMatter } from './frontMatter';
import type { OpenBook } from '../../sourceBook';

function renderMarkdown(markdown: string): Document {
    const renderer = new MarkdownIt({ html: true, linkify: true }).use(footnotePlugin);
    const document = parseHtml(`<body>${renderer.render(markdown)}`);
    // Links such as `#getting-started` expect the heading ids that GitHub generates.
    const slugger = new GithubSlugger();
    for (const heading of document.querySelectorAll('h1, h2, h3, h4, h5, h6')) {
        heading.id ||= slugger.slug(heading.textContent);
    }
    for (const link of document.querySelectorAll('.footnote-ref > a')) {
        link.setAttribute('role', 'doc-noteref');
    }
    return document;
}

export const openBook: OpenBook = async ({ file, decodeText }) => {
    const text = await decodeText(await file.readAll(MAX_TEXT_FILE_SIZE));
    const { metadata, body } = parseFrontMatter(text);
    return {
        metadata,
        loadContent: async () => ({ chapters: splitDocument(renderMarkdown(body)) }),
    };
};
