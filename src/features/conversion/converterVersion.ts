/** Stored with converted output. Raise it when output that is already stored must be rebuilt. */
export const CONVERTER_VERSION = 1;
