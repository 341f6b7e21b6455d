import MarkdownIt from 'markdown-it';
import { createTestCore } from '@dev/testing/testCore';
import { addMarkableBook } from '@dev/testing/testMarks';
import { exportMarks, formatMarksAsMarkdown } from './exportMarks';
import { saveNote } from './markEditing';

test('exports marks in reading order under their chapters', async () => {
    const core = await createTestCore();
    const { book, highlightWords, bookmarkWords } = await addMarkableBook(
        core,
        ['Low tide.\nMud.', 'High tide came in.'],
        { author: 'Mara Quill' },
    );
    await bookmarkWords('High');
    await saveNote(core, (await highlightWords('tide.\nMud', 'green')).id, 'Smelly');

    const { path } = await exportMarks(core, book);

    expect((await core.files.readText(path)).split('\n\n')).toEqual([
        '# The Salt Road',
        'Mara Quill',
        '## Chapter 1',
        '*Green highlight*',
        '> tide.\n>\n> Mud',
        'Smelly',
        '## Chapter 2',
        '*Bookmark*',
        '> High tide came…\n',
    ]);
});

test.each(['<img src=x> & &amp;', '# one *two* [a](b)', '1. first', '- item', '`code` a\\b'])(
    'the note %j renders as that text',
    async (note) => {
        const { book, highlightWords } = await addMarkableBook(await createTestCore(), [
            'Low tide.',
        ]);
        const markdown = new MarkdownIt({ html: true });

        const html = markdown.render(
            formatMarksAsMarkdown(book, [{ ...(await highlightWords('Low')), note }]),
        );

        expect(html).toContain(`<p>${markdown.utils.escapeHtml(note)}</p>`);
    },
);
