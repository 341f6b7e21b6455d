export interface ParagraphFormat {
    readonly headingLevel?: number;
    readonly alignment?: 'center' | 'right';
    readonly isInTable?: boolean;
}

/** Assembles HTML from RTF's marks, which come at the end of each paragraph, cell and row. */
export class HtmlWriter {
    private readonly blocks: string[] = [];
    private rows: string[] = [];
    private cells: string[] = [];
    private cellLines: string[] = [];
    private inlineHtml = '';
    private openTags: readonly string[] = [];

    /** Appends `html` inside the elements `tags`, such as `em` or `a href="…"`. */
    appendInline(html: string, tags: readonly string[]): void {
        if (tags.join() !== this.openTags.join()) {
            const closingTags = this.openTags.map((tag) => `</${tag.split(' ')[0]}>`).reverse();
            this.inlineHtml += closingTags.join('') + tags.map((tag) => `<${tag}>`).join('');
            this.openTags = tags;
        }
        this.inlineHtml += html;
    }

    endParagraph({ headingLevel, alignment, isInTable }: ParagraphFormat): void {
        this.appendInline('', []);
        const html = this.inlineHtml.trim();
        this.inlineHtml = '';
        if (isInTable) {
            if (html) this.cellLines.push(html);
            return;
        }
        this.endTable();
        const tag = headingLevel ? `h${headingLevel}` : 'p';
        const style = alignment ? ` style="text-align:${alignment};text-indent:0"` : '';
        if (html) this.blocks.push(`<${tag}${style}>${html}</${tag}>`);
    }

    endCell(): void {
        this.endParagraph({ isInTable: true });
        this.cells.push(`<td>${this.cellLines.join('<br>')}</td>`);
        this.cellLines = [];
    }

    endRow(): void {
        if (this.cellLines.length > 0) this.endCell();
        if (this.cells.length > 0) this.rows.push(`<tr>${this.cells.join('')}</tr>`);
        this.cells = [];
    }

    finish(): string {
        this.endParagraph({});
        return this.blocks.join('');
    }

    private endTable(): void {
        if (this.cellLines.length > 0 || this.cells.length > 0) {
            this.cells.push(...this.cellLines.splice(0).map((line) => `<td>${line}</td>`));
            this.endRow();
        }
        if (this.rows.length > 0) this.blocks.push(`<table>${this.rows.join('')}</table>`);
        this.rows = [];
    }
}
