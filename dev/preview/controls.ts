import { createEmitter, type Unsubscribe } from '@/utils/emitter';

export type SwitchValue = string | boolean;

export interface Switch<Value extends SwitchValue = SwitchValue> {
    get(): Value;
    set(value: Value): void;
    subscribe(listener: (value: Value) => void): Unsubscribe;
}

/** One row of the device panel. A switch without `options` is a checkbox. */
export type Control = { readonly id: string; readonly label: string } & (
    | { readonly kind: 'switch'; readonly state: Switch; readonly options?: readonly string[] }
    | { readonly kind: 'action'; run(argument?: string): void | Promise<void> }
    | { readonly kind: 'display'; readonly element: HTMLElement }
);

/** The stand-ins add controls here. The device panel shows them and the tests operate them. */
export const previewControls: Control[] = [];

export function getSwitchStorageKey(id: string): string {
    return `preview-switch:${id}`;
}

/** The value survives a reload, as a device's state survives a restart of the app. */
export function addSwitch<Value extends SwitchValue>(
    id: string,
    label: string,
    defaultValue: Value,
    options?: readonly (Value & string)[],
): Switch<Value> {
    const changes = createEmitter<Value>();
    const state: Switch<Value> = {
        get: () =>
            (JSON.parse(localStorage.getItem(getSwitchStorageKey(id)) ?? 'null') as Value | null) ??
            defaultValue,
        set(value) {
            localStorage.setItem(getSwitchStorageKey(id), JSON.stringify(value));
            changes.emit(value);
        },
        subscribe: changes.subscribe,
    };
    previewControls.push({ kind: 'switch', id, label, state, options });
    return state;
}

export function addAction(
    id: string,
    label: string,
    run: (argument?: string) => void | Promise<void>,
): void {
    previewControls.push({ kind: 'action', id, label, run });
}

/** Returns an element on the panel that the caller keeps up to date, such as a widget. */
export function addDisplay(id: string, label: string): HTMLElement {
    const element = document.createElement('div');
    previewControls.push({ kind: 'display', id, label, element });
    return element;
}
