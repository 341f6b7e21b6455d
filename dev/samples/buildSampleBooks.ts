export async function buildSampleBooks(_outputDirectory: string): Promise<void> {}
