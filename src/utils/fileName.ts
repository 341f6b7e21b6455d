// Leaves room for an extension within the 255 bytes that file systems allow, at 4 bytes a character.
const MAX_STEM_LENGTH = 56;

/** Makes `name` safe as one path segment for a file that leaves the app, keeping its extension. */
export function sanitizeFileName(name: string): string {
    const safeName = name.replace(/[\p{Cc}/\\:*?"<>|%#]+/gu, ' ').replace(/^[\s.]+/, '');
    const extension = /(\.fb2)?\.\w{1,8}$/i.exec(safeName)?.[0] ?? '';
    const stem = safeName.slice(0, safeName.length - extension.length);
    return ([...stem].slice(0, MAX_STEM_LENGTH).join('').trim() || 'Untitled') + extension;
}
