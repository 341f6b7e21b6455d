import { AppError } from '@/domain/errors';

declare const loadedModule: unknown;

const modules = new Map<string, Promise<unknown>>();

/** Runs `converter/<name>.js` once and returns its exports. `file://` pages cannot use import(). */
export function loadModule<Exports>(name: string): Promise<Exports> {
    const exports =
        modules.get(name) ??
        new Promise((resolve, reject) => {
            const script = document.createElement('script');
            script.src = `converter/${name}.js`;
            script.onload = () => resolve(loadedModule);
            script.onerror = () => {
                modules.delete(name);
                reject(new AppError('conversionFailed', `script ${script.src} did not load`));
            };
            document.head.append(script);
        });
    modules.set(name, exports);
    return exports as Promise<Exports>;
}
