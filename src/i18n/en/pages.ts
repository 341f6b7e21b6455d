export const pages = {
    pageLabel: 'Page {{pageNumber}}',
    pageFailed: 'Page {{pageNumber}} didn’t load',
    lockedTitle: 'This PDF is locked',
    lockedMessage: 'Enter its password to read it.',
    passwordMessage: 'Inkleaf remembers the password until you close the app, and never saves it.',
    password: 'Password',
    enterPassword: 'Enter password',
} as const;
