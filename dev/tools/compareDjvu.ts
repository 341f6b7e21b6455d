// Compares the pages of every DjVu file below a directory with those that DjVuLibre's ddjvu renders.
// Usage: npx tsx dev/tools/compareDjvu.ts <directory> [maximum pages per file]
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createDjvuSource } from '@dev/testing/djvuSource';
import { openDjvuDocument } from '@webview/converter/formats/djvu/djvuDocument';
import type { RenderedPage } from '@webview/converter/formats/djvu/renderPage';

// Mean absolute difference per channel, out of 255. The two decoders scale layers differently.
const MAX_SCALED_DIFFERENCE = 1;

function renderReferencePage(filePath: string, pageIndex: number, page: RenderedPage) {
    const options = ['-format=ppm', `-page=${pageIndex + 1}`];
    // Given -subsample, ddjvu rounds an odd side down and then rescales the page.
    if (page.reduction > 1) options.push(`-size=${page.width}x${page.height}`, '-aspect=no');
    else options.push('-subsample=1');
    const ppm = execFileSync('ddjvu', [...options, filePath], { maxBuffer: 2 ** 28 });
    const [header, width, height] = /^P6\s(\d+) (\d+)\s255\s/.exec(ppm.toString('latin1', 0, 32))!;
    return { width: Number(width), height: Number(height), channels: ppm.subarray(header.length) };
}

function measureDifference(page: RenderedPage, reference: ReturnType<typeof renderReferencePage>) {
    if (page.width !== reference.width || page.height !== reference.height) return Infinity;
    const channels = new Uint8Array(page.pixels.buffer);
    let sum = 0;
    for (let index = 0; index < page.pixels.length; index++) {
        for (let channel = 0; channel < 3; channel++) {
            sum += Math.abs(
                channels[4 * index + channel]! - reference.channels[3 * index + channel]!,
            );
        }
    }
    return sum / reference.channels.length;
}

/** Compares up to `maxPageCount` evenly spaced pages. Returns whether all of them match. */
async function compareFile(filePath: string, maxPageCount: number): Promise<boolean> {
    const djvu = await openDjvuDocument(createDjvuSource(readFileSync(filePath)));
    const comparedCount = Math.min(djvu.pageCount, maxPageCount);
    const mismatches: string[] = [];
    let maxDifference = 0;
    let renderMs = 0;
    for (let index = 0; index < comparedCount; index++) {
        const pageIndex = Math.floor(((index + 0.5) * djvu.pageCount) / comparedCount);
        const startedAt = performance.now();
        const page = await djvu.renderPage(pageIndex);
        renderMs += performance.now() - startedAt;
        const reference = renderReferencePage(filePath, pageIndex, page);
        const difference = measureDifference(page, reference);
        const isExact = page.isBitonal && page.reduction === 1;
        if (difference > (isExact ? 0 : MAX_SCALED_DIFFERENCE)) mismatches.push(`${pageIndex + 1}`);
        maxDifference = Math.max(maxDifference, difference);
    }
    console.log(
        `${mismatches.length === 0 ? 'ok' : `MISMATCH on page ${mismatches.join(', ')}`}`,
        `${path.basename(filePath)}: ${comparedCount} pages,`,
        `difference up to ${maxDifference.toFixed(3)}, ${Math.round(renderMs / comparedCount)} ms a page`,
    );
    return mismatches.length === 0;
}

async function compareDirectory(directory: string | undefined, maxPageCount: number) {
    if (!directory) throw new Error('usage: compareDjvu.ts <directory> [maximum pages per file]');
    const fileNames = readdirSync(directory, { recursive: true, encoding: 'utf8' }).filter((name) =>
        /.\.djvu?$/i.test(name),
    );
    if (fileNames.length === 0) throw new Error(`directory ${directory} has no DjVu file`);
    for (const fileName of fileNames) {
        const matches = await compareFile(path.join(directory, fileName), maxPageCount).catch(
            (error: unknown) => console.log(`FAILED ${fileName}: ${String(error)}`),
        );
        if (!matches) process.exitCode = 1;
    }
}

void compareDirectory(process.argv[2], Number(process.argv[3] ?? Infinity));
