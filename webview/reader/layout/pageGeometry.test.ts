import { createInitialAppearance } from '@/domain/appearance';
import type { PageSettings } from '../../protocol/readerCommands';
import { calculateGeometry } from './pageGeometry';

const PRESENTATION = { layout: 'reflowable', direction: 'ltr', writingMode: 'horizontal' } as const;
const SETTINGS = {
    ...createInitialAppearance('light'),
    insets: { top: 80, right: 0, bottom: 60, left: 0 },
};

function getGeometry(width: number, height: number, settings: Partial<PageSettings> = {}) {
    return calculateGeometry({ width, height }, { ...SETTINGS, ...settings }, PRESENTATION);
}

test('a wide screen has two columns', () => {
    expect(getGeometry(1180, 820)).toMatchObject({ columnsPerPage: 2, columnPitch: 590 });
});

test('large text on a wide screen keeps one column', () => {
    expect(getGeometry(844, 390, { fontSize: 28 }).columnsPerPage).toBe(1);
});

test('an upright tablet limits the length of a line', () => {
    expect(getGeometry(820, 1180)).toMatchObject({ columnsPerPage: 1, columnWidth: 648 });
});

test('text stays clear of a notch at the side', () => {
    const insets = { top: 20, right: 0, bottom: 20, left: 59 };

    expect(getGeometry(844, 390, { insets }).sideMargin).toBe(59);
});
