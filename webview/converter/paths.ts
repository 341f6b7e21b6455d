export interface ResolvedReference {
    readonly path: string;
    /** Empty where the reference has none. */
    readonly fragment: string;
}

function decodePercentEscapes(value: string): string {
    try {
        return decodeURIComponent(value);
    } catch {
        return value;
    }
}

/** Resolves a relative URL against a path in the book. Returns null if it has a scheme or a host. */
export function resolveReference(reference: string, basePath: string): ResolvedReference | null {
    const [, url = '', fragment = ''] = /^([^#]*)#?(.*)$/s.exec(reference.trim()) ?? [];
    if (/^([a-z][a-z\d+.-]*:|\/\/)/i.test(url)) return null;

    const relativePath = decodePercentEscapes(url.replace(/\?.*/s, '')).replaceAll('\\', '/');
    const names = relativePath.startsWith('/') ? [] : basePath.split('/').slice(0, -1);
    for (const name of relativePath.split('/')) {
        if (name === '..') names.pop();
        else if (name !== '.' && name !== '') names.push(name);
    }
    return {
        path: relativePath === '' ? basePath : names.join('/'),
        fragment: decodePercentEscapes(fragment),
    };
}

function toLenientKey(path: string): string {
    return decodePercentEscapes(path).replace(/^\//, '').normalize().toLowerCase();
}

/** Returns a lookup that, failing an exact match, ignores case, Unicode form and percent escapes. */
export function createPathLookup<Value>(
    entries: readonly (readonly [path: string, value: Value])[],
): (path: string) => Value | undefined {
    const exactValues = new Map(entries);
    const lenientValues = new Map(entries.map(([path, value]) => [toLenientKey(path), value]));
    return (path) => exactValues.get(path) ?? lenientValues.get(toLenientKey(path));
}

export function getFileName(path: string): string {
    return path.slice(path.lastIndexOf('/') + 1);
}
