import { readFileSync } from 'node:fs';
import { resolveProjectPath } from '@webview/build/paths';

const FONT_PATH = 'node_modules/@expo-google-fonts/literata/600SemiBold/Literata_600SemiBold.ttf';

function repeat(count: number, draw: (index: number) => string): string {
    return Array.from({ length: count }, (_, index) => draw(index)).join('');
}

/** Returns a fixed pseudo-random number from 0 to 1, so that every build draws the same covers. */
function getNoise(seed: number): number {
    return Math.abs(Math.sin(seed * 12.9898) * 43758.5453) % 1;
}

function drawStars(count: number, height: number): string {
    return repeat(count, (index) => {
        const [x, y, size] = [1, 2, 3].map((axis) => getNoise(index * 3 + axis)) as [
            number,
            number,
            number,
        ];
        return `<circle cx="${x * 600}" cy="${y * height}" r="${0.8 + size * 1.4}" fill="#F4EBD3" opacity="${0.25 + size * 0.5}"/>`;
    });
}

interface Lettering {
    readonly titleLines: readonly string[];
    readonly titleSize: number;
    readonly titleY: number;
    readonly titleColor: string;
    readonly author: string;
    readonly authorColor: string;
}

/** Returns a 600 by 900 SVG. An SVG shown as an image loads no file, so the font is embedded. */
function composeCover(artwork: string, lettering: Lettering): string {
    const { titleLines, titleSize, titleY, titleColor, author, authorColor } = lettering;
    const font = readFileSync(resolveProjectPath(FONT_PATH)).toString('base64');
    const title = titleLines.map(
        (line, index) =>
            `<text x="300" y="${titleY + index * titleSize * 1.08}" font-size="${titleSize}" fill="${titleColor}">${line}</text>`,
    );
    return `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="900" viewBox="0 0 600 900">
<style>@font-face { font-family: Cover; src: url(data:font/ttf;base64,${font}) } text { font-family: Cover, serif; text-anchor: middle }</style>
${artwork}${title.join('')}
<text x="303" y="848" font-size="30" letter-spacing="6" fill="${authorColor}">${author.toUpperCase()}</text></svg>`;
}

export function drawSaltFlatCover(author: string): string {
    const skyColors = ['#B8452B', '#C65A30', '#D4733A', '#E08F4C', '#EAAE68'];
    const sky = skyColors.map(
        (color, index) =>
            `<rect y="${index ? 270 + index * 60 : 0}" width="600" height="600" fill="${color}"/>`,
    );
    const posts = repeat(7, (index) => {
        const scale = 0.62 ** index;
        const [x, y] = [330 - 240 * scale, 572 + 210 * scale];
        return `<g transform="translate(${x} ${y}) scale(${scale})"><path d="M0 0l-90 60h14L8 0z" fill="#D9C7A6"/><path d="M-4 0v-330h9V0zM-36 -280h73v7h-73z" fill="#3A2219"/></g>`;
    });
    const artwork = `${sky.join('')}<circle cx="390" cy="540" r="112" fill="#FBF0D4"/>
<rect y="570" width="600" height="330" fill="#F5ECD9"/>
${repeat(7, (index) => `<rect x="${290 + index * 11}" y="${582 + index * index * 3 + index * 9}" width="${200 - index * 22}" height="4" rx="2" fill="#EAC88F"/>`)}${posts}
<g fill="#3A2219" transform="translate(270 715)"><circle cx="62" cy="-82" r="8"/><path d="M54 -72h16l7 46h-8l3 26h-6l-5 -24l-7 24h-6l5 -26h-6z"/><path d="M-52 -48h56l14 -18l-1 -14l7 12l16 16l-4 7l-13 -5l-13 22l2 28h-6l-5 -24h-38l-7 24h-6l1 -30l-7 12z"/><rect x="-38" y="-62" width="30" height="18" rx="5"/></g>`;
    return composeCover(artwork, {
        titleLines: ['The Salt', 'Road'],
        titleSize: 104,
        titleY: 160,
        titleColor: '#FBF0D4',
        author,
        authorColor: '#3A2219',
    });
}

export function drawJarCover(author: string): string {
    const rain = repeat(18, (index) => {
        const [x, y] = [
            222 + (index % 6) * 32,
            585 + Math.floor(index / 6) * 48 + (index % 2) * 16,
        ];
        return `<path d="M${x} ${y}l-7 24" stroke="#8FD0CB" stroke-width="6" stroke-linecap="round"/>`;
    });
    const artwork = `<rect width="600" height="900" fill="#EFC75E"/>
<rect x="22" y="22" width="556" height="856" fill="none" stroke="#1F4A4D" stroke-width="3"/>
<path d="M215 385h170v22q60 18 60 80v235q0 48 -48 48h-194q-48 0 -48 -48v-235q0 -62 60 -80z" fill="#1F4A4D"/>
<rect x="200" y="348" width="200" height="36" rx="9" fill="#B8452B"/><circle cx="360" cy="485" r="40" fill="#EFC75E"/>
<path d="M232 565a34 34 0 0 1 2 -68a54 54 0 0 1 102 -8a38 38 0 1 1 22 76z" fill="#FBF4E2"/>${rain}
<path d="M180 500v190" stroke="#FBF4E2" stroke-width="7" stroke-linecap="round" opacity="0.3"/>`;
    return composeCover(artwork, {
        titleLines: ['The Keeper', 'of Small', 'Weather'],
        titleSize: 78,
        titleY: 130,
        titleColor: '#1F4A4D',
        author,
        authorColor: '#1F4A4D',
    });
}

export function drawFerryCover(author: string): string {
    const windows = (count: number, x: number, y: number) =>
        repeat(
            count,
            (index) =>
                `<rect x="${x + index * 24}" y="${y}" width="12" height="11" rx="2" fill="#F6C65B"/>`,
        );
    const reflection = repeat(10, (index) => {
        const width = 70 + getNoise(index + 40) * 190 - index * 5;
        return `<rect x="${300 - width / 2 + (getNoise(index + 9) - 0.5) * 50}" y="${636 + index * 16}" width="${width}" height="5" rx="2.5" fill="#F4EBD3" opacity="${0.8 - index * 0.07}"/>`;
    });
    const artwork = `<rect width="600" height="900" fill="#1B2F55"/>${drawStars(70, 600)}
<circle cx="300" cy="505" r="190" fill="#F4EBD3" opacity="0.08"/><circle cx="300" cy="505" r="155" fill="#F4EBD3"/>
<rect y="620" width="600" height="280" fill="#0E1A33"/>${reflection}
<path d="M105 575h400l-36 47h-346zM150 542h280l20 34h-300zM190 512h195l14 31h-209zM250 512l-8 -52h40l10 52zM360 512v-75h4v75z" fill="#0E1A33"/>
${windows(11, 166, 553)}${windows(7, 208, 522)}<path d="M244 472h40l3 13h-41z" fill="#C8502F"/>`;
    return composeCover(artwork, {
        titleLines: ['Night', 'Ferry'],
        titleSize: 116,
        titleY: 150,
        titleColor: '#F4EBD3',
        author,
        authorColor: '#F6C65B',
    });
}

const SEASON_COLORS = ['#DDE8DF', '#A9CE7C', '#5E9B57', '#EDB94E', '#D9703A'];

function drawBranch(x: number, y: number, angle: number, depth: number, seed: number): string {
    if (depth === 0) {
        const season = Math.floor(((x - 70 + (getNoise(seed) - 0.5) * 90) / 460) * 5);
        const color = SEASON_COLORS[Math.max(0, Math.min(4, season))];
        return `<circle cx="${x}" cy="${y}" r="${7 + getNoise(seed + 1) * 9}" fill="${color}" opacity="0.92"/>`;
    }
    const length = (22 + depth * 10) * (0.75 + getNoise(seed) * 0.4);
    const [endX, endY] = [x + Math.sin(angle) * length, y - Math.cos(angle) * length];
    const children = repeat(2, (side) => {
        const childSeed = seed * 2 + side;
        const turn = (side ? 1 : -1) * (0.26 + getNoise(childSeed + 7) * 0.3);
        return drawBranch(endX, endY, angle + turn, depth - 1, childSeed);
    });
    return `<path d="M${x} ${y}L${endX} ${endY}" stroke="#EFE6CF" stroke-width="${depth ** 1.5}" stroke-linecap="round"/>${children}`;
}

export function drawTreeCover(author: string): string {
    const artwork = `<rect width="600" height="900" fill="#24402F"/>${drawBranch(305, 765, -0.04, 7, 1)}
<path d="M0 790q300 -62 600 0v110h-600z" fill="#EFE6CF"/>`;
    return composeCover(artwork, {
        titleLines: ['A Year of', 'One Tree'],
        titleSize: 96,
        titleY: 150,
        titleColor: '#EFE6CF',
        author,
        authorColor: '#24402F',
    });
}
