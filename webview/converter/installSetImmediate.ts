// jszip schedules each 16 KB of work with setImmediate. Its own polyfill posts window messages,
// which is slow and reaches the listener for the app's commands.
Object.assign(globalThis, {
    setImmediate: (callback: (...values: unknown[]) => void, ...values: unknown[]) =>
        queueMicrotask(() => callback(...values)),
});
