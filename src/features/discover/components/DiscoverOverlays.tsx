import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useRuntime } from '@/runtime/RuntimeContext';
import { PAGE_SCRIPT, parsePageMessage } from '../archivePage';
import { classifyUrl } from '../archiveUrls';
import { classifyHttpStatus } from '../workDownloader';

/** A hidden browser that exists only while a download that the user asked for needs its work page. */
export function DiscoverOverlays() {
    const { workDownloader, services } = useRuntime();
    const { BrowserView, archiveSite } = services;
    const request = useStore(workDownloader.state, (state) => state.pageRequest);
    if (!request) return null;
    return (
        <View aria-hidden pointerEvents="none" style={styles.hidden}>
            <BrowserView
                initialUrl={request.url}
                pageScript={PAGE_SCRIPT}
                shouldLoad={(url) => classifyUrl(archiveSite, url) === 'page'}
                onMessage={(message, senderUrl) => {
                    const page = parsePageMessage(archiveSite, message, senderUrl);
                    if (page) request.resolve(page);
                }}
                onError={(status) => request.resolve(classifyHttpStatus(status))}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    hidden: { position: 'absolute', width: 1, height: 1, opacity: 0, overflow: 'hidden' },
});
