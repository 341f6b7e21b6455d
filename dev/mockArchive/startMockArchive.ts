export async function startMockArchive(_previewPort: number): Promise<void> {}
