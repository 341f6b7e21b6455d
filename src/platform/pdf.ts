export type PdfServices = Record<never, never>;
