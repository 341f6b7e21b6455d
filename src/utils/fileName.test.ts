import { sanitizeFileName } from './fileName';

test.each([
    ['../../Notes: a/b.md', 'Notes  a b.md'],
    ['Повести Белкина.txt', 'Повести Белкина.txt'],
    ['///', 'Untitled'],
    [`${'長'.repeat(200)}.epub`, `${'長'.repeat(56)}.epub`],
])('makes %s one safe path segment', (name, expectedName) => {
    expect(sanitizeFileName(name)).toBe(expectedName);
});
