import { escapeXml } from '../fixtures/epubBuilder';
import { BRIDGE_SCRIPT, type Revision } from './mockProtocol';
import type { MockWork } from './mockWorks';

const STYLE = `
body { margin: 0; background: #fff; color: #222; font: 15px/1.5 sans-serif; }
header { padding: 10px 16px; background: #34495e; color: #fff; font-weight: bold; }
main, footer { padding: 8px 16px; }
a { color: #1f5c99; }
ul, ol { padding: 0; list-style: none; }
li.blurb { margin: 10px 0; padding: 10px; border: 1px solid #ddd; }
li.blurb * { margin: 2px 0; }
.preface { text-align: center; }
.caution { padding: 10px; background: #ffe9a8; }`;

export function renderPage(content: string): string {
    return `<!doctype html><html lang="en"><meta charset="utf-8"><title>Mock archive</title><style>${STYLE}</style>
<header>Mock archive for development</header><main>${content}</main>
<footer><a href="https://terms.example/">Terms of service</a></footer><script>${BRIDGE_SCRIPT}</script></html>`;
}

export function renderResults(works: readonly MockWork[]): string {
    const items = works.map(
        (
            work,
        ) => `<li class="blurb"><h4><a href="/works/${work.workId}">${escapeXml(work.title)}</a></h4>
<p>${work.fandom} · ${work.rating} · ${work.chapters.length}/${work.plannedChapterCount ?? '?'}</p><p>${work.summary}</p></li>`,
    );
    return renderPage(`<h3>${works.length} Found</h3><ol>${items.join('')}</ol>`);
}

/** Has the elements and classes of the real work page that the app reads. */
export function renderWork(work: MockWork, revision: Revision): string {
    const epubUrl = `/downloads/${work.workId}/Work.epub?updated_at=${revision}`;
    const download =
        work.behavior === 'noDownload'
            ? ''
            : `<li class="download"><a href="${epubUrl}">EPUB</a></li>`;
    const paragraphs =
        work.chapters[0]?.paragraphs.map((paragraph) => `<p>${escapeXml(paragraph)}</p>`) ?? [];
    return renderPage(`<ul>${download}</ul><div id="workskin"><div class="preface group">
<h2 class="title heading">
  ${escapeXml(work.title)}
</h2><h3 class="byline heading">${work.author}</h3><blockquote>${work.summary}</blockquote></div>${paragraphs.join('')}</div>`);
}

export function renderAdultNotice(work: MockWork): string {
    return renderPage(
        `<p class="caution">This work may have adult content.</p><a href="/works/${work.workId}?view_adult=true">Yes, Continue</a>`,
    );
}
