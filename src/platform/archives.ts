export type ArchiveServices = Record<never, never>;
