import { findWideTable, panWideTable } from '../book/wideTables';
import { markBusy } from '../layout/idleScheduler';
import type { Navigator } from '../navigator';
import { hasSelection } from './hasSelection';
import type { PageZoom } from './pageZoom';

const DRAG_THRESHOLD = 8;
/** A pointer that rests this long before it moves is selecting text. */
const LONG_PRESS_MS = 350;
const TURN_DISTANCE_FRACTION = 0.2;
const FLICK_VELOCITY_PX_PER_MS = 0.25;

interface Gesture {
    readonly start: PointerEvent;
    readonly hadSelection: boolean;
    kind: 'tap' | 'swipe' | 'pan' | 'zoom' | 'other';
    previous: PointerEvent;
    velocityX: number;
}

/** Turns pages on swipes, pans wide tables, and passes each plain tap to `onTap`. */
export function listenForGestures(
    stage: HTMLElement,
    getNavigator: () => Navigator,
    zoom: PageZoom,
    onTap: (event: MouseEvent) => void,
): void {
    let gesture: Gesture | null = null;
    let ignoresClick = false;

    function classifyGesture(
        { start, hadSelection }: Gesture,
        event: PointerEvent,
    ): Gesture['kind'] {
        const deltaX = event.clientX - start.clientX;
        const deltaY = event.clientY - start.clientY;
        if (Math.hypot(deltaX, deltaY) < DRAG_THRESHOLD) return 'tap';
        const isLongPress = event.timeStamp - start.timeStamp > LONG_PRESS_MS;
        const isSelecting =
            hadSelection || (isLongPress && (event.pointerType === 'mouse' || hasSelection()));
        const isPaged = getNavigator().layout.settings.layout === 'paged';
        if (!isSelecting && zoom.isActive) return 'zoom';
        if (isSelecting || !isPaged || Math.abs(deltaY) > Math.abs(deltaX)) return 'other';
        const table = findWideTable(start.target as Element);
        return table && panWideTable(table, deltaX) ? 'pan' : 'swipe';
    }

    function finishSwipe({ start, previous, velocityX }: Gesture): void {
        const navigator = getNavigator();
        const { viewport, isRtl } = navigator.layout.geometry;
        const deltaX = previous.clientX - start.clientX;
        const forwardVelocity = velocityX * Math.sign(deltaX);
        const isFar = Math.abs(deltaX) > viewport.width * TURN_DISTANCE_FRACTION;
        const isFlick = Math.abs(forwardVelocity) > FLICK_VELOCITY_PX_PER_MS;
        if (isFlick ? forwardVelocity > 0 : isFar) navigator.turn(deltaX < 0 !== isRtl ? 1 : -1);
        else navigator.view.drag(null);
    }

    stage.addEventListener('pointerdown', (event) => {
        markBusy();
        if (gesture && !event.isPrimary && zoom.isActive) {
            getNavigator().view.drag(null);
            gesture.kind = 'zoom';
        }
        if (!event.isPrimary || event.button !== 0) return;
        // Ends a turn's slide, so that a tap does not hit a link that is passing under it.
        getNavigator().view.drag(null);
        gesture = {
            start: event,
            previous: event,
            hadSelection: hasSelection(),
            kind: 'tap',
            velocityX: 0,
        };
    });

    window.addEventListener('pointermove', (event) => {
        if (gesture?.start.pointerId !== event.pointerId) return;
        markBusy();
        if (gesture.kind === 'tap') gesture.kind = classifyGesture(gesture, event);
        const { start, previous, kind } = gesture;
        const stepX = event.clientX - previous.clientX;
        gesture.velocityX = stepX / Math.max(1, event.timeStamp - previous.timeStamp);
        gesture.previous = event;
        if (kind === 'swipe') getNavigator().view.drag(event.clientX - start.clientX);
        if (kind === 'pan') panWideTable(findWideTable(start.target as Element)!, stepX);
        // A mouse selects text as it drags.
        if (kind !== 'tap' && kind !== 'other') getSelection()?.removeAllRanges();
    });

    window.addEventListener('pointerup', (event) => {
        if (gesture?.start.pointerId !== event.pointerId) return;
        if (gesture.kind === 'swipe') finishSwipe(gesture);
        if (gesture.kind === 'tap' && gesture.hadSelection && event.pointerType !== 'mouse') {
            const isShortTap = event.timeStamp - gesture.start.timeStamp < LONG_PRESS_MS;
            if (isShortTap) getSelection()?.removeAllRanges();
        }
        ignoresClick = gesture.kind !== 'tap' || gesture.hadSelection;
        gesture = null;
    });

    window.addEventListener('pointercancel', () => {
        if (gesture?.kind === 'swipe') getNavigator().view.drag(null);
        gesture = null;
    });

    // A screen reader's activation arrives as a click with no pointer events.
    stage.addEventListener('click', (event) => {
        if (!ignoresClick && !hasSelection()) onTap(event);
        ignoresClick = false;
    });
}
