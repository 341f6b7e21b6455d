import { escapeHtml } from '../../text/escapeHtml';
import { findChildren } from '../reflowable/markup';
import { getRelationshipId } from '../reflowable/officePackage';
import { listParagraphs, renderParagraphs, renderRuns } from './renderText';
import type { OfficePackage, Relationship } from '../reflowable/officePackage';

const TITLE_PLACEHOLDER = 'ph[type="title"], ph[type="ctrTitle"]';
const FOOTER_PLACEHOLDER = 'ph[type="sldNum"], ph[type="dt"], ph[type="ftr"], ph[type="hdr"]';
const BODY_PLACEHOLDER = 'ph:not([type]), ph[type="body"], ph[type="obj"]';

function renderTable(table: Element, relationships: readonly Relationship[]): string {
    const rows = findChildren(table, 'tr').map((row) => {
        const cells = findChildren(row, 'tc')
            .filter((cell) => !cell.matches('[hMerge="1"], [vMerge="1"]'))
            .map((cell) => {
                const getSpan = (name: string) => Number(cell.getAttribute(name)) || 1;
                const lines = listParagraphs(cell).map((paragraph) =>
                    renderRuns(paragraph, relationships),
                );
                return `<td colspan="${getSpan('gridSpan')}" rowspan="${getSpan('rowSpan')}">${lines.join('<br>')}</td>`;
            });
        return `<tr>${cells.join('')}</tr>`;
    });
    return `<table>${rows.join('')}</table>`;
}

/** Renders a chart as its title and a table of its values, with a column for each series. */
function renderChart(chart: Element): string {
    const series = Array.from(chart.querySelectorAll('ser'));
    const renderCell = (value: Element | null) =>
        `<td>${escapeHtml(value?.textContent ?? '')}</td>`;
    const header = series.map((item) => renderCell(item.querySelector(':scope > tx v'))).join('');
    const rows = Array.from(series[0]?.querySelectorAll('cat pt') ?? [], (category) => {
        const selector = `val pt[idx="${Number(category.getAttribute('idx'))}"] > v`;
        const values = series.map((item) => renderCell(item.querySelector(selector))).join('');
        return `<tr>${renderCell(category.querySelector('v'))}${values}</tr>`;
    });
    const title = chart.querySelector('chart > title');
    const table =
        rows.length > 0 ? `<table><tr><td></td>${header}</tr>${rows.join('')}</table>` : '';
    return (title ? renderParagraphs(title, []) : '') + table;
}

async function renderShape(
    shape: Element,
    relationships: readonly Relationship[],
    officePackage: OfficePackage,
): Promise<string> {
    function findTarget(selector: string, attribute: string): string | undefined {
        const targetId = getRelationshipId(shape.querySelector(selector), attribute);
        return relationships.find(({ id }) => id === targetId)?.target;
    }

    const table = shape.querySelector('tbl');
    if (table) return renderTable(table, relationships);
    const chartPath = findTarget('chart', 'id');
    if (officePackage.hasPart(chartPath))
        return renderChart(await officePackage.readXml(chartPath));
    const diagramPath = findTarget('relIds', 'dm');
    if (officePackage.hasPart(diagramPath))
        return renderParagraphs(await officePackage.readXml(diagramPath), [], true);

    const imagePath = shape.localName === 'pic' ? findTarget('blip', 'embed') : undefined;
    if (imagePath) {
        const description = shape.querySelector('cNvPr')?.getAttribute('descr') ?? '';
        return `<figure><img src="${escapeHtml(imagePath)}" alt="${escapeHtml(description)}"></figure>`;
    }
    return renderParagraphs(shape, relationships, shape.querySelector(BODY_PLACEHOLDER) !== null);
}

async function renderSpeakerNotes(
    relationships: readonly Relationship[],
    officePackage: OfficePackage,
): Promise<string> {
    const path = relationships.find(({ type }) => type === 'notesSlide')?.target;
    if (!officePackage.hasPart(path)) return '';
    const html = Array.from((await officePackage.readXml(path)).querySelectorAll('sp'))
        .filter((shape) => !shape.querySelector(`${FOOTER_PLACEHOLDER}, fld[type="slidenum"]`))
        .map((shape) => renderParagraphs(shape, []))
        .join('');
    return html && `<hr><blockquote>${html}</blockquote>`;
}

/** Renders a slide as flowing text: its title, its other shapes in order, then the speaker's notes. */
export async function renderSlide(
    officePackage: OfficePackage,
    path: string,
    slideNumber: number,
): Promise<string> {
    const slide = await officePackage.readXml(path);
    const relationships = await officePackage.readRelationships(path);
    // Choice and Fallback hold the same content, and only Fallback is limited to the standard.
    slide
        .querySelectorAll('AlternateContent:has(> Fallback) > Choice')
        .forEach((choice) => choice.remove());

    const titleShape = slide.querySelector(TITLE_PLACEHOLDER)?.closest('sp');
    const title = (titleShape ? listParagraphs(titleShape) : []).map((paragraph) =>
        renderRuns(paragraph, relationships),
    );
    let html = `<h2>${title.join(' <br>') || `Slide ${slideNumber}`}</h2>`;
    for (const shape of slide.querySelectorAll('sp, pic, graphicFrame')) {
        if (shape === titleShape || shape.querySelector(FOOTER_PLACEHOLDER)) continue;
        html += await renderShape(shape, relationships, officePackage);
    }
    return html + (await renderSpeakerNotes(relationships, officePackage));
}
