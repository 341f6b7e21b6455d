import type { Locator } from '@/domain/locator';
import type { AppMessage, OpenMessage, SegmentBatch } from '../protocol/readerCommands';
import type { PageLocation } from '../protocol/readerEvents';
import { sendToApp } from './appConnection';
import { BookStyles } from './book/bookStyles';
import { SegmentStore } from './book/segmentStore';
import { listenForGestures } from './input/gestures';
import { listenForKeys } from './input/keys';
import { PageZoom } from './input/pageZoom';
import { SelectionTracker } from './input/selectionTracker';
import { handleTap } from './input/taps';
import { BookLayout } from './layout/bookLayout';
import { calculateGeometry, createLayoutKey } from './layout/pageGeometry';
import type { PageBreak } from './layout/pagination';
import { MarkPainter } from './marks/markPainter';
import { Navigator } from './navigator';
import { loadCommonFaces } from './styles/fonts';
import { applyLayout, applyTheme } from './styles/rootStyles';
import { runTask } from './tasks';

export interface ReaderSession {
    handleMessage(message: Exclude<AppMessage, OpenMessage>): void;
}

/** Opens a book and connects its parts: the layout, the marks and the user's input. */
export function openReaderSession(book: OpenMessage): ReaderSession {
    const stage = document.querySelector<HTMLElement>('ink-stage')!;
    const segments = new SegmentStore();
    const styles = new BookStyles(book.presentation);
    const painter = new MarkPainter(() => navigator);
    const selection = new SelectionTracker(() => navigator);
    const measurementsByLayout = new Map(
        book.pageCounts.map(({ layoutKey, measurements }) => [layoutKey, measurements]),
    );
    let settings = book.settings;
    /** The top of the page on which the user reached `locator`. It outlasts changes of layout. */
    let anchor: { locator: Locator; pageBreak: PageBreak | null } | undefined;
    const zoom = new PageZoom(
        stage,
        () => book.presentation.layout === 'fixed' && settings.layout === 'paged',
    );

    function addBatch(batch: SegmentBatch): void {
        styles.addStylesheets(batch.stylesheets);
        segments.addSegments(batch.segments);
    }

    function getGeometry() {
        const viewport = { width: window.innerWidth, height: window.innerHeight };
        return calculateGeometry(viewport, settings, book.presentation);
    }

    function createNavigator(locator: Locator, cause: PageLocation['cause']): Navigator {
        const geometry = getGeometry();
        const layoutKey = createLayoutKey(settings, geometry);
        const cached = measurementsByLayout.get(layoutKey);
        const layout = new BookLayout(segments, styles, settings, geometry, cached);
        // A break starts a column, which is a page only in this case.
        const canBreak = settings.layout === 'paged' && geometry.columnsPerPage === 1;
        if (anchor?.pageBreak && canBreak) layout.pagination.setPageBreak(anchor.pageBreak);
        const created = new Navigator(layout, locator, {
            onSectionsChange: (changedSection) => painter.paintSections(changedSection),
            onMove(moveCause) {
                if (moveCause !== 'layout') zoom.reset();
                selection.handleMove();
            },
            onMeasure() {
                const measurements = layout.pagination.serialize();
                measurementsByLayout.set(layoutKey, measurements);
                sendToApp({ type: 'pageCounts', pageCounts: { layoutKey, measurements } });
            },
        });
        stage.replaceChildren(created.view.element);
        applyLayout(settings, geometry);
        created.show(locator, cause);
        return created;
    }

    async function updateLayout(): Promise<void> {
        // The old page stays on screen while a new font loads.
        const isNewFont = settings.fontFamily !== navigator.layout.settings.fontFamily;
        if (isNewFont) await loadCommonFaces(settings.fontFamily);
        const { layout, locator, pendingCause } = navigator;
        const previous = [{ ...layout.settings, theme: null }, layout.geometry];
        const next = [{ ...settings, theme: null }, getGeometry()];
        // A view that is hidden or detached has no size.
        if (window.innerHeight === 0 || JSON.stringify(previous) === JSON.stringify(next)) return;
        if (anchor?.locator !== locator) anchor = { locator, pageBreak: navigator.findPageBreak() };
        selection.clear();
        zoom.reset();
        layout.dispose();
        navigator = createNavigator(locator, pendingCause ?? 'layout');
    }

    segments.setOutline(book.outline);
    addBatch(book.batch);
    // Before the styles change, since reading the viewport's size recalculates them.
    let navigator = createNavigator(book.locator, 'layout');
    if (book.language) document.documentElement.lang = book.language;
    applyTheme(settings.theme);
    painter.setHighlights(book.highlights);

    listenForGestures(
        stage,
        () => navigator,
        zoom,
        (event) => handleTap(event, navigator, painter),
    );
    listenForKeys(() => navigator);
    window.addEventListener('resize', () => runTask(updateLayout()));
    window.focus();

    return {
        handleMessage(message) {
            switch (message.type) {
                case 'segments':
                    return addBatch(message.batch);
                case 'outline':
                    segments.setOutline(message.outline);
                    return navigator.refresh();
                case 'settings':
                    if (message.settings.theme !== settings.theme)
                        applyTheme(message.settings.theme);
                    settings = message.settings;
                    return runTask(updateLayout());
                case 'highlights':
                    return painter.setHighlights(message.highlights);
                case 'searchMatch':
                    return painter.setTransientRange('match', message.range);
                case 'spokenRange':
                    if (message.range) navigator.follow(message.range);
                    return painter.setTransientRange('spoken', message.range);
                case 'goTo':
                    selection.clear();
                    return navigator.show(message.locator, 'jump');
                case 'turnPage':
                    return navigator.turn(message.direction === 'next' ? 1 : -1);
                case 'clearSelection':
                    return selection.clear();
            }
        },
    };
}
