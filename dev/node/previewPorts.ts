/** The preview's loopback servers use consecutive ports from `PREVIEW_PORT`. */
export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8081);
