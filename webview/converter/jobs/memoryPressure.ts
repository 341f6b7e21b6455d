/** In characters. This much text leaves about 25 MB of native garbage. */
const REPORT_INTERVAL = 2_000_000;
/** Enough to start a full collection while the largest text file is in memory. */
const PRESSURE_SIZE = 512 * 1024 ** 2;

/** Chromium gives a buffer memory only where it is written. WebKit may fill all of it with zeros. */
const IS_CHROMIUM = navigator.userAgent.includes('Chrome/');

/**
 * `Intl.Segmenter` and `DOMParser` hold native memory that V8 does not count, so it leaves hundreds
 * of megabytes of it uncollected. An unused `ArrayBuffer` is counted, and starts a collection.
 * Returns a function to call with the length of each converted text.
 */
export function createMemoryPressureReporter(): (textLength: number) => void {
    let unreportedLength = 0;
    return (textLength) => {
        unreportedLength += textLength;
        if (!IS_CHROMIUM || unreportedLength < REPORT_INTERVAL) return;
        unreportedLength = 0;
        try {
            // Released at once, or it would raise the threshold of the next collection.
            new ArrayBuffer(PRESSURE_SIZE).transfer?.(0);
        } catch {
            // V8 collects garbage before it refuses an allocation, which serves as well.
        }
    };
}
