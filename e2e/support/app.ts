import { test as base, expect, type Page } from '@playwright/test';
import { getSwitchStorageKey, type SwitchValue } from '@dev/preview/controls';
import type { RootParamList } from '@/navigation/routes';

/** Fails a test whose page throws an uncaught error. */
export const test = base.extend({
    page: async ({ page }, runTest) => {
        const pageErrors: string[] = [];
        page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
        await runTest(page);
        expect(pageErrors).toEqual([]);
    },
});

export { expect };

async function waitUntilStarted(page: Page): Promise<void> {
    await page.waitForFunction(() => window.inkleafPreview !== undefined);
}

/** Starts the app as a fresh install, with the device's switches set as given. */
export async function launchApp(
    page: Page,
    switches: Record<string, SwitchValue> = {},
): Promise<void> {
    const entries = Object.entries(switches).map(
        ([id, value]) => [getSwitchStorageKey(id), JSON.stringify(value)] as const,
    );
    await page.addInitScript((storageEntries) => {
        for (const [key, json] of storageEntries) localStorage[key] ??= json;
    }, entries);
    await page.goto('/?library=empty&frame=none');
    await waitUntilStarted(page);
}

/** Closes the app and starts it again on the same storage, optionally from a deep link. */
export async function relaunchApp(page: Page, link?: string): Promise<void> {
    await page.goto(`/?${new URLSearchParams({ frame: 'none', ...(link && { link }) })}`);
    await waitUntilStarted(page);
}

/** Sets a switch of the device panel, or runs one of its actions with `value` as the argument. */
export async function operateControl(page: Page, id: string, value?: SwitchValue): Promise<void> {
    await page.evaluate(
        async ({ id, value }) => {
            const control = window.inkleafPreview?.controls.find(
                (candidate) => candidate.id === id,
            );
            if (control?.kind === 'switch' && value !== undefined) control.state.set(value);
            else if (control?.kind === 'action') await control.run(value?.toString());
            else
                throw new Error(`control "${id}" is not an action, or is a switch without a value`);
        },
        { id, value },
    );
}

/** Returns the text of a display on the device panel. */
export function readDisplay(page: Page, id: string): Promise<string | null> {
    return page.evaluate((displayId) => {
        const control = window.inkleafPreview?.controls.find(
            (candidate) => candidate.id === displayId,
        );
        return control?.kind === 'display' ? control.element.textContent : null;
    }, id);
}

export interface TestFile {
    readonly name: string;
    readonly bytes: Uint8Array;
}

/** Imports a file through the real pipeline, without the Import sheet. Returns the book's id. */
export function addBook(page: Page, { name, bytes }: TestFile): Promise<string> {
    return page.evaluate(
        async ({ fileName, size, uri }) => {
            const { importer } = window.inkleafPreview!.runtime;
            const outcome = await importer.importFile({ fileName, size, source: { uri } });
            if (!('bookId' in outcome))
                throw new Error(`import of ${fileName} gave ${JSON.stringify(outcome)}`);
            await importer.prepareBook(outcome.bookId);
            return outcome.bookId;
        },
        {
            fileName: name,
            size: bytes.length,
            uri: `data:;base64,${Buffer.from(bytes).toString('base64')}`,
        },
    );
}

/** Opens a screen directly, for a test that is not about the way there. */
export async function navigateTo<Name extends keyof RootParamList>(
    page: Page,
    name: Name,
    params?: RootParamList[Name],
): Promise<void> {
    await page.evaluate((route) => window.inkleafPreview!.navigate(route.name, route.params), {
        name: name as string,
        params: params as object | undefined,
    });
}
