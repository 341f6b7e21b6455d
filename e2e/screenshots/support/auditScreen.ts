import type { Page } from '@playwright/test';

const MIN_TOUCH_SIZE = 44;

/** Returns one line for each control or text on screen that breaks an accessibility or layout rule. */
export function auditScreen(page: Page): Promise<string[]> {
    return page.evaluate((minTouchSize) => {
        function isExposed(element: Element): boolean {
            const { width, height, top, bottom } = element.getBoundingClientRect();
            return (
                width * height > 1 &&
                bottom > 0 &&
                top < innerHeight &&
                element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
                !element.closest('[aria-hidden=true], [inert]')
            );
        }

        function isInHorizontalScroller(element: Element | null): boolean {
            if (element === null) return false;
            const { overflowX, overflowY } = getComputedStyle(element);
            const isScroller = /auto|scroll/.test(overflowX) && overflowY === 'hidden';
            return isScroller || isInHorizontalScroller(element.parentElement);
        }

        function getName(element: Element): string {
            return (element.getAttribute('aria-label') ?? element.textContent).trim().slice(0, 60);
        }

        const problems: string[] = [];
        const controls = document.querySelectorAll('[tabindex="0"], button, input, textarea');
        for (const control of [...controls].filter(isExposed)) {
            const name = getName(control);
            const { width, height } = control.getBoundingClientRect();
            if (!control.matches('[role], button, input, textarea'))
                problems.push(`"${name}" has no role`);
            if (name === '') problems.push(`no name: ${control.outerHTML.slice(0, 120)}`);
            if (Math.round(Math.min(width, height)) < minTouchSize)
                problems.push(`"${name}" is ${Math.round(width)} by ${Math.round(height)} points`);
        }

        const texts = document.querySelectorAll('div[dir], [role=heading]');
        for (const element of [...controls, ...texts].filter(isExposed)) {
            const { left, right } = element.getBoundingClientRect();
            if ((left < -1 || right > innerWidth + 1) && !isInHorizontalScroller(element))
                problems.push(`"${getName(element)}" overflows horizontally`);
        }

        // React Native draws a string only inside a `Text`.
        for (const view of document.querySelectorAll('#root div:not([dir])')) {
            if ([...view.childNodes].some((node) => node instanceof Text && node.data !== ''))
                problems.push(`"${getName(view)}" has a string outside a Text`);
        }
        return problems;
    }, MIN_TOUCH_SIZE);
}
