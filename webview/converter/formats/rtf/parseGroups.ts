import { AppError } from '@/domain/errors';

const MAX_GROUP_DEPTH = 500;
// A control word, a hex escape, a control symbol, a brace, line breaks, or a run of text.
const TOKEN =
    /\\([a-zA-Z]{1,32})(-?\d{1,10})? ?|\\'([\da-fA-F]{2})|\\([^])|([{}])|[\r\n\0]+|([^\\{}\r\n\0]+)/y;
const ESCAPED_LITERALS = '\\{}';

export interface ControlWord {
    readonly word: string;
    readonly parameter?: number;
}

/** A string holds undecoded bytes, one in each character. An array is a group. */
export type RtfNode = string | ControlWord | RtfNode[];

export function isControlWord(node: RtfNode | undefined): node is ControlWord {
    return typeof node === 'object' && !Array.isArray(node);
}

/** Returns the first control word of a group, after any `\*`. */
export function getDestination(group: readonly RtfNode[]): string | undefined {
    return group
        .slice(0, 2)
        .filter(isControlWord)
        .find(({ word }) => word !== '*')?.word;
}

export function findControlWord(group: readonly RtfNode[], word: string): ControlWord | undefined {
    return group.filter(isControlWord).find((node) => node.word === word);
}

export function findGroup(parent: readonly RtfNode[], destination: string): RtfNode[] | undefined {
    return parent
        .filter((node) => Array.isArray(node))
        .find((group) => getDestination(group) === destination);
}

/** Returns the undecoded text that is directly in `group`. */
export function joinText(group: readonly RtfNode[]): string {
    return group.filter((node) => typeof node === 'string').join('');
}

function appendText(group: RtfNode[], text: string): void {
    const last = group.at(-1);
    if (typeof last === 'string') group[group.length - 1] = last + text;
    else group.push(text);
}

/** Parses `source`, which holds one byte in each character, and returns its outer group. */
export function parseGroups(source: string): RtfNode[] {
    const start = source.indexOf('{\\rtf');
    if (start < 0) throw new AppError('fileDamaged', 'The RTF signature is missing');
    const parents: RtfNode[][] = [];
    let group: RtfNode[] = [];
    TOKEN.lastIndex = start + 1;

    for (let match = TOKEN.exec(source); match; match = TOKEN.exec(source)) {
        const [, word, parameter, hex, symbol, brace, text] = match;
        if (word === 'bin') {
            const end = TOKEN.lastIndex + Math.max(Number(parameter ?? 0), 0);
            group.push({ word }, source.slice(TOKEN.lastIndex, end));
            TOKEN.lastIndex = Math.min(end, source.length);
        } else if (word) {
            group.push({
                word,
                parameter: parameter === undefined ? undefined : Number(parameter),
            });
        } else if (symbol && !ESCAPED_LITERALS.includes(symbol)) {
            group.push({ word: symbol === '\n' || symbol === '\r' ? 'par' : symbol });
        } else if (brace === '{') {
            const child: RtfNode[] = [];
            group.push(child);
            if (parents.push(group) > MAX_GROUP_DEPTH) {
                throw new AppError('fileDamaged', `Groups nest deeper than ${MAX_GROUP_DEPTH}`);
            }
            group = child;
        } else if (brace === '}') {
            const parent = parents.pop();
            // Some writers close one group too many, so only the last brace ends the document.
            if (!parent && !source.includes('\\par', TOKEN.lastIndex)) return group;
            group = parent ?? group;
        } else if (hex ?? symbol ?? text) {
            appendText(
                group,
                hex ? String.fromCharCode(parseInt(hex, 16)) : (symbol ?? text ?? ''),
            );
        }
    }
    // Unbalanced groups are tolerated, as in Word, but a file that stops mid-text is truncated.
    if (/\}[\s\0]*$/.test(source.slice(-1024))) return parents[0] ?? group;
    throw new AppError('fileDamaged', `The document ends with ${parents.length + 1} open groups`);
}
