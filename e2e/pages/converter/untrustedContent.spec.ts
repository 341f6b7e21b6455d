import { buildEpub } from '@dev/fixtures/epubBuilder';
import { buildFb2 } from '@dev/fixtures/fb2File';
import { buildMobi, buildPalmDoc } from '@dev/fixtures/mobiFile';
import { buildDocx, buildPptx, buildXlsx } from '@dev/fixtures/officeFiles';
import { escapeHtml } from '@webview/converter/text/escapeHtml';
import { expect, test } from './converterTest';

/** The book's own log line, or Chromium's report of a request that the page's policy stopped. */
const SCRIPT_OR_BLOCKED_REQUEST_PATTERN = /^book script|book\.invalid/;

const URL = 'https://book.invalid/a';
const SCRIPT = `console.log('book script')`;
const CSS = `@import "${URL}"; @font-face { font-family: A; src: url(${URL}) }
li { list-style-image: url(${URL}); font-family: A; --a: \\75rl(${URL}); cursor: var(--a), auto }
li::after { content: image-set("${URL}" 1x) }`;
const BODY = `<script>${SCRIPT}</script><img src="x" onerror="${SCRIPT}"/><img src="${URL}" srcset="${URL}"/>
<a href="javascript:${SCRIPT}" data-url="javascript:${SCRIPT}">a</a><iframe src="${URL}"></iframe>
<link rel="stylesheet" href="${URL}"/><object data="${URL}"></object><video poster="${URL}" src="${URL}"></video>
<svg onload="${SCRIPT}"><rect fill="url(${URL})"/><image href="${URL}"/><use href="${URL}#a"/></svg>
<table background="${URL}"><tr><td style="border-image: url(${URL})"><ul><li>b</li></ul></td></tr></table>`;
const HTML = `<html><head><style>${CSS}</style></head><body>${BODY}</body></html>`;
const ESCAPED_HTML = escapeHtml(HTML);

const MARKUP_FILES = {
    'a.epub': buildEpub({
        chapters: [{ body: BODY }],
        css: `${CSS} li::before { content: "</style><img src=x>" }`,
    }),
    'a.html': HTML,
    'a.md': `<style>${CSS}</style>\n\n${BODY}\n\n[a](javascript:alert(1)) ![b](${URL})`,
    'a.mobi': buildMobi({ title: 'A', html: HTML }),
    'a.prc': buildPalmDoc('A', HTML),
    'a.fb2': buildFb2(
        `<body><p><a l:href="javascript:${SCRIPT}">a</a><image l:href="${URL}"/></p></body>`,
    ),
    'a.rtf': `{\\rtf1{\\field{\\*\\fldinst HYPERLINK "javascript:${SCRIPT}"}{\\fldrslt a}}}`,
    'a.docx': buildDocx({
        bodyXml: `<w:p><w:r><w:fldChar w:fldCharType="begin"/><w:instrText>HYPERLINK "javascript:${SCRIPT}"</w:instrText>
            <w:fldChar w:fldCharType="separate"/></w:r><w:r><w:t>a</w:t><w:fldChar w:fldCharType="end"/></w:r></w:p>`,
    }),
};

const TEXT_FILES = {
    'a.txt': `Notes\n\n${HTML}`,
    'a.xlsx': buildXlsx([
        { name: ESCAPED_HTML, rowsXml: `<row><c t="str"><v>${ESCAPED_HTML}</v></c></row>` },
    ]),
    'a.pptx': buildPptx([{ title: ESCAPED_HTML, body: ESCAPED_HTML }]),
};

for (const [fileName, data] of Object.entries(MARKUP_FILES)) {
    test(`${fileName} runs no script and requests nothing, while converting or displayed`, async ({
        convertFile,
        nodeConverter,
        page,
    }) => {
        const activity: string[] = [];
        for (const context of [nodeConverter.browserContext, page.context()]) {
            await context.route(/^https?:/, (route) => route.abort());
            context.on('request', (request) => {
                if (/^https?:/.test(request.url())) activity.push(request.url());
            });
            context.on('console', (message) => {
                if (SCRIPT_OR_BLOCKED_REQUEST_PATTERN.test(message.text()))
                    activity.push(message.text());
            });
        }

        const { css, html } = await convertFile(data, fileName);
        await page.setContent(`<style>${css}</style>${html}`);

        expect(activity).toEqual([]);
        expect(css + html.match(/<[^>]*>/g)?.join('')).not.toMatch(/book\.invalid|script|<\/style/);
    });
}

for (const [fileName, data] of Object.entries(TEXT_FILES)) {
    test(`markup in the text of ${fileName} stays text`, async ({ convertFile }) => {
        const { text, html } = await convertFile(data, fileName);

        expect(text).toContain(`<script>${SCRIPT}</script>`);
        expect(html).not.toMatch(/<(script|img|style|a)\b/);
    });
}
