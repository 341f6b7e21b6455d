export const backup = {
    title: 'Backup',
    heading: 'Your library in one file',
    introduction:
        'Save your book list, progress, notes, collections, settings and statistics anywhere you like. No account is needed.',
    counts: {
        bookCount_one: 'Book',
        bookCount_other: 'Books',
        markCount_one: 'Note or mark',
        markCount_other: 'Notes and marks',
        collectionCount_one: 'Collection',
        collectionCount_other: 'Collections',
        sessionCount_one: 'Reading session',
        sessionCount_other: 'Reading sessions',
    },
    number: '{{count, number}}',
    create: 'Create backup',
    restore: 'Restore from a backup',
    fileName: 'Inkleaf backup {{date}}',
    filesNote:
        'Book files are not included. After a restore, import a book’s file and it opens at your place, with your notes.',
    confirm: {
        title: 'Restore this backup?',
        message:
            'It was made on {{date}} and has {{books}} and {{marks}}.\n\nIt will be merged with this library. Newer changes are kept, and what you’ve deleted since stays deleted. Book files are not included.',
        action: 'Restore',
    },
    markCount_one: '{{count, number}} note or mark',
    markCount_other: '{{count, number}} notes and marks',
    restored: 'Backup restored',
} as const;
