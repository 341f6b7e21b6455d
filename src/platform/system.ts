import type { Unsubscribe } from '@/utils/emitter';
import type { LocalPageView } from './localPage';

/** `inactive` is iOS's state under the app switcher or a system alert. */
export type AppLifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
    getState(): AppLifecycleState;
    subscribe(listener: (state: AppLifecycleState) => void): Unsubscribe;
}

export interface Network {
    /** Reads the system's state and sends no request. */
    isOnline(): Promise<boolean>;
    subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface Brightness {
    /** Returns the current level, from 0 to 100. */
    getLevel(): Promise<number>;
    setLevel(level: number): Promise<void>;
    /** Returns to the level from before the first `setLevel`. */
    restoreLevel(): Promise<void>;
}

export interface Links {
    /** Returns the `inkleaf://` link that launched the app, if any. */
    getInitialUrl(): Promise<string | null>;
    subscribe(listener: (url: string) => void): Unsubscribe;
    /** Opens `url` outside the app. */
    openExternalUrl(url: string): Promise<void>;
}

export interface SharedFile {
    /** Relative to the file store. */
    readonly path: string;
    /** The name that the receiver sees. */
    readonly fileName: string;
    readonly mimeType?: string;
}

export interface SystemServices {
    readonly LocalPageView: LocalPageView;
    readonly appVersion: string;
    readonly appLifecycle: AppLifecycle;
    readonly network: Network;
    readonly brightness: Brightness;
    readonly links: Links;
    /** The newest subscriber receives Android's back button, in place of navigation. */
    subscribeToBackButton(listener: () => void): Unsubscribe;
    /** Keeps the screen on until the returned function is called. */
    keepScreenAwake(): () => void;
    playHaptic(): void;
    copyText(text: string): Promise<void>;
    shareText(text: string): Promise<void>;
    shareFile(file: SharedFile): Promise<void>;
    hideSplashScreen(): void;
}
