export type TransferServices = Record<never, never>;
