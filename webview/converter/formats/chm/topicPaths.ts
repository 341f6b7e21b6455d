const CONTAINER_PREFIX = /^(?:(?:ms-its|its|mk:@msitstore):)?[^:]*\.chm::\/?/i;

/** Paths in a CHM file ignore case and may use backslashes. The fragment keeps its case. */
export function normalizeReference(reference: string): string {
    const localReference = reference.trim().replace(CONTAINER_PREFIX, '/');
    if (/^[a-z][\w+.-]*:/i.test(localReference)) return localReference;
    return localReference.replace(/^[^#]*/, (path) => path.replaceAll('\\', '/').toLowerCase());
}

/** Normalizes an entry's path, or a reference that is relative to the root. */
export function toRootPath(reference: string): string {
    return normalizeReference(reference).replace(/^(?:\.?\/)+/, '');
}
