/** Returns the lowest index below `length` that satisfies the monotonic `predicate`, else `length`. */
export function findFirstIndex(length: number, predicate: (index: number) => boolean): number {
    let low = 0;
    let high = length;
    while (low < high) {
        const middle = (low + high) >>> 1;
        if (predicate(middle)) high = middle;
        else low = middle + 1;
    }
    return low;
}
