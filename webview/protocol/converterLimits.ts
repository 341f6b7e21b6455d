/** A file above this size is never loaded whole unless its parser needs that. */
export const LARGE_FILE_SIZE = 32 * 1024 ** 2;

/** No engine reads a range of a `file://` URL, so the app copies ranges into part files. */
export const PART_SIZE = 4 * 1024 ** 2;
