import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';
import type { Size } from './pageLayout';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const DOUBLE_TAP_TIMEOUT_MS = 250;
const MAX_TAP_DISTANCE = 10;

interface ZoomAreaProps {
    readonly size: Size;
    /** The centred part of the area that has content, and so the limit of panning. */
    readonly contentSize: Size;
    /** A change ends the zoom. */
    readonly resetKey: number;
    /** Handles dragging while the content is not zoomed. */
    readonly panGesture?: PanGesture;
    /** Returns true if it handled the tap, which then cannot start a double tap. */
    onEdgeTap?(xFraction: number): boolean;
    onTap(): void;
    /** A swipe past the left or right edge of zoomed content. */
    onZoomedSwipe?(direction: 'left' | 'right'): void;
    children(isZoomed: boolean): ReactNode;
}

/** Pinch and double-tap zoom. Edge taps do not wait for a second tap, so pages turn at once. */
export function ZoomArea(props: ZoomAreaProps) {
    const { size, contentSize, resetKey, panGesture, children } = props;
    const zoomRef = useRef<ResumableZoomRefType>(null);
    const tapTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
    const [zoomedKey, setZoomedKey] = useState<number | null>(null);
    if (zoomedKey !== null && zoomedKey !== resetKey) setZoomedKey(null);
    const isZoomed = zoomedKey === resetKey;

    useEffect(() => zoomRef.current?.reset(false), [resetKey]);
    useEffect(() => () => clearTimeout(tapTimerRef.current), []);

    function toggleZoom(x: number, y: number): void {
        setZoomedKey(isZoomed ? null : resetKey);
        zoomRef.current?.zoom(isZoomed ? 1 : DOUBLE_TAP_SCALE, {
            x: x - (size.width - contentSize.width) / 2,
            y: y - (size.height - contentSize.height) / 2,
        });
    }

    function handleTap({ x, y }: { x: number; y: number }): void {
        if (tapTimerRef.current !== undefined) {
            clearTimeout(tapTimerRef.current);
            tapTimerRef.current = undefined;
            toggleZoom(x, y);
        } else if (isZoomed || !props.onEdgeTap?.(x / size.width)) {
            tapTimerRef.current = setTimeout(() => {
                tapTimerRef.current = undefined;
                props.onTap();
            }, DOUBLE_TAP_TIMEOUT_MS);
        }
    }

    // eslint-disable-next-line react-hooks/refs -- onStart stores the handler without calling it.
    const tapGesture = Gesture.Tap().maxDistance(MAX_TAP_DISTANCE).runOnJS(true).onStart(handleTap);
    return (
        <GestureDetector
            gesture={
                panGesture ? Gesture.Race(panGesture.enabled(!isZoomed), tapGesture) : tapGesture
            }
        >
            <View style={size} collapsable={false}>
                <ResumableZoom
                    ref={zoomRef}
                    maxScale={MAX_SCALE}
                    extendGestures
                    tapsEnabled={false}
                    panEnabled={isZoomed}
                    onGestureEnd={() => {
                        const scale = zoomRef.current?.getState().scale ?? 1;
                        setZoomedKey(scale > 1 ? resetKey : null);
                    }}
                    onSwipe={(direction) => {
                        if (direction === 'left' || direction === 'right') {
                            props.onZoomedSwipe?.(direction);
                        }
                    }}
                >
                    <View style={[styles.content, contentSize]}>
                        <View style={[styles.viewport, size]}>{children(isZoomed)}</View>
                    </View>
                </ResumableZoom>
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    content: { alignItems: 'center', justifyContent: 'center' },
    viewport: { position: 'absolute' },
});
