import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** The built web view pages, as they are laid out on the phone. */
export const PAGES_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets/generated/pages');

export function resolveProjectPath(...segments: string[]): string {
    return path.join(PROJECT_DIRECTORY, ...segments);
}
