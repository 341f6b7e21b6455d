import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Locator } from '@/domain/locator';
import { READER_COLORS } from '@/domain/readerColors';
import type { LocalPageHandle } from '@/platform/localPage';
import { useRuntime } from '@/runtime/RuntimeContext';
import type { TextViewProps } from '../bookView';
import { createReaderHost } from './readerHost';

interface ReaderPageProps extends TextViewProps {
    onCrash(locator: Locator): void;
}

function ReaderPage({ ref, onCrash, ...props }: ReaderPageProps) {
    const { core, services } = useRuntime();
    const pageRef = useRef<LocalPageHandle>(null);
    const [host] = useState(() => createReaderHost(core, props));

    useEffect(() => host.connect((message) => pageRef.current?.postMessage(message)), [host]);
    useEffect(() => host.setProps(props));
    useImperativeHandle(ref, () => ({ ...host, focus: () => pageRef.current?.focus() }), [host]);

    return (
        <services.LocalPageView
            ref={pageRef}
            pageName="reader"
            accessibilityLabel={props.book.title}
            onLoad={host.handleLoad}
            onMessage={host.receiveMessage}
            onCrash={() => onCrash(host.getLocator())}
            style={styles.page}
        />
    );
}

/** Shows converted text in the reader page, and reopens it at the same position after a crash. */
export function TextView(props: TextViewProps) {
    const [crash, setCrash] = useState<{ count: number; locator: Locator } | null>(null);
    const backgroundColor = READER_COLORS[props.appearance.theme].page;

    function remountPage(locator: Locator): void {
        props.onSelectionChange(null);
        setCrash({ count: (crash?.count ?? 0) + 1, locator });
    }

    return (
        <View style={[StyleSheet.absoluteFill, { backgroundColor }]}>
            <ReaderPage
                {...props}
                key={`${props.content.contentId}:${crash?.count ?? 0}`}
                initialLocator={crash?.locator ?? props.initialLocator}
                onCrash={remountPage}
            />
        </View>
    );
}

const styles = StyleSheet.create({ page: { flex: 1, backgroundColor: 'transparent' } });
