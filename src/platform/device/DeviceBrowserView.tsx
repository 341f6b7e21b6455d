import { useImperativeHandle, useRef } from 'react';
import { WebView } from 'react-native-webview';
import type { BrowserViewProps } from '../discover';

export function DeviceBrowserView({
    ref,
    initialUrl,
    pageScript,
    shouldLoad,
    onNavigate,
    onProgress,
    onMessage,
    onError,
}: BrowserViewProps) {
    const webViewRef = useRef<WebView>(null);

    useImperativeHandle(
        ref,
        () => ({
            goBack: () => webViewRef.current?.goBack(),
            goForward: () => webViewRef.current?.goForward(),
            reload: () => webViewRef.current?.reload(),
        }),
        [],
    );

    return (
        <WebView
            ref={webViewRef}
            source={{ uri: initialUrl }}
            injectedJavaScript={pageScript}
            // A URL outside the whitelist would be opened by the system, so the callback decides.
            originWhitelist={['*']}
            onShouldStartLoadWithRequest={({ url, isTopFrame }) =>
                isTopFrame === false || shouldLoad(url)
            }
            // A link that asks for a new window then loads here, through the same callback.
            setSupportMultipleWindows={false}
            onNavigationStateChange={onNavigate}
            onLoadProgress={(event) => onProgress?.(event.nativeEvent.progress)}
            onMessage={({ nativeEvent }) => onMessage(nativeEvent.data, nativeEvent.url)}
            onHttpError={(event) => onError(event.nativeEvent.statusCode)}
            onError={() => onError(null)}
            onContentProcessDidTerminate={() => onError(null)}
            onRenderProcessGone={() => onError(null)}
            allowsBackForwardNavigationGestures
        />
    );
}
