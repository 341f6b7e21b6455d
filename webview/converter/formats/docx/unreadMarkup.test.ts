import { rewriteUnreadMarkup } from './unreadMarkup';

function buildRun(text: string): string {
    return `<m:r><m:t>${text}</m:t></m:r>`;
}

test.each([
    ['x^2', `<m:sSup><m:e>${buildRun('x')}</m:e><m:sup>${buildRun('2')}</m:sup></m:sSup>`],
    ['(a+b)/c', `<m:f><m:num>${buildRun('a+b')}</m:num><m:den>${buildRun('c')}</m:den></m:f>`],
    ['∫x', `<m:nary><m:naryPr></m:naryPr><m:sub/><m:e>${buildRun('x')}</m:e></m:nary>`],
    ['a&lt;b', buildRun('a&lt;b')],
])('writes the equation %s as a run of text', (expectedText, equationXml) => {
    expect(rewriteUnreadMarkup(`<m:oMath>${equationXml}</m:oMath>`)).toBe(
        `<w:r><w:t xml:space="preserve">${expectedText}</w:t></w:r>`,
    );
});
