import { createEmitter, type Unsubscribe } from '@/utils/emitter';
import type { ImportQuestion, ImportState, ImportTask, OpenArchive } from './importer';

export interface ObservableMap<Value> {
    get(id: string): Value | undefined;
    set(id: string, value: Value): void;
    /** Does nothing for an unknown `id`. */
    update(id: string, changes: Partial<Value>): void;
    delete(id: string): void;
}

export interface ImportStore {
    readonly tasks: ObservableMap<ImportTask>;
    readonly questions: ObservableMap<ImportQuestion>;
    readonly archives: ObservableMap<OpenArchive>;
    getState(): ImportState;
    subscribe(listener: () => void): Unsubscribe;
}

function observeMap<Value>(map: Map<string, Value>, onChange: () => void): ObservableMap<Value> {
    return {
        get: (id) => map.get(id),
        set(id, value) {
            map.set(id, value);
            onChange();
        },
        update(id, changes) {
            const value = map.get(id);
            if (value === undefined) return;
            map.set(id, { ...value, ...changes });
            onChange();
        },
        delete(id) {
            if (map.delete(id)) onChange();
        },
    };
}

/** Changes in one tick cause one notification, so that listing 5,000 tasks takes linear time. */
export function createImportStore(): ImportStore {
    const tasks = new Map<string, ImportTask>();
    const questions = new Map<string, ImportQuestion>();
    const archives = new Map<string, OpenArchive>();
    const changes = createEmitter();
    let snapshot: ImportState | null = null;
    let isNotificationPending = false;

    function handleChange(): void {
        snapshot = null;
        if (isNotificationPending) return;
        isNotificationPending = true;
        void Promise.resolve().then(() => {
            isNotificationPending = false;
            changes.emit();
        });
    }

    return {
        tasks: observeMap(tasks, handleChange),
        questions: observeMap(questions, handleChange),
        archives: observeMap(archives, handleChange),
        getState: () =>
            (snapshot ??= {
                tasks: [...tasks.values()],
                questions: [...questions.values()],
                archives: [...archives.values()],
            }),
        subscribe: changes.subscribe,
    };
}
