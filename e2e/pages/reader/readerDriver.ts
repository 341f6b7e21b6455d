import path from 'node:path';
import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';
import { PAGES_DIRECTORY } from '@webview/build/paths';
import type { Core } from '@/core/core';
import { createInitialAppearance, type Appearance } from '@/domain/appearance';
import type { BookContent } from '@/domain/content';
import { START_LOCATOR, type Locator } from '@/domain/locator';
import type { BookLink, ReaderLocation, TextSelection } from '@/features/reader/bookView';
import type { ReaderHostProps } from '@/features/reader/textView/hostMessages';
import { createReaderHost, type ReaderHost } from '@/features/reader/textView/readerHost';

export const READER_PAGE_URL = pathToFileURL(path.join(PAGES_DIRECTORY, 'reader.html')).href;
export const TEST_INSETS = { top: 80, right: 0, bottom: 60, left: 0 };

const WAIT_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 2;

export type ReaderOptions = Partial<Omit<ReaderHostProps, 'appearance'>> & {
    readonly appearance?: Partial<Appearance>;
};

/** Stands in for `TextView` around the shipped host, and records what the page reports. */
export class ReaderDriver {
    readonly host: ReaderHost;
    readonly locations: ReaderLocation[] = [];
    readonly links: BookLink[] = [];
    readonly imageUris: string[] = [];
    readonly pressedHighlightIds: string[] = [];
    readonly errors: unknown[] = [];
    selection: TextSelection | null = null;
    centerTapCount = 0;
    private props: ReaderHostProps;

    constructor(core: Core, content: BookContent, options: ReaderOptions = {}) {
        this.props = {
            book: { language: 'en' },
            content,
            initialLocator: START_LOCATOR,
            insets: TEST_INSETS,
            highlights: [],
            searchMatch: null,
            spokenRange: null,
            onLocationChange: (location) => this.locations.push(location),
            onCenterTap: () => this.centerTapCount++,
            onError: (error) => this.errors.push(error),
            onSelectionChange: (selection) => (this.selection = selection),
            onHighlightPress: (id) => this.pressedHighlightIds.push(id),
            onLinkPress: (link) => this.links.push(link),
            onImagePress: ({ uri }) => this.imageUris.push(uri),
            ...options,
            appearance: { ...createInitialAppearance('light'), ...options.appearance },
        };
        this.host = createReaderHost(core, this.props);
    }

    get location(): ReaderLocation {
        return this.locations.at(-1)!;
    }

    update(options: ReaderOptions): void {
        const appearance = { ...this.props.appearance, ...options.appearance };
        this.props = { ...this.props, ...options, appearance };
        this.host.setProps(this.props);
    }

    /** Rejects as soon as the page reports an error. */
    async waitUntil(predicate: () => unknown): Promise<void> {
        const deadline = Date.now() + WAIT_TIMEOUT_MS;
        while (!(await predicate())) {
            if (this.errors.length > 0) throw this.errors[0];
            if (Date.now() > deadline) throw new Error(`timed out waiting for ${predicate}`);
            await waitForTimeout(POLL_INTERVAL_MS);
        }
    }

    /** Runs `action`, and returns the first location with `cause` that follows. */
    async waitForLocation(
        cause: ReaderLocation['cause'],
        action: () => unknown,
    ): Promise<ReaderLocation> {
        const previousCount = this.locations.length;
        const findLocation = () =>
            this.locations.slice(previousCount).find((location) => location.cause === cause);
        await action();
        await this.waitUntil(findLocation);
        return findLocation()!;
    }

    async waitForPageCount(): Promise<ReaderLocation> {
        await this.waitUntil(() => this.location.pageCount);
        return this.location;
    }

    turnPage(direction: 'next' | 'previous' = 'next'): Promise<ReaderLocation> {
        return this.waitForLocation('turn', () => this.host.turnPage(direction));
    }

    goTo(locator: Locator): Promise<ReaderLocation> {
        return this.waitForLocation('jump', () => this.host.goTo(locator));
    }

    changeAppearance(appearance: Partial<Appearance>): Promise<ReaderLocation> {
        return this.waitForLocation('layout', () => this.update({ appearance }));
    }
}
