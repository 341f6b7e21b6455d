import type { RecordFields } from '@/domain/sync/libraryRecord';

/** Returns the `names` of `source`, in the order of `names`. */
export function pickFields<Value>(
    source: Readonly<Record<string, unknown>>,
    names: readonly string[],
): Record<string, Value> {
    return Object.fromEntries(names.map((name) => [name, source[name] as Value]));
}

export function hasEqualFields(
    first: RecordFields | null,
    second: RecordFields | null,
    ignoredNames: readonly string[] = [],
): boolean {
    if (first === null || second === null) return first === second;
    return Object.keys(first).every(
        (name) =>
            ignoredNames.includes(name) ||
            JSON.stringify(first[name]) === JSON.stringify(second[name]),
    );
}
