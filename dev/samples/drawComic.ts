import { buildComicPage } from '../fixtures/comicFile';
import { buildZip } from '../fixtures/epubBuilder';

type Color = readonly [red: number, green: number, blue: number];

const WIDTH = 600;
const HEIGHT = 900;
const PAGE_COUNT = 4;
const PANEL_COUNT = 3;
const GUTTER = 20;
const PANEL_HEIGHT = (HEIGHT - GUTTER) / PANEL_COUNT;
const HORIZON = 190;

const PAPER: Color = [250, 244, 230];
const INK: Color = [24, 20, 44];
const SUN: Color = [255, 238, 190];

function mixColors(from: Color, to: Color, fraction: number): Color {
    const weight = Math.max(0, Math.min(1, fraction));
    const mixChannel = (index: 0 | 1 | 2) => from[index] + (to[index] - from[index]) * weight;
    return [mixChannel(0), mixChannel(1), mixChannel(2)];
}

/** `time` runs from 0 (sunset) to 1 (night). A shape's weight is its signed distance in pixels. */
function shadePanel(x: number, y: number, time: number): Color {
    const zenith = mixColors([196, 84, 96], [16, 22, 60], time * 1.4);
    const glow = mixColors([252, 190, 104], [62, 78, 140], time * 1.2);
    const discX = time < 0.5 ? 400 : 170;
    const discY = HORIZON + 50 - Math.abs(time - 0.5) * 300;
    let color: Color;
    if (y < HORIZON) {
        color = mixColors(zenith, glow, y / HORIZON);
        color = mixColors(color, SUN, 42 - Math.hypot(x - discX, y - discY));
        const hillHeight = 46 * Math.sin((x - 430) / 70) + 5 * Math.sin(x / 13);
        if (x > 430)
            color = mixColors(color, mixColors(zenith, INK, 0.6), y - HORIZON + hillHeight);
    } else {
        const rippleWidth = Math.sin(y * 0.9) * (34 + 14 * Math.sin(y * 0.37));
        const reflection = Math.min(1, rippleWidth - Math.abs(x - discX));
        color = mixColors(
            mixColors(zenith, INK, 0.35),
            SUN,
            discY < HORIZON + 30 ? reflection * 0.7 : 0,
        );
    }
    const [boatX, boatY] = [x - 110 - time * 330, y - 222];
    const hull = Math.min(boatY, 14 - boatY, 42 - Math.abs(boatX) - boatY);
    const mainsail = Math.min(-4 - boatY, 2 - boatX, (boatY + 96) * 0.42 + boatX);
    const jib = Math.min(-4 - boatY, boatX - 5, (boatY + 84) * 0.4 - boatX + 5);
    return mixColors(mixColors(color, INK, hull), PAPER, Math.max(mainsail, jib));
}

function drawPage(pageIndex: number): Uint8Array {
    const image = buildComicPage(pageIndex, WIDTH, HEIGHT);
    for (let y = 0; y < HEIGHT; y++) {
        const panelIndex = pageIndex * PANEL_COUNT + Math.floor(y / PANEL_HEIGHT);
        const time = panelIndex / (PAGE_COUNT * PANEL_COUNT - 1);
        const panelY = (y % PANEL_HEIGHT) - GUTTER;
        // A BMP stores its rows from the bottom, and its channels as blue, green, red.
        const rowOffset = image.length - 3 * WIDTH * (y + 1);
        for (let x = 0; x < WIDTH; x++) {
            const isGutter = panelY < 0 || x < GUTTER || x >= WIDTH - GUTTER;
            const [red, green, blue] = isGutter ? PAPER : shadePanel(x, panelY, time);
            image[rowOffset + 3 * x] = blue;
            image[rowOffset + 3 * x + 1] = green;
            image[rowOffset + 3 * x + 2] = red;
        }
    }
    return image;
}

/** Returns a wordless CBZ in which a boat sails home from sunset to moonrise. */
export function drawComic(title: string, author: string): Uint8Array {
    const pages = Array.from({ length: PAGE_COUNT }, (_, index) => [
        `${index + 1}.bmp`,
        drawPage(index),
    ]);
    return buildZip({
        ...Object.fromEntries(pages),
        'ComicInfo.xml': `<ComicInfo><Title>${title}</Title><Writer>${author}</Writer></ComicInfo>`,
    });
}
