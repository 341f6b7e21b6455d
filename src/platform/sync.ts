export type SyncServices = Record<never, never>;
