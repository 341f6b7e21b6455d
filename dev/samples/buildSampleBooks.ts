import { readFileSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import MarkdownIt from 'markdown-it';
import { resolveProjectPath } from '@webview/build/paths';
import { buildEpub, escapeXml } from '../fixtures/epubBuilder';
import { buildWorkEpub, type WorkChapter } from '../fixtures/workEpub';
import { drawComic } from './drawComic';
import { drawFerryCover, drawJarCover, drawSaltFlatCover, drawTreeCover } from './drawCovers';
import { SAMPLE_FILE_NAMES, type SampleFileName } from './sampleFileNames';

const STORY_CSS = `h2 { margin: 1.5em 0 1.2em; font-size: 1.35em; font-weight: 600; text-align: center }
p { margin: 0; text-indent: 1.3em } h2 + p { text-indent: 0 }`;

const markdown = new MarkdownIt();

function readSampleText(title: string): string {
    const fileName = `${title.toLowerCase().replaceAll(' ', '-')}.md`;
    return readFileSync(resolveProjectPath(`dev/samples/texts/${fileName}`), 'utf8');
}

function readChapters(bookTitle: string): WorkChapter[] {
    const [, ...sections] = readSampleText(bookTitle).split(/^## /m);
    return sections.map((section) => {
        const [title = '', ...paragraphs] = section.trim().split(/\r?\n\r?\n/);
        return { title, paragraphs };
    });
}

interface Story {
    readonly author: string;
    readonly description: string;
    drawCover(author: string): string;
}

function buildStory(title: string, { author, description, drawCover }: Story): Uint8Array {
    return buildEpub({
        title,
        author,
        css: STORY_CSS,
        cover: { fileName: 'cover.svg', data: drawCover(author) },
        metadata: `<dc:description>${escapeXml(description)}</dc:description>`,
        chapters: readChapters(title).map((chapter) => ({
            title: chapter.title,
            body: markdown.render([`## ${chapter.title}`, ...chapter.paragraphs].join('\n\n')),
        })),
    });
}

const SAMPLE_BUILDERS: Record<SampleFileName, (title: string) => string | Uint8Array> = {
    'The Salt Road.epub': (title) =>
        buildStory(title, {
            author: 'Marina Quill',
            description:
                'The sea left forty years ago. Somebody still has to carry the post across.',
            drawCover: drawSaltFlatCover,
        }),
    'Night Ferry.epub': (title) =>
        buildStory(title, {
            author: 'E. M. Foolscap',
            description: 'Forty-one passengers board at Skarn, and forty-two get off.',
            drawCover: drawFerryCover,
        }),
    'The Keeper of Small Weather.epub': (title) =>
        buildStory(title, {
            author: 'Penny Inkwell',
            description: 'Mr. Odell keeps the town’s drizzle in jars. One of them has no label.',
            drawCover: drawJarCover,
        }),
    'A Year of One Tree.epub': (title) =>
        buildStory(title, {
            author: 'Rowan Flyleaf',
            description: 'Three essays on a sycamore of no distinction.',
            drawCover: drawTreeCover,
        }),
    'The Long Way to Winter.epub': (title) =>
        buildWorkEpub({
            // No work on the archive has this id.
            workId: '0',
            title,
            author: 'paperlantern',
            summary: 'She was hired to get him lost. He does not seem to need the help.',
            tags: ['Slow Burn', 'Road Trips', 'Bad Cartography'],
            chapters: readChapters(title),
        }),
    'The Evening Tide.cbz': (title) => drawComic(title, 'Indigo Nib'),
    'Notes on Bread.md': readSampleText,
    'Letters from the Lighthouse.txt': (title) => readSampleText(title).replace(/^## /gm, ''),
};

export async function buildSampleBooks(outputDirectory: string): Promise<void> {
    await mkdir(outputDirectory, { recursive: true });
    for (const fileName of SAMPLE_FILE_NAMES) {
        const data = SAMPLE_BUILDERS[fileName](path.parse(fileName).name);
        await writeFile(path.join(outputDirectory, fileName), data);
    }
}
