import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { WebView, type WebViewProps } from 'react-native-webview';
import type { LocalPageViewProps } from '../localPage';
import { deviceFileStore, STORE_DIRECTORY } from './fileStore';
import { installPages } from './installPages';

/** The reader shows its own selection toolbar. Each platform hides the system's in its own way. */
const HIDDEN_SELECTION_MENU = Platform.select<WebViewProps>({
    android: { menuItems: [] },
    ios: {
        suppressMenuItems: [
            'cut',
            'copy',
            'paste',
            'replace',
            'select',
            'selectAll',
            'lookup',
            'translate',
            'share',
        ],
    },
});

export function DeviceLocalPageView({
    pageName,
    ref,
    accessibilityLabel,
    onLoad,
    onMessage,
    onCrash,
    style,
}: LocalPageViewProps) {
    const webViewRef = useRef<WebView>(null);
    const [pageUri, setPageUri] = useState<string | null>(null);
    const reportInstallFailure = useEffectEvent(onCrash);

    useImperativeHandle(
        ref,
        () => ({
            postMessage: (message) => webViewRef.current?.postMessage(message),
            focus: () => webViewRef.current?.requestFocus(),
        }),
        [],
    );

    useEffect(() => {
        installPages().then(
            (directory) => setPageUri(deviceFileStore.getUri(`${directory}/${pageName}.html`)),
            () => reportInstallFailure(),
        );
    }, [pageName]);

    if (pageUri === null) return null;
    return (
        <WebView
            ref={webViewRef}
            source={{ uri: pageUri }}
            accessibilityLabel={accessibilityLabel}
            containerStyle={style}
            style={styles.transparent}
            // A URL outside the whitelist would be opened by the system, so the callback decides.
            originWhitelist={['*']}
            onShouldStartLoadWithRequest={({ url, isTopFrame }) =>
                isTopFrame === false ? url.startsWith('about:') : url.endsWith(`/${pageName}.html`)
            }
            allowFileAccess
            allowingReadAccessToURL={STORE_DIRECTORY.uri}
            allowFileAccessFromFileURLs={pageName === 'converter'}
            onLoad={onLoad}
            onMessage={(event) => onMessage(event.nativeEvent.data)}
            onError={onCrash}
            onContentProcessDidTerminate={onCrash}
            onRenderProcessGone={onCrash}
            fraudulentWebsiteWarningEnabled={false}
            allowsLinkPreview={false}
            dataDetectorTypes={['none']}
            contentInsetAdjustmentBehavior="never"
            automaticallyAdjustContentInsets={false}
            bounces={false}
            overScrollMode="never"
            setBuiltInZoomControls={false}
            textZoom={100}
            {...HIDDEN_SELECTION_MENU}
        />
    );
}

const styles = StyleSheet.create({ transparent: { backgroundColor: 'transparent' } });
