import { buildTextModel, type TextModel, type TextUnit } from '../../shared/textModel';
import { findFirstIndex } from '../binarySearch';
import { findWideTableRowRect } from './wideTables';

/** Offsets into a section's text. `end` is excluded. */
export interface OffsetRange {
    readonly start: number;
    readonly end: number;
}

export interface RenderedCharacter {
    readonly offset: number;
    readonly rect: DOMRect;
}

/** Maps between offsets into the plain text of `root`, DOM positions and positions on screen. */
export class SectionText {
    readonly text: string;
    private readonly units: TextModel['units'];
    private readonly probe = new Range();
    private readonly renderedRange: OffsetRange;

    /** Only the characters in `excerpt`, if there is one, are looked for on screen. */
    constructor(root: Element, excerpt: OffsetRange | null) {
        ({ text: this.text, units: this.units } = buildTextModel(root));
        this.renderedRange = excerpt ?? { start: 0, end: this.text.length };
    }

    /** `offset` must be within the text. */
    findUnit(offset: number): TextUnit {
        return this.units[this.findUnitIndex(offset)]!;
    }

    /** `startOffset` must be below `endOffset`, and both within the text. */
    createRange(startOffset: number, endOffset: number, range = new Range()): Range {
        const first = this.findUnit(startOffset);
        const last = this.findUnit(endOffset - 1);
        if (first.node instanceof Text) range.setStart(first.node, startOffset - first.offset);
        else range.setStartBefore(first.node);
        if (last.node instanceof Text) range.setEnd(last.node, endOffset - last.offset);
        else range.setEndAfter(last.node);
        return range;
    }

    /** Returns the rendered text between two offsets, as one range for each text node. */
    listTextRanges(fromOffset: number, toOffset: number): Range[] {
        const ranges: Range[] = [];
        const endOffset = Math.min(toOffset, this.renderedRange.end);
        for (let offset = Math.max(fromOffset, this.renderedRange.start); offset < endOffset;) {
            const index = this.findUnitIndex(offset);
            const nextOffset = Math.min(endOffset, this.units[index + 1]?.offset ?? endOffset);
            if (this.units[index]!.node instanceof Text)
                ranges.push(this.createRange(offset, nextOffset));
            offset = nextOffset;
        }
        return ranges;
    }

    /** Returns the offset of a DOM position. One outside `root` gives the nearer end of the text. */
    getOffset(node: Node, nodeOffset: number): number {
        this.probe.setStart(node, nodeOffset);
        this.probe.collapse(true);
        const index = findFirstIndex(this.units.length, (unitIndex) => {
            const unitNode = this.units[unitIndex]!.node;
            return unitNode === node || this.probe.comparePoint(unitNode, 0) >= 0;
        });
        const unit = this.units[index];
        if (!unit) return this.text.length;
        return unit.node === node && node instanceof Text ? unit.offset + nodeOffset : unit.offset;
    }

    /** Returns the first character from `fromOffset` on that takes up space. */
    findRenderedCharacter(fromOffset: number): RenderedCharacter | null {
        const offset = Math.max(fromOffset, this.renderedRange.start);
        for (let index = this.findUnitIndex(offset); index < this.units.length; index++) {
            const unit = this.units[index]!;
            if (unit.offset >= this.renderedRange.end) break;
            const endOffset = this.units[index + 1]?.offset ?? this.text.length;
            for (let current = Math.max(offset, unit.offset); current < endOffset; current++) {
                const rect = this.measureCharacter(current);
                if (rect) return { offset: current, rect: findWideTableRowRect(unit.node) ?? rect };
                // Skips hidden text at once rather than by character.
                if (unit.node.parentElement?.checkVisibility?.() === false) break;
            }
        }
        return null;
    }

    /**
     * Returns the offset of the first character whose rectangle satisfies `predicate`, which must be
     * monotonic in reading order. Returns where the rendered text starts if all do, and the text's
     * length if none does.
     */
    findFirstOffset(predicate: (rect: DOMRect) => boolean): number {
        const firstOffset = findFirstIndex(this.text.length, (offset) => {
            const character = this.findRenderedCharacter(offset);
            return !character || predicate(character.rect);
        });
        const character = this.findRenderedCharacter(firstOffset);
        if (!character) return this.text.length;
        return firstOffset === 0 ? this.renderedRange.start : character.offset;
    }

    private findUnitIndex(offset: number): number {
        const nextIndex = findFirstIndex(
            this.units.length,
            (index) => this.units[index]!.offset > offset,
        );
        return Math.max(0, nextIndex - 1);
    }

    private measureCharacter(offset: number): DOMRect | undefined {
        const character = String.fromCodePoint(this.text.codePointAt(offset)!);
        // White space may hang in the gap between columns, and the rest belong to the character before.
        if (/[\s\p{M}\p{Cf}\p{Cs}]/u.test(character)) return undefined;
        const range = this.createRange(offset, offset + character.length, this.probe);
        // After a hyphenated line break, the first rectangle is the hyphen on the previous line.
        return [...range.getClientRects()].reverse().find((rect) => rect.width && rect.height);
    }
}
