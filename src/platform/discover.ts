export type DiscoverServices = Record<never, never>;
