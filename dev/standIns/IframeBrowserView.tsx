import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';
import type { BrowserViewProps } from '@/platform/discover';
import type { BridgeEvent } from '../mockArchive/mockProtocol';

const FRAME_STYLE = { position: 'absolute', width: '100%', height: '100%', border: 0 } as const;

/** Stands in for react-native-webview on the mock archive, and keeps the history itself. */
export function IframeBrowserView({
    ref,
    initialUrl,
    isOffline,
    ...props
}: BrowserViewProps & { isOffline(): boolean }) {
    const frameRef = useRef<HTMLIFrameElement>(null);
    const [{ urls, index }, setHistory] = useState({ urls: [initialUrl], index: 0 });
    const [load, setLoad] = useState({ count: 0, url: isOffline() ? undefined : initialUrl });

    function loadEntry(newUrls: string[], newIndex: number): void {
        setHistory({ urls: newUrls, index: newIndex });
        setLoad({ count: load.count + 1, url: isOffline() ? undefined : newUrls[newIndex] });
    }

    function reportNavigation(url: string): void {
        props.onNavigate?.({ url, canGoBack: index > 0, canGoForward: index < urls.length - 1 });
    }

    const reportLoadStart = useEffectEvent(() => {
        reportNavigation(urls[index] ?? initialUrl);
        props.onProgress?.(load.url ? 0.2 : 1);
        if (!load.url) props.onError(null);
    });

    const receiveEvent = useEffectEvent(
        ({ source, origin, data: event }: MessageEvent<BridgeEvent>) => {
            const frameWindow = frameRef.current?.contentWindow;
            if (!frameWindow || source !== frameWindow) return;
            if (event.type === 'message') props.onMessage(event.data, origin);
            if (event.type === 'navigate' && props.shouldLoad(event.url))
                loadEntry([...urls.slice(0, index + 1), event.url], index + 1);
            if (event.type !== 'loaded') return;
            reportNavigation(event.url);
            props.onProgress?.(1);
            if (event.status >= 400) props.onError(event.status);
            frameWindow.postMessage(props.pageScript, origin);
        },
    );

    useImperativeHandle(ref, () => ({
        goBack: () => loadEntry(urls, index - 1),
        goForward: () => loadEntry(urls, index + 1),
        reload: () => loadEntry(urls, index),
    }));

    useEffect(() => reportLoadStart(), [load]);

    useEffect(() => {
        const listener = (event: MessageEvent<BridgeEvent>): void => receiveEvent(event);
        window.addEventListener('message', listener);
        return () => window.removeEventListener('message', listener);
    }, []);

    return (
        <View style={{ flex: 1 }}>
            <iframe
                key={load.count}
                ref={frameRef}
                title="Archive"
                src={load.url}
                style={FRAME_STYLE}
            />
        </View>
    );
}
