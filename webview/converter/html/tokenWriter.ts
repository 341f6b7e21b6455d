import { IMAGE_CHARACTER } from '@/domain/content';
import { findCutOffset, removeUnstorableCharacters } from '../text/cleanText';
import type { TextToken, Token } from './tokens';

/** A segment can end only between tokens, so long text becomes several. */
const MAX_TEXT_TOKEN_LENGTH = 2_000;

const COLLAPSIBLE_PATTERN = / [ \t\n\r\f]+|[\t\n\r\f][ \t\n\r\f]*/g;
// Chinese and Japanese have no spaces, so a line break in their source is not one.
const CJK_LINE_BREAK_PATTERN =
    /([\u3001-\u30ff\u4e00-\u9fff\uff01-\uff60])\n[ \t]*(?=[\u3001-\u30ff\u4e00-\u9fff\uff01-\uff60])/g;

/** Collects tokens while normalising whitespace as a browser displays it. */
export class TokenWriter {
    readonly tokens: Token[] = [];
    /** The length of the plain text so far. */
    offset = 0;
    private lastCharacter = '\n';
    private lastTextToken: TextToken | null = null;

    writeText(source: string): void {
        const text = removeUnstorableCharacters(source)
            .replace(CJK_LINE_BREAK_PATTERN, '$1')
            .replace(COLLAPSIBLE_PATTERN, ' ');
        const followsSpace = this.lastCharacter === ' ' || this.lastCharacter === '\n';
        this.appendText(followsSpace && text.startsWith(' ') ? text.slice(1) : text);
    }

    writePreformattedText(source: string): void {
        const text = removeUnstorableCharacters(source).replace(/\r\n?|\f/g, '\n');
        for (const line of text.split(/(?<=\n)/)) this.appendText(line);
    }

    writeImage(html: string): void {
        this.tokens.push({ kind: 'image', html });
        this.offset += 1;
        this.lastCharacter = IMAGE_CHARACTER;
    }

    /** Ends the text with one line feed. It replaces a trailing space, so no offset moves. */
    endLine(): void {
        if (this.lastCharacter === ' ' && this.lastTextToken)
            this.lastTextToken.text = `${this.lastTextToken.text.slice(0, -1)}\n`;
        else if (this.lastCharacter !== '\n') this.appendText('\n');
        this.lastCharacter = '\n';
    }

    getText(firstTokenIndex = 0): string {
        let text = '';
        for (const token of this.tokens.slice(firstTokenIndex)) {
            if (token.kind === 'text') text += token.text;
            else if (token.kind === 'image') text += IMAGE_CHARACTER;
        }
        return text;
    }

    private appendText(text: string): void {
        for (let start = 0; start < text.length;) {
            const maxOffset = start + MAX_TEXT_TOKEN_LENGTH;
            const end = maxOffset < text.length ? findCutOffset(text, start, maxOffset) : maxOffset;
            this.lastTextToken = { kind: 'text', text: text.slice(start, end) };
            this.tokens.push(this.lastTextToken);
            start = end;
        }
        this.offset += text.length;
        this.lastCharacter = text.at(-1) ?? this.lastCharacter;
    }
}
