import type { FileStore } from '@/platform/storage';
import type { Runtime } from '@/runtime/createRuntime';
import { createEmitter, type Emitter } from '@/utils/emitter';
import { addSwitch, type Control, type Switch } from './controls';

/** The simulated device that the stand-ins share. */
export interface PreviewEnvironment {
    readonly files: FileStore;
    readonly isOffline: Switch<boolean>;
    /** While locked the app is in the background. */
    readonly isLocked: Switch<boolean>;
    /** Links that the system delivers to the running app. */
    readonly incomingLinks: Emitter<string>;
}

/** What the device panel and the tests reach through `window.inkleafPreview`. */
export interface PreviewHandle {
    readonly controls: readonly Control[];
    readonly runtime: Runtime;
    navigate(screenName: string, params?: object): void;
}

declare global {
    interface Window {
        inkleafPreview?: PreviewHandle;
    }
}

export function createPreviewEnvironment(files: FileStore): PreviewEnvironment {
    return {
        files,
        isOffline: addSwitch<boolean>('offline', 'Offline', false),
        isLocked: addSwitch<boolean>('locked', 'Screen locked', false),
        incomingLinks: createEmitter(),
    };
}

/** Returns the address of the loopback server `portOffset` ports above the preview's own. */
export function getSideServerHost(portOffset: number): string {
    return `${location.hostname}:${Number(location.port) + portOffset}`;
}
