import { useEffect, useRef, useSyncExternalStore, type ReactElement } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import type { LocalPageHandle, LocalPageView as LocalPageViewType } from '@/platform/localPage';
import type { HostedConverter } from './createConverter';

interface ConverterHostProps {
    readonly converter: HostedConverter;
    readonly LocalPageView: LocalPageViewType;
}

/** Mounts the hidden converter page while a job needs it. */
export function ConverterHost({
    converter: { host },
    LocalPageView,
}: ConverterHostProps): ReactElement | null {
    const page = useSyncExternalStore(host.subscribe, host.getPage);
    const handleRef = useRef<LocalPageHandle>(null);

    useEffect(() => {
        host.setForeground(AppState.currentState !== 'background');
        const subscription = AppState.addEventListener('change', (state) =>
            host.setForeground(state !== 'background'),
        );
        return () => subscription.remove();
    }, [host]);

    if (!page) return null;
    return (
        <View aria-hidden style={styles.container}>
            <LocalPageView
                key={page.id}
                ref={handleRef}
                pageName="converter"
                accessibilityLabel="Converter"
                onLoad={() =>
                    page.handleLoad({
                        postMessage: (message) => handleRef.current?.postMessage(message),
                    })
                }
                onMessage={page.handleMessage}
                onCrash={page.handleCrash}
                style={styles.page}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    // The system throttles a web view that has no size or is outside the window.
    container: {
        position: 'absolute',
        width: 1,
        height: 1,
        opacity: 0,
        overflow: 'hidden',
        pointerEvents: 'none',
    },
    page: { flex: 1 },
});
