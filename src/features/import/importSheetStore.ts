export function openImportSheet(): void {}
