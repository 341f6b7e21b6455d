import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewInsets } from '../bookView';
import type { Size } from './pageLayout';

interface PageAreaProps {
    readonly insets?: ViewInsets;
    /** Called once the area has been measured. */
    children(size: Size): ReactNode;
}

/** The part of the parent that pages may cover. */
export function PageArea({ insets, children }: PageAreaProps) {
    const [size, setSize] = useState<Size | null>(null);
    return (
        <View
            style={[StyleSheet.absoluteFill, styles.area, insets]}
            onLayout={({ nativeEvent: { layout } }) => {
                // A screen that another one covers can measure as empty.
                if (layout.width > 0 && layout.height > 0) {
                    setSize({ width: layout.width, height: layout.height });
                }
            }}
        >
            {size && children(size)}
        </View>
    );
}

const styles = StyleSheet.create({ area: { overflow: 'hidden' } });
