export type SerialQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks one at a time, in call order, whether or not they reject. */
export function createSerialQueue(): SerialQueue {
    let tail: Promise<unknown> = Promise.resolve();
    return (task) => {
        const result = tail.then(task);
        tail = result.catch(() => undefined);
        return result;
    };
}
