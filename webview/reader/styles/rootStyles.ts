import { HIGHLIGHT_HEX_COLORS, READER_COLORS } from '@/domain/readerColors';
import type { PageSettings } from '../../protocol/readerCommands';
import type { PageGeometry } from '../layout/pageGeometry';
import { getFontStack } from './fonts';

const root = document.documentElement;
const markStyle = document.head.appendChild(document.createElement('style'));

function setVariables(variables: Record<string, string | number>): void {
    for (const [name, value] of Object.entries(variables)) {
        root.style.setProperty(`--ink-${name}`, String(value));
    }
}

export function applyTheme(theme: PageSettings['theme']): void {
    const { page, text, link, isDark } = READER_COLORS[theme];
    root.toggleAttribute('data-dark', isDark);
    setVariables({ page, text, link, paper: READER_COLORS.light.page });
    setVariables({ rule: `${text}47`, tint: `${text}0F` });

    // Hexadecimal alpha values that keep text above 4.5:1 on each theme.
    const alpha = isDark ? '4D' : '99';
    const markColors = [
        ...Object.entries(HIGHLIGHT_HEX_COLORS).map(([name, color]) => [name, color + alpha]),
        ['spoken', `${text}2B`],
        ['match', `${link}40`],
    ];
    // Browsers differ in how highlight pseudo-elements inherit variables, so these use none.
    const markRules = markColors.map(
        ([style, color]) => `::highlight(${style}) { background-color: ${color} }
            ink-marks [data-style='${style}'] { fill: ${color} }`,
    );
    markStyle.textContent = `${markRules.join('')} ::selection { background-color: ${link}4D }`;
}

export function applyLayout(settings: PageSettings, geometry: PageGeometry): void {
    root.toggleAttribute('data-vertical', geometry.isVertical);
    root.toggleAttribute('data-rtl', geometry.isRtl && !geometry.isVertical);
    setVariables({
        font: getFontStack(settings.fontFamily),
        // A fixed-layout page is designed for the browser's default size.
        'font-size': `${geometry.isFixed ? 16 : settings.fontSize}px`,
        'line-spacing': settings.lineSpacing,
        alignment: settings.alignment,
        hyphens: settings.alignment === 'justify' ? 'auto' : 'manual',
        top: `${geometry.top}px`,
        side: `${geometry.sideMargin}px`,
        width: `${geometry.columnWidth}px`,
        height: `${geometry.columnHeight}px`,
        gap: `${geometry.columnGap}px`,
    });
}
