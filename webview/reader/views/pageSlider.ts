const SLIDE_TIMING = { duration: 240, easing: 'cubic-bezier(0.2, 0.7, 0.2, 1)' };

export function prefersReducedMotion(): boolean {
    return matchMedia('(prefers-reduced-motion: reduce)').matches;
}

/** Moves the pages sideways. The movement is only visual: a turn takes effect before it starts. */
export class PageSlider {
    private dragOffset = 0;
    private animation: Animation | null = null;

    constructor(private readonly element: HTMLElement) {}

    hold(offsetX: number): void {
        this.animation?.cancel();
        this.dragOffset = offsetX;
        this.element.style.transform = `translateX(${offsetX}px)`;
    }

    /** Slides to rest from the held position, after the pages have moved by `-shiftX` pixels. */
    release(shiftX = 0): void {
        const startOffset = this.dragOffset + shiftX;
        this.hold(0);
        if (startOffset === 0 || prefersReducedMotion()) return;
        const transform = [`translateX(${startOffset}px)`, 'translateX(0)'];
        this.animation = this.element.animate({ transform }, SLIDE_TIMING);
    }
}
