import { decodeHTML } from 'entities';
import { toRootPath } from './topicPaths';
import type { SourceTocEntry } from '../../sourceBook';

const MAX_DEPTH = 16;
// Sitemaps leave most elements unclosed, and an HTML parser would nest them in each other.
const TAG = /<(\/?(?:ul|object)|param)\b((?:"[^"]{0,2000}"|[^<>"]){0,2000})>/gi;

interface SitemapEntry {
    label: string;
    href: string;
    readonly children: SitemapEntry[];
}

function getAttribute(attributes: string, name: string): string {
    const match = new RegExp(`\\b${name}\\s*=\\s*(?:"([^"]*)"|'([^']*)'|(\\S+))`, 'i').exec(
        attributes,
    );
    return decodeHTML(match?.[1] ?? match?.[2] ?? match?.[3] ?? '').trim();
}

/** Gives a folder its first topic, and drops entries that have no label or lead to no topic. */
function resolveEntries(
    entries: readonly SitemapEntry[],
    resolveHref: (href: string) => string | undefined,
): SourceTocEntry[] {
    return entries.flatMap((entry) => {
        const children = resolveEntries(entry.children, resolveHref);
        const href = resolveHref(entry.href) ?? children[0]?.href;
        return entry.label && href ? [{ label: entry.label, href, children }] : children;
    });
}

/** Parses an `.hhc` contents file. `topicPaths` holds the normalized paths that exist. */
export function parseSitemap(source: string, topicPaths: ReadonlySet<string>): SourceTocEntry[] {
    const roots: SitemapEntry[] = [];
    const ancestors: { entry: SitemapEntry; depth: number }[] = [];
    let depth = 0;
    let entry: SitemapEntry | null = null;
    for (const [, name = '', attributes = ''] of source.matchAll(TAG)) {
        const tag = name.toLowerCase();
        if (tag === 'ul') depth += 1;
        else if (tag === '/ul') depth -= 1;
        else if (tag === '/object') entry = null;
        else if (tag === 'object') {
            entry = { label: '', href: '', children: [] };
            while ((ancestors.at(-1)?.depth ?? -Infinity) >= depth) ancestors.pop();
            (ancestors.at(-1)?.entry.children ?? roots).push(entry);
            if (ancestors.length < MAX_DEPTH) ancestors.push({ entry, depth });
        } else if (entry) {
            const parameterName = getAttribute(attributes, 'name').toLowerCase();
            if (parameterName === 'name') entry.label ||= getAttribute(attributes, 'value');
            if (parameterName === 'local')
                entry.href ||= toRootPath(getAttribute(attributes, 'value'));
        }
    }
    return resolveEntries(roots, (href) =>
        [href, href.replaceAll('%20', ' ')].find((candidate) =>
            topicPaths.has(candidate.replace(/#.*/s, '')),
        ),
    );
}

/** Returns the topic path of each entry, in reading order. */
export function listTopicPaths(entries: readonly SourceTocEntry[]): string[] {
    return entries.flatMap(({ href, children = [] }) => [
        href.replace(/#.*/s, ''),
        ...listTopicPaths(children),
    ]);
}
