import type { FileWrite } from '@webview/protocol/converterEvents';
import { callApp } from '../appClient';
import { toByteString } from '../text/byteString';
import type { SourceData } from '../sourceBook';
import type { Bytes } from './loadBytes';

/** Encodes to 1 MiB of base64. */
const WRITE_SIZE = 768 * 1024;

export function encodeBase64(bytes: Bytes): string {
    // Native from Safari 18.2 and Chromium 140, and many times faster.
    return bytes.toBase64?.() ?? btoa(toByteString(bytes));
}

/** Splits `bytes` into writes that each fit one message. */
export function* splitIntoWrites(path: string, bytes: Bytes, append = false): Generator<FileWrite> {
    for (let offset = 0; offset === 0 || offset < bytes.length; offset += WRITE_SIZE) {
        const base64 = encodeBase64(bytes.subarray(offset, offset + WRITE_SIZE));
        yield { path, base64, append: append || offset > 0 };
    }
}

export async function writeFile(path: string, bytes: Bytes, append = false): Promise<void> {
    for (const file of splitIntoWrites(path, bytes, append))
        await callApp({ name: 'writeFile', file });
}

export async function toBytes(data: SourceData): Promise<Bytes> {
    return data instanceof Blob ? new Uint8Array(await data.arrayBuffer()) : data;
}
