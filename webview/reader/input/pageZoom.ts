const MAX_SCALE = 5;
/** The distance of a trackpad pinch, in wheel pixels, that multiplies the scale by e. */
const WHEEL_ZOOM_DISTANCE = 100;

interface Point {
    readonly x: number;
    readonly y: number;
}

function clamp(value: number, minimum: number, maximum: number): number {
    return Math.min(maximum, Math.max(minimum, value));
}

function measurePinch([first, second = first]: readonly [Point, ...Point[]]) {
    return {
        center: { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 },
        distance: Math.hypot(first.x - second.x, first.y - second.y),
    };
}

/** Magnifies the stage with a pinch, and pans it with a drag. The layout does not change. */
export class PageZoom {
    private scale = 1;
    private offset: Point = { x: 0, y: 0 };
    private readonly pointers = new Map<number, Point>();

    constructor(
        private readonly stage: HTMLElement,
        isEnabled: () => boolean,
    ) {
        stage.addEventListener('pointerdown', ({ pointerId, x, y, button }) => {
            if (isEnabled() && button === 0) this.pointers.set(pointerId, { x, y });
        });
        window.addEventListener('pointermove', (event) => this.handlePointerMove(event));
        for (const type of ['pointerup', 'pointercancel'] as const) {
            window.addEventListener(type, ({ pointerId }) => this.pointers.delete(pointerId));
        }
        // A trackpad's pinch arrives as a wheel event with `ctrlKey`.
        const handleWheel = (event: WheelEvent): void => {
            if (!event.ctrlKey || !isEnabled()) return;
            event.preventDefault();
            this.transform(event, event, Math.exp(-event.deltaY / WHEEL_ZOOM_DISTANCE));
        };
        stage.addEventListener('wheel', handleWheel, { passive: false });
    }

    /** Whether a drag belongs to the zoom, and so is no swipe. */
    get isActive(): boolean {
        return this.scale > 1 || this.pointers.size > 1;
    }

    reset(): void {
        if (this.scale > 1) this.transform(this.offset, this.offset, 0);
    }

    private handlePointerMove({ pointerId, x, y }: PointerEvent): void {
        const previous = this.pointers.get(pointerId);
        if (!previous) return;
        const others = [...this.pointers.values()].filter((point) => point !== previous);
        this.pointers.set(pointerId, { x, y });
        if (!this.isActive) return;
        const from = measurePinch([previous, ...others]);
        const to = measurePinch([{ x, y }, ...others]);
        this.transform(from.center, to.center, from.distance > 0 ? to.distance / from.distance : 1);
    }

    /** Multiplies the scale by `factor`, and moves the content at screen point `from` to `to`. */
    private transform(from: Point, to: Point, factor: number): void {
        const scale = clamp(this.scale * factor, 1, MAX_SCALE);
        const moveAxis = (axis: keyof Point, size: number): number => {
            const offset = to[axis] - ((from[axis] - this.offset[axis]) * scale) / this.scale;
            return clamp(offset, size * (1 - scale), 0);
        };
        this.offset = { x: moveAxis('x', innerWidth), y: moveAxis('y', innerHeight) };
        this.scale = scale;
        document.documentElement.toggleAttribute('data-zoomed', scale > 1);
        this.stage.style.transform =
            scale > 1 ? `translate(${this.offset.x}px, ${this.offset.y}px) scale(${scale})` : '';
    }
}
