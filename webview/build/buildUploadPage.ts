export async function buildUploadPage(): Promise<void> {}
