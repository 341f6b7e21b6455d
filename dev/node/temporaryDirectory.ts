import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export function createTemporaryDirectory(): string {
    return mkdtempSync(path.join(tmpdir(), 'inkleaf-'));
}

export function removeDirectory(directory: string): void {
    rmSync(directory, { recursive: true, force: true });
}
