import { parsePageMessage } from './archivePage';
import { buildSearchUrl, classifyUrl } from './archiveUrls';

const ORIGIN = 'https://archive.example';
const SITE = { origin: ORIGIN, origins: [ORIGIN] };
const EPUB_URL = `${ORIGIN}/downloads/42/Tides.epub?updated_at=7`;

function parseReport(overrides: object, senderUrl = ORIGIN) {
    const report = {
        url: `${ORIGIN}/works/42`,
        title: 'Tides',
        author: 'Anonymous',
        epubUrl: EPUB_URL,
        hasAdultNotice: false,
        ...overrides,
    };
    return parsePageMessage(SITE, JSON.stringify(report), senderUrl);
}

test.each([
    '/works/42',
    '/works/42/chapters/900#main',
    '/collections/sea/works/42?view_adult=true',
    '/chapters/900',
])('recognises the work at %s', (path) => {
    expect(parseReport({ url: ORIGIN + path })).toMatchObject({
        kind: 'work',
        workId: '42',
        epubUrl: EPUB_URL,
    });
});

test('does not take the comments page of a work for the work', () => {
    expect(parseReport({ url: `${ORIGIN}/works/42/comments`, title: null, epubUrl: null })).toEqual(
        { kind: 'other' },
    );
});

test.each([
    `${ORIGIN}.other.example/downloads/42/a.epub`,
    `${ORIGIN}@other.example/downloads/42/a.epub`,
    'file:///downloads/42/a.epub',
    `${ORIGIN}/downloads/42/../../logout?a.epub`,
])('offers no download from %s', (epubUrl) => {
    expect(parseReport({ epubUrl })).toMatchObject({ kind: 'work', epubUrl: null });
});

test('ignores a message from another site', () => {
    expect(parseReport({}, 'https://other.example/')).toBeNull();
});

test.each(['', 'null', '{"title":1}'])('ignores the malformed message %j', (message) => {
    expect(parsePageMessage(SITE, message, ORIGIN)).toBeNull();
});

test.each([
    [`${ORIGIN}/tags/Sea/works`, 'page'],
    [EPUB_URL, 'download'],
    ['https://other.example/', 'external'],
    ['intent://scan', 'blocked'],
])('classifies %s', (url, expectedKind) => {
    expect(classifyUrl(SITE, url)).toBe(expectedKind);
});

test('keeps the text of a search as text in its URL', () => {
    const url = new URL(
        buildSearchUrl(SITE, {
            query: 'tea & #toast',
            fandom: '西游记',
            rating: 'teen',
            isCompleteOnly: true,
        }),
    );

    expect(Object.fromEntries(url.searchParams)).toEqual({
        'work_search[query]': 'tea & #toast',
        'work_search[fandom_names]': '西游记',
        'work_search[rating_ids]': '11',
        'work_search[complete]': 'T',
    });
});
