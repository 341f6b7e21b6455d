export async function buildConverterPage(): Promise<void> {}
