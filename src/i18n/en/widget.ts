export const widget = {
    emptyTitle: 'Open a book',
    emptySubtitle: 'It will wait for you here',
    hiddenTitle: 'Continue reading',
    progress: '{{percent}} read',
    bookDeleted: 'That book is no longer in your library',
} as const;
