export type KeyedQueue = <Result>(key: string, task: () => Promise<Result>) => Promise<Result>;

/** Like `createSerialQueue`, except that tasks with different keys run concurrently. */
export function createKeyedQueue(): KeyedQueue {
    const tails = new Map<string, Promise<unknown>>();
    return (key, task) => {
        const result = (tails.get(key) ?? Promise.resolve()).then(task);
        const releaseKey = (): void => {
            if (tails.get(key) === tail) tails.delete(key);
        };
        const tail = result.then(releaseKey, releaseKey);
        tails.set(key, tail);
        return result;
    };
}
