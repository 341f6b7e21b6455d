import type { z } from 'zod';
import { parseJson } from '@/domain/parseJson';
import type { KeyValueStore } from '@/platform/storage';
import { createEmitter, type Unsubscribe } from '@/utils/emitter';
import { createSerialQueue } from '@/utils/serialQueue';

/** A small setting that a feature keeps outside SQLite, stored as JSON under `key`. */
export interface Preference<Value> {
    readonly key: string;
    readonly schema: z.ZodType<Value>;
    readonly defaultValue: Value;
}

export interface Preferences {
    /** Returns the same object until the next `set`. An invalid stored value gives the default. */
    get<Value>(preference: Preference<Value>): Value;
    /** Takes effect at once. Rejects if the value could not be stored. */
    set<Value>(preference: Preference<Value>, value: Value): Promise<void>;
    subscribe(listener: (key: string) => void): Unsubscribe;
}

export function definePreference<Value>(
    key: string,
    schema: z.ZodType<Value>,
    defaultValue: NoInfer<Value>,
): Preference<Value> {
    return { key, schema, defaultValue };
}

export async function loadPreferences(store: KeyValueStore): Promise<Preferences> {
    const storedJson = await store.readAll();
    const values = new Map<string, unknown>();
    const changes = createEmitter<string>();
    const enqueueWrite = createSerialQueue();

    return {
        get<Value>(preference: Preference<Value>) {
            const { key, schema, defaultValue } = preference;
            if (!values.has(key)) {
                values.set(key, parseJson(storedJson[key] ?? '', schema) ?? defaultValue);
            }
            return values.get(key) as Value;
        },
        set({ key }, value) {
            values.set(key, value);
            changes.emit(key);
            return enqueueWrite(() => store.write(key, JSON.stringify(value)));
        },
        subscribe: changes.subscribe,
    };
}
