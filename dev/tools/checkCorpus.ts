import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { resolveProjectPath } from '@webview/build/paths';
import { reportImports, type ImportReport } from '../node/converterReport';

interface ManifestEntry extends ImportReport {
    readonly phrases?: readonly string[];
}

const DEFAULT_DIRECTORY = resolveProjectPath('../shared/corpus');

function collapseWhitespace(text: string): string {
    return text.replace(/\s+/g, ' ');
}

function describeEntries(entries: ImportReport['entries']): string | undefined {
    return entries
        ?.map((entry) => `${entry.path} (${entry.supported})`)
        .sort()
        .join(', ');
}

function listDifferences(expected: ManifestEntry, actual: ImportReport): string[] {
    const differences: string[] = [];
    function compare(field: string, expectedValue: unknown, actualValue: unknown): void {
        if (expectedValue !== actualValue)
            differences.push(
                `${field}: expected ${JSON.stringify(expectedValue)}, got ${JSON.stringify(actualValue)}`,
            );
    }

    for (const field of ['outcome', 'format', 'title', 'author'] as const)
        compare(field, expected[field], actual[field]);
    for (const field of ['hasCover', 'pageCount', 'searchable'] as const)
        if (field in expected) compare(field, expected[field], actual[field]);
    compare('entries', describeEntries(expected.entries), describeEntries(actual.entries));

    const text = collapseWhitespace(actual.text ?? '');
    for (const phrase of expected.phrases ?? [])
        if (!text.includes(collapseWhitespace(phrase))) differences.push(`text lacks "${phrase}"`);
    return differences.length > 0 && actual.error ? [actual.error] : differences;
}

/** Usage: `npm run check:corpus -- [DIRECTORY] [PATH_FILTER]`. The filter is a regular expression. */
async function checkCorpus([
    firstArgument = '',
    secondArgument = '',
]: readonly string[]): Promise<void> {
    const givenDirectory = path.resolve(process.env.INIT_CWD ?? '.', firstArgument);
    const hasDirectory = existsSync(path.join(givenDirectory, 'manifest.json'));
    const directory = hasDirectory ? givenDirectory : DEFAULT_DIRECTORY;
    const pathFilter = new RegExp(hasDirectory ? secondArgument : firstArgument);
    const manifest = JSON.parse(
        readFileSync(path.join(directory, 'manifest.json'), 'utf8'),
    ) as ManifestEntry[];
    const entries = new Map(
        manifest.filter((entry) => pathFilter.test(entry.path)).map((entry) => [entry.path, entry]),
    );

    let matchCount = 0;
    for await (const report of reportImports([...entries.keys()], directory)) {
        const expected = entries.get(report.path);
        const differences = expected ? listDifferences(expected, report) : [];
        if (differences.length === 0) matchCount += 1;
        else console.log([`FAIL ${report.path}`, ...differences].join('\n    '));
    }
    console.log(`${matchCount} of ${entries.size} files match the manifest`);
    if (entries.size === 0 || matchCount < entries.size) process.exitCode = 1;
}

void checkCorpus(process.argv.slice(2));
