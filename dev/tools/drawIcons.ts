// Usage: npx tsx dev/tools/drawIcons.ts. Draws the icons and the splash images in assets/.
import { chromium } from '@playwright/test';
import { resolveProjectPath } from '@webview/build/paths';
import { getChromiumLaunchOptions } from '../node/chromium';

const SIZE = 1024;
const PAPER = '#F5F0E6';

/** A leaf that is also a page: its veins are lines of text, and its stem ends in a drop of ink. */
function drawLeaf(inkColor: string, accentColor: string, scale: number): string {
    const veins = [
        [-150, 62, 44],
        [-80, 108, 92],
        [-10, 132, 118],
        [60, 120, 132],
        [130, 78, 60],
    ].map(
        ([y = 0, leftLength = 0, rightLength = 0]) =>
            `M-40 ${y}H${-leftLength - 8} M40 ${y}H${rightLength + 8}`,
    );
    return `
        <mask id="cutouts" maskUnits="userSpaceOnUse" x="-512" y="-512" width="1024" height="1024">
            <rect x="-512" y="-512" width="1024" height="1024" fill="white" />
            <path d="M0 -226V300 ${veins.join(' ')}" stroke="black" stroke-width="20" stroke-linecap="round" />
        </mask>
        <g transform="translate(512 512) scale(${scale}) rotate(32) translate(0 -24)">
            <path d="M0 -376C118 -282 214 -150 214 8C214 148 118 240 0 276C-118 240 -214 148 -214 8C-214 -150 -118 -282 0 -376Z" fill="${inkColor}" mask="url(#cutouts)" />
            <path d="M0 268C8 318 36 350 36 384A36 36 0 0 1 -36 384C-36 350 -8 318 0 268Z" fill="${accentColor}" />
        </g>`;
}

// Android masks an adaptive icon to its middle 61%.
const IMAGES = {
    'icon.png': `<rect width="${SIZE}" height="${SIZE}" fill="${PAPER}" />${drawLeaf('#1C1917', '#9A4A24', 1)}`,
    'adaptive-icon.png': drawLeaf('#1C1917', '#9A4A24', 0.68),
    'splash-light.png': drawLeaf('#1C1917', '#9A4A24', 1),
    'splash-dark.png': drawLeaf(PAPER, '#E0A072', 1),
};

async function drawIcons(): Promise<void> {
    const browser = await chromium.launch(getChromiumLaunchOptions());
    const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
    for (const [fileName, content] of Object.entries(IMAGES)) {
        await page.setContent(
            `<body style="margin: 0"><svg width="${SIZE}" height="${SIZE}" style="display: block">${content}</svg>`,
        );
        await page.screenshot({
            path: resolveProjectPath('assets', fileName),
            omitBackground: true,
        });
    }
    await browser.close();
}

void drawIcons();
