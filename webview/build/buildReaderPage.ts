export async function buildReaderPage(): Promise<void> {}
