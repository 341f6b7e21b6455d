import { AppError } from '@/domain/errors';
import type { Bytes } from '../../files/loadBytes';
import { createPathLookup, resolveReference } from '../../paths';
import type { EpubContainer } from './container';
import type { PackageDocument } from './packageDocument';
import { getAttribute, getText, parseXml } from './xml';

const IDPF_ALGORITHM = 'http://www.idpf.org/2008/embedding';
const ADOBE_ALGORITHM = 'http://ns.adobe.com/pdf/enc#RC';
const IDPF_OBFUSCATED_SIZE = 1040;
const ADOBE_OBFUSCATED_SIZE = 1024;
const UUID_PATTERN = /[\da-f]{8}(-?[\da-f]{4}){3}-?[\da-f]{12}/i;

/** Returns the identifiers, the unique one first. */
function listIdentifiers({ xml }: PackageDocument): string[] {
    const uniqueId = getAttribute(xml.documentElement, 'unique-identifier');
    const identifiers = Array.from(xml.querySelectorAll('identifier'));
    const unique = identifiers.filter((element) => getAttribute(element, 'id') === uniqueId);
    return [...unique, ...identifiers].map(getText);
}

async function createIdpfKey([identifier = '']: readonly string[]): Promise<Uint8Array> {
    const bytes = new TextEncoder().encode(identifier.replaceAll(' ', ''));
    return new Uint8Array(await crypto.subtle.digest('SHA-1', bytes));
}

function createAdobeKey(identifiers: readonly string[]): Uint8Array {
    const uuid = UUID_PATTERN.exec(identifiers.join(' '))?.[0] ?? '';
    return Uint8Array.from(uuid.match(/[\da-f]{2}/gi) ?? [], (pair) => parseInt(pair, 16));
}

function applyKey(bytes: Bytes, key: Uint8Array, size: number): Bytes {
    bytes.set(bytes.subarray(0, size).map((byte, index) => byte ^ (key[index % key.length] ?? 0)));
    return bytes;
}

/**
 * Returns a function that undoes the obfuscation of a font and leaves other files as they are.
 * Rejects with `drmProtected` if a chapter is encrypted.
 */
export async function readEncryption(
    container: EpubContainer,
    packageDocument: PackageDocument,
): Promise<(path: string, bytes: Bytes) => Promise<Bytes>> {
    const source = await container.readText('META-INF/encryption.xml');
    const encryptedFiles = source
        ? Array.from(parseXml(source).querySelectorAll('EncryptedData'))
        : [];
    const findAlgorithm = createPathLookup(
        encryptedFiles.map((element) => [
            resolveReference(getAttribute(element.querySelector('CipherReference'), 'URI'), '')
                ?.path ?? '',
            getAttribute(element.querySelector('EncryptionMethod'), 'Algorithm'),
        ]),
    );
    const encryptedChapter = packageDocument.spine.find(
        ({ path }) => findAlgorithm(path) !== undefined,
    );
    if (encryptedChapter)
        throw new AppError('drmProtected', `${encryptedChapter.path} is encrypted`);

    const identifiers = listIdentifiers(packageDocument);
    return async (path, bytes) => {
        const algorithm = findAlgorithm(path);
        if (algorithm === IDPF_ALGORITHM)
            return applyKey(bytes, await createIdpfKey(identifiers), IDPF_OBFUSCATED_SIZE);
        if (algorithm === ADOBE_ALGORITHM)
            return applyKey(bytes, createAdobeKey(identifiers), ADOBE_OBFUSCATED_SIZE);
        return bytes;
    };
}
