export type ImportSourceServices = Record<never, never>;
