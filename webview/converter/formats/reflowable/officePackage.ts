import { AppError } from '@/domain/errors';
import { assertSizeLimit } from './assertSizeLimit';
import { MAX_DOCUMENT_PART_SIZE } from './limits';
import { getCollapsedText, parseXml } from './markup';
import type { FormatContext } from '../../sourceBook';
import type { BookMetadata } from '@/domain/metadata';

export interface Relationship {
    readonly id: string;
    /** The last segment of the type URI, such as `slide` or `image`. */
    readonly type: string;
    /** A part's path, or the URL of an external target. */
    readonly target: string;
}

/** The ZIP container of DOCX, XLSX and PPTX (ECMA-376 part 2). */
export interface OfficePackage {
    readonly mainPath: string;
    readonly metadata: BookMetadata;
    hasPart(path: string | undefined): path is string;
    /** Returns 0 if the part is absent. */
    getPartSize(path: string): number;
    readText(path: string): Promise<string>;
    readXml(path: string): Promise<Element>;
    readRelationships(path: string): Promise<Relationship[]>;
    loadResource(path: string): Promise<Blob | null>;
}

/** Returns the value of an attribute such as `r:id`, in the transitional or the strict namespace. */
export function getRelationshipId(element: Element | null, localName: string): string | undefined {
    return Array.from(element?.attributes ?? []).find(
        (attribute) => attribute.localName === localName && attribute.namespaceURI !== null,
    )?.value;
}

function parseRelationship(element: Element, sourcePath: string): Relationship {
    const target = element.getAttribute('Target') ?? '';
    const isExternal = element.getAttribute('TargetMode') === 'External' || /^\w+:/.test(target);
    return {
        id: element.getAttribute('Id') ?? '',
        type: element.getAttribute('Type')?.split('/').at(-1) ?? '',
        target: isExternal ? target : new URL(target, `file:///${sourcePath}`).pathname.slice(1),
    };
}

function parseCoreProperties(properties: Element): BookMetadata {
    return {
        title: getCollapsedText(properties.querySelector('title')),
        author: getCollapsedText(properties.querySelector('creator'))?.replace(/\s*;\s*/g, ' & '),
        description: getCollapsedText(properties.querySelector('description')),
        language: getCollapsedText(properties.querySelector('language')),
    };
}

/** Rejects with `formatLimitExceeded` if any XML part expands to more than `maxPartSize`. */
export async function openOfficePackage(
    context: FormatContext,
    maxPartSize = MAX_DOCUMENT_PART_SIZE,
): Promise<OfficePackage> {
    const archive = await context.openArchive();
    for (const { path, size } of archive.entries) {
        if (/\.(?:xml|rels)$/i.test(path)) assertSizeLimit(path, size, maxPartSize);
    }
    // Part names are case-insensitive, and relationship targets are percent-encoded.
    const entries = new Map(
        archive.entries.flatMap((entry) =>
            [entry.path, encodeURI(entry.path)].map((path) => [path.toLowerCase(), entry] as const),
        ),
    );
    const findEntry = (path: string) => entries.get(path.toLowerCase());
    const hasPart = (path: string | undefined): path is string => !!path && !!findEntry(path);

    async function readText(path: string): Promise<string> {
        const entry = findEntry(path);
        if (!entry) throw new AppError('fileDamaged', `Part ${path} is missing`);
        assertSizeLimit(path, entry.size, maxPartSize);
        return context.decodeText(await archive.readEntry(entry.path), 'utf-8');
    }

    async function readXml(path: string): Promise<Element> {
        return parseXml(await readText(path));
    }

    async function readRelationships(path: string): Promise<Relationship[]> {
        const relationshipsPath = path.replace(/[^/]*$/, '_rels/$&.rels');
        if (!hasPart(relationshipsPath)) return [];
        const { children } = await readXml(relationshipsPath);
        return Array.from(children, (element) => parseRelationship(element, path));
    }

    async function loadResource(path: string): Promise<Blob | null> {
        const entry = findEntry(path);
        if (!entry || entry.size > MAX_DOCUMENT_PART_SIZE) return null;
        return new Blob([await archive.readEntry(entry.path)]);
    }

    const relationships = await readRelationships('');
    const mainPath = relationships.find(({ type }) => type === 'officeDocument')?.target;
    if (!mainPath) throw new AppError('fileDamaged', 'The package has no officeDocument part');
    const corePath = relationships.find(({ type }) => type === 'core-properties')?.target;
    const metadata = hasPart(corePath) ? parseCoreProperties(await readXml(corePath)) : {};
    return {
        mainPath,
        metadata,
        hasPart,
        getPartSize: (path) => findEntry(path)?.size ?? 0,
        readText,
        readXml,
        readRelationships,
        loadResource,
    };
}
