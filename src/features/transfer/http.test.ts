import fc from 'fast-check';
import { serveRequest, type RequestHead } from './http';

const VALID_REQUEST = 'PUT /uploads/a HTTP/1.1\r\nHost: phone\r\nContent-Length: 5\r\n\r\nhello';
const MAX_BODY_SIZE = 1000;

async function sendPackets(packets: readonly Uint8Array[]) {
    const responses: string[] = [];
    const requests: { head: RequestHead; body: string }[] = [];
    const readBytes = serveRequest(
        {
            remoteAddress: '127.0.0.1',
            end: (text) => responses.push(text),
            destroy: () => undefined,
        },
        {
            checkHead: (head) =>
                head.contentLength > MAX_BODY_SIZE
                    ? { status: 413, contentType: 'text/plain', body: '' }
                    : null,
            async respond(head, body) {
                requests.push({ head, body: Buffer.from(body).toString() });
                return { status: 200, contentType: 'text/plain', body: 'café' };
            },
        },
    );
    packets.forEach((packet) => readBytes(packet));
    await new Promise(setImmediate);
    return { responses, requests };
}

test('reads a request that arrives one byte at a time', async () => {
    const { requests } = await sendPackets(
        [...VALID_REQUEST].map((character) => Buffer.from(character)),
    );

    expect(requests).toMatchObject([
        { head: { method: 'PUT', path: '/uploads/a' }, body: 'hello' },
    ]);
});

test('declares the length of the response in bytes', async () => {
    const { responses } = await sendPackets([Buffer.from(VALID_REQUEST)]);

    expect(responses[0]).toContain('Content-Length: 5\r\n');
});

test('ignores a second request on the same connection', async () => {
    const { requests } = await sendPackets([Buffer.from(VALID_REQUEST.repeat(2))]);

    expect(requests).toHaveLength(1);
});

test.each([
    ['text that is not HTTP', 'hello there\r\n\r\n'],
    ['a negative length', 'PUT / HTTP/1.1\r\nContent-Length: -1\r\n\r\n'],
    ['two lengths', 'PUT / HTTP/1.1\r\nContent-Length: 1\r\nContent-Length: 2\r\n\r\nab'],
    ['a chunked body', 'PUT / HTTP/1.1\r\nTransfer-Encoding: chunked\r\n\r\n1\r\na\r\n0\r\n\r\n'],
    ['headers without end', `GET / HTTP/1.1\r\nX: ${'a'.repeat(20_000)}`],
])('answers %s with status 400', async (_name, request) => {
    const { responses } = await sendPackets([Buffer.from(request)]);

    expect(responses).toEqual([expect.stringMatching(/^HTTP\/1.1 400/)]);
});

test('answers any mutated request at most once, without throwing', async () => {
    const edits = fc.array(
        fc.record({
            index: fc.nat(VALID_REQUEST.length),
            deleteCount: fc.nat(3),
            bytes: fc.uint8Array({ maxLength: 4 }),
        }),
        { maxLength: 6 },
    );

    await fc.assert(
        fc.asyncProperty(edits, fc.nat(VALID_REQUEST.length), async (editList, splitIndex) => {
            const bytes = [...Buffer.from(VALID_REQUEST)];
            for (const edit of editList) bytes.splice(edit.index, edit.deleteCount, ...edit.bytes);
            const { responses } = await sendPackets([
                Buffer.from(bytes.slice(0, splitIndex)),
                Buffer.from(bytes.slice(splitIndex)),
            ]);
            expect(responses.length).toBeLessThanOrEqual(1);
        }),
        { seed: 1, numRuns: 3000 },
    );
});
