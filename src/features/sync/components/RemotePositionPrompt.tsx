import type { Locator } from '@/domain/locator';

export function RemotePositionPrompt(_props: {
    readonly bookId: string;
    readonly locator: Locator;
    onJump(locator: Locator): void;
}) {
    return null;
}
