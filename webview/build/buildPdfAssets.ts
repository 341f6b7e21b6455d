export async function buildPdfAssets(): Promise<void> {}
