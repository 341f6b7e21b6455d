/** Returns a function that runs `compute` on its first call and returns that result on every call. */
export function memoize<Result>(compute: () => Result): () => Result {
    let cache: { result: Result } | undefined;
    return () => {
        cache ??= { result: compute() };
        return cache.result;
    };
}
