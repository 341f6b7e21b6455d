import type { Navigator } from '../navigator';
import type { TurnStep } from '../views/view';

function getTurnStep({ key, shiftKey }: KeyboardEvent, isRtl: boolean): TurnStep | undefined {
    if (key === ' ') return shiftKey ? -1 : 1;
    // Shift with an arrow extends the selection.
    if (shiftKey) return undefined;
    const steps: Record<string, TurnStep> = {
        ArrowRight: isRtl ? -1 : 1,
        ArrowLeft: isRtl ? 1 : -1,
        ArrowDown: 1,
        ArrowUp: -1,
        PageDown: 1,
        PageUp: -1,
    };
    return steps[key];
}

export function listenForKeys(getNavigator: () => Navigator): void {
    window.addEventListener('keydown', (event) => {
        const navigator = getNavigator();
        const step = getTurnStep(event, navigator.layout.geometry.isRtl);
        if (!step || event.altKey || event.ctrlKey || event.metaKey) return;
        event.preventDefault();
        navigator.turn(step);
    });
}
