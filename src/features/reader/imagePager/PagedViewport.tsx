import { useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import Animated, {
    clamp,
    Easing,
    useAnimatedStyle,
    useSharedValue,
    withTiming,
    type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MOTION_DURATION_MS } from '@/theme/theme';
import { fitSpread, getAspectRatio, type Spread } from './pageLayout';
import type { PageViewportProps } from './pageViewport';
import { findTapTurn } from './tapZones';
import { ZoomArea } from './ZoomArea';

const SPREAD_GAP = 16;
const MIN_DRAG_DISTANCE = 10;
/** A drag turns the page if, with this much more of its speed, it would cover the turn distance. */
const PROJECTION_SECONDS = 0.2;
const TURN_DISTANCE = 70;
const SETTLE_ANIMATION = { duration: MOTION_DURATION_MS, easing: Easing.out(Easing.cubic) };

interface PagedViewportProps extends PageViewportProps {
    readonly spreads: readonly Spread[];
    readonly isRightToLeft: boolean;
}

/** Shows one spread at a time, with its neighbours mounted on either side. */
export function PagedViewport(props: PagedViewportProps) {
    const { size, pageIndex, aspectRatios, spreads, isRightToLeft, renderPage } = props;
    const spreadIndex = spreads.findIndex((spread) => spread.includes(pageIndex));
    const lastIndex = spreads.length - 1;
    const direction = isRightToLeft ? -1 : 1;
    const stride = direction * (size.width + SPREAD_GAP);
    // Both count spreads. `position` is fractional during a drag and while it settles.
    const position = useSharedValue(spreadIndex);
    const restingIndex = useSharedValue(spreadIndex);

    useLayoutEffect(() => {
        if (restingIndex.get() === spreadIndex) return;
        restingIndex.set(spreadIndex);
        position.set(spreadIndex);
    }, [spreadIndex, position, restingIndex]);

    function showSpread(index: number): void {
        const firstPageIndex = spreads[index]?.[0];
        if (firstPageIndex !== undefined) props.onPageChange(firstPageIndex);
    }

    const panGesture = Gesture.Pan()
        .maxPointers(1)
        .activeOffsetX([-MIN_DRAG_DISTANCE, MIN_DRAG_DISTANCE])
        .onChange(({ changeX }) => {
            position.set(clamp(position.get() - changeX / stride, 0, lastIndex));
        })
        .onEnd(({ translationX, velocityX }, isComplete) => {
            const distance = -direction * (translationX + PROJECTION_SECONDS * velocityX);
            const step = isComplete && Math.abs(distance) > TURN_DISTANCE ? Math.sign(distance) : 0;
            const index = clamp(restingIndex.get() + step, 0, lastIndex);
            restingIndex.set(index);
            position.set(withTiming(index, SETTLE_ANIMATION));
            scheduleOnRN(showSpread, index);
        });

    function renderSpread(index: number, isZoomed: boolean): ReactNode {
        const spread = spreads[index];
        if (!spread) return null;
        const { height } = fitSpread(spread, aspectRatios, size);
        const isCurrent = index === spreadIndex;
        return (
            <Slide key={spread[0]} {...{ index, position, stride, isCurrent }}>
                {(isRightToLeft ? [...spread].reverse() : spread).map((page) => (
                    <View
                        key={page}
                        style={{ height, width: height * getAspectRatio(aspectRatios, page) }}
                    >
                        {renderPage(page, isZoomed && isCurrent)}
                    </View>
                ))}
            </Slide>
        );
    }

    return (
        <ZoomArea
            size={size}
            contentSize={fitSpread(spreads[spreadIndex]!, aspectRatios, size)}
            resetKey={pageIndex}
            panGesture={panGesture}
            onTap={props.onCenterTap}
            onEdgeTap={(xFraction) => {
                const turn = findTapTurn(xFraction, isRightToLeft);
                if (turn) showSpread(spreadIndex + (turn === 'next' ? 1 : -1));
                return turn !== null;
            }}
            onZoomedSwipe={(side) =>
                showSpread(spreadIndex + (side === 'left' ? direction : -direction))
            }
        >
            {(isZoomed) => [-1, 0, 1].map((offset) => renderSpread(spreadIndex + offset, isZoomed))}
        </ZoomArea>
    );
}

interface SlideProps {
    readonly index: number;
    readonly position: SharedValue<number>;
    readonly stride: number;
    readonly isCurrent: boolean;
    readonly children: ReactNode;
}

function Slide({ index, position, stride, isCurrent, children }: SlideProps) {
    const animatedStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: (index - position.get()) * stride }],
    }));
    return (
        <Animated.View
            aria-hidden={!isCurrent}
            style={[StyleSheet.absoluteFill, styles.slide, animatedStyle]}
        >
            {children}
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    slide: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
});
