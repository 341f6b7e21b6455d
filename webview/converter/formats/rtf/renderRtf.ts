import { fromByteString } from '../../text/byteString';
import { escapeHtml } from '../../text/escapeHtml';
import { applyControlWord, createDefaultFormatting } from './formatting';
import { HtmlWriter } from './htmlWriter';
import { findControlWord, findGroup, getDestination, isControlWord, joinText } from './parseGroups';
import type { Formatting } from './formatting';
import type { RtfHeader } from './header';
import type { ControlWord, RtfNode } from './parseGroups';

const SKIPPED_DESTINATION =
    /^(?:fonttbl|colortbl|stylesheet|info|(?:header|footer)[lrf]?|listtable|listoverridetable|nonshppict|shprslt|sp|pn|xe|tc|nonesttables|NeXTGraphic)$/;
/** Destinations marked `\*` are skipped, except these, which hold content. */
const CONTENT_DESTINATION = /^(?:shppict|shpinst|footnote|bkmkstart|ud|do)$/;

const HTML_BY_CONTROL_WORD = new Map(
    Object.entries({
        line: '<br>',
        tab: ' ',
        emdash: '—',
        endash: '–',
        emspace: '\u2003',
        enspace: '\u2002',
        bullet: '•',
        lquote: '‘',
        rquote: '’',
        ldblquote: '“',
        rdblquote: '”',
        zwj: '\u200d',
        zwnj: '\u200c',
        '~': '\u00a0',
        _: '\u2011',
        nestcell: ' ',
        nestrow: '<br>',
    }),
);

interface RenderContext {
    readonly header: RtfHeader;
    readonly writer: HtmlWriter;
    readonly notes: string[];
    /** Each `pict` group, by the path that its `img` element names. */
    readonly pictures: Map<string, RtfNode[]>;
}

function appendHtml(
    html: string,
    { tags, href, isHidden }: Formatting,
    { writer }: RenderContext,
): void {
    if (html && !isHidden)
        writer.appendInline(html, href ? [`a href="${escapeHtml(href)}"`, ...tags] : tags);
}

function decodeBytes(bytes: string, font: number, header: RtfHeader): string {
    if (!/[\x80-\xff]/.test(bytes)) return bytes;
    if (header.symbolFonts.has(font) && bytes.trim().length === 1) return '•';
    return (header.decoderByFont.get(font) ?? header.defaultDecoder).decode(fromByteString(bytes));
}

function renderControlWord(
    { word, parameter = 0 }: ControlWord,
    formatting: Formatting,
    context: RenderContext,
): void {
    if (word === 'par' || word === 'sect' || word === 'page')
        context.writer.endParagraph(formatting.paragraph);
    else if (word === 'cell') context.writer.endCell();
    else if (word === 'row') context.writer.endRow();
    else if (word === 'u')
        appendHtml(
            escapeHtml(String.fromCharCode(parameter)).replace(/[\uf0a7\uf0b7]/, '•'),
            formatting,
            context,
        );
    else appendHtml(HTML_BY_CONTROL_WORD.get(word) ?? '', formatting, context);
}

function renderNodes(
    nodes: readonly RtfNode[],
    inheritedFormatting: Formatting,
    context: RenderContext,
): void {
    let formatting = inheritedFormatting;
    let skipLength = 0;
    for (const node of nodes) {
        if (typeof node === 'string') {
            const text = decodeBytes(node.slice(skipLength), formatting.font, context.header);
            appendHtml(escapeHtml(text), formatting, context);
        } else if (Array.isArray(node)) {
            renderGroup(node, formatting, context);
        } else {
            formatting = applyControlWord(formatting, node, context.header);
            renderControlWord(node, formatting, context);
        }
        skipLength = isControlWord(node) && node.word === 'u' ? formatting.fallbackLength : 0;
    }
}

function findHyperlink(field: RtfNode[]): string | undefined {
    const instruction = joinText(findGroup(field, 'fldinst')?.flat() ?? []);
    const [, bookmarkSwitch, target] = /HYPERLINK\s+(\\l\s+)?"([^"]+)"/.exec(instruction) ?? [];
    return bookmarkSwitch ? `#${target}` : target;
}

function renderFootnote(group: RtfNode[], formatting: Formatting, context: RenderContext): void {
    const writer = new HtmlWriter();
    const noteNumber = context.notes.push('');
    renderNodes(group, { ...formatting, tags: [], paragraph: {} }, { ...context, writer });
    context.notes[noteNumber - 1] = `<li id="note-${noteNumber}">${writer.finish()}</li>`;
    context.writer.appendInline(
        `<a role="doc-noteref" href="#note-${noteNumber}">${noteNumber}</a>`,
        ['sup'],
    );
}

function renderGroup(group: RtfNode[], formatting: Formatting, context: RenderContext): void {
    const destination = getDestination(group) ?? '';
    const isOptional = isControlWord(group[0]) && group[0].word === '*';
    if (isOptional ? !CONTENT_DESTINATION.test(destination) : SKIPPED_DESTINATION.test(destination))
        return;

    if (destination === 'pict') {
        if (!findControlWord(group, 'pngblip') && !findControlWord(group, 'jpegblip')) return;
        const path = `picture-${context.pictures.size}`;
        context.pictures.set(path, group);
        appendHtml(`<img src="${path}">`, formatting, context);
    } else if (destination === 'footnote') {
        renderFootnote(group, formatting, context);
    } else if (destination === 'bkmkstart') {
        appendHtml(`<a id="${escapeHtml(joinText(group).trim())}"></a>`, formatting, context);
    } else if (destination === 'upr') {
        renderNodes(findGroup(group, 'ud') ?? [], formatting, context);
    } else {
        renderNodes(
            group,
            destination === 'field' ? { ...formatting, href: findHyperlink(group) } : formatting,
            context,
        );
    }
}

/** Renders `nodes` as HTML, followed by their footnotes. Adds their images to `pictures`. */
export function renderRtf(
    nodes: readonly RtfNode[],
    header: RtfHeader,
    pictures = new Map<string, RtfNode[]>(),
): string {
    const context: RenderContext = { header, writer: new HtmlWriter(), notes: [], pictures };
    renderNodes(nodes, createDefaultFormatting(header), context);
    const notes = context.notes.join('');
    return context.writer.finish() + (notes && `<hr><ol>${notes}</ol>`);
}
