export async function startTransferRelay(_previewPort: number): Promise<void> {}
