import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import type { LocalPageViewProps } from '@/platform/localPage';
import { createEmitter } from '@/utils/emitter';

/** Simulates the system ending the process of every web view. */
export const pageCrashes = createEmitter();

const FRAME_STYLE = { position: 'absolute', width: '100%', height: '100%', border: 0 } as const;

/** Stands in for react-native-webview, with the same two message channels. */
export function IframePageView({
    pageName,
    ref,
    accessibilityLabel,
    onLoad,
    onMessage,
    onCrash,
    style,
}: LocalPageViewProps) {
    const frameRef = useRef<HTMLIFrameElement>(null);
    const receiveMessage = useEffectEvent(onMessage);
    const reportLoad = useEffectEvent(onLoad);
    const reportCrash = useEffectEvent(onCrash);

    useImperativeHandle(
        ref,
        () => ({
            postMessage: (message) => frameRef.current?.contentWindow?.postMessage(message),
            focus: () => frameRef.current?.contentWindow?.focus(),
        }),
        [],
    );

    useEffect(() => pageCrashes.subscribe(() => reportCrash()), []);

    useEffect(() => {
        const frame = frameRef.current;
        const channel = new MessageChannel();
        channel.port1.onmessage = (event: MessageEvent<string>) => receiveMessage(event.data);

        function connectPage(): void {
            if (!frame?.contentWindow) return;
            frame.contentWindow.ReactNativeWebView = {
                postMessage: (message) => channel.port2.postMessage(message),
            };
            frame.contentWindow.addEventListener('keydown', ({ key }) => {
                if (key === 'Escape') window.dispatchEvent(new KeyboardEvent('keydown', { key }));
            });
            if (pageName === 'reader') frame.focus();
            reportLoad();
        }

        frame?.addEventListener('load', connectPage);
        return () => {
            frame?.removeEventListener('load', connectPage);
            channel.port1.close();
        };
    }, [pageName]);

    return (
        <View style={[{ flex: 1 }, style]}>
            <iframe
                ref={frameRef}
                name={pageName}
                title={accessibilityLabel}
                src={`/generated/pages/${pageName}.html`}
                style={FRAME_STYLE}
            />
        </View>
    );
}
