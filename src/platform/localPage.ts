import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface LocalPageHandle {
    postMessage(message: string): void;
    /** Sends the keyboard's keys to the page. */
    focus(): void;
}

export interface LocalPageViewProps {
    /** Only the converter may read files by script. */
    readonly pageName: 'reader' | 'converter';
    readonly ref?: Ref<LocalPageHandle>;
    readonly accessibilityLabel: string;
    /** The page's scripts have run. The app sends the first message. */
    onLoad(): void;
    onMessage(message: string): void;
    /** The system ended the page's process. The view must be remounted. */
    onCrash(): void;
    readonly style?: StyleProp<ViewStyle>;
}

/** Shows one of the app's own bundled pages. */
export type LocalPageView = ComponentType<LocalPageViewProps>;
