import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { connect } from 'node:net';
import { promisify } from 'node:util';
import { listenOnLoopback, LOOPBACK_ADDRESS } from '@dev/node/nodeTcp';
import { createTestCore } from '@dev/testing/testCore';
import { MAX_FILE_SIZE } from '@/domain/formats';
import type { AcceptConnection } from '@/platform/transfer';
import { IDLE_TIMEOUT_MS, startTransferServer, type TransferServer } from './transferServer';

let runningServer: TransferServer | undefined;

afterEach(() => runningServer?.stop());

async function startTestServer(
    listen: (accept: AcceptConnection) => ReturnType<typeof listenOnLoopback> = listenOnLoopback,
) {
    const core = await createTestCore();
    const importedFiles: Promise<{ fileName: string; text: string }>[] = [];
    const onIdleTimeout = jest.fn();
    const server = await startTransferServer({
        core,
        address: LOOPBACK_ADDRESS,
        services: {
            listenTcp: (_host, _port, accept) => listen(accept),
            readUploadPage: async () => '<p>page',
        },
        importer: {
            async importFile({ fileName, source }) {
                if ('path' in source)
                    importedFiles.push(
                        core.files.readText(source.path).then((text) => ({ fileName, text })),
                    );
                return { kind: 'imported', bookId: 'book' };
            },
        },
        onUploadChange: () => undefined,
        onLockout: () => undefined,
        onIdleTimeout,
    });
    runningServer = server;
    const { port, host } = new URL(server.url);

    async function send(
        method: string,
        path: string,
        body = '',
        headers: Record<string, string> = {},
    ) {
        const pendingRequest = request(server.url + path, {
            method,
            headers: { 'x-pin': server.pin, ...headers },
        }).end(body);
        const [response] = await once(pendingRequest, 'response');
        return { status: response.statusCode, ...JSON.parse((await response.toArray()).join('')) };
    }

    return {
        core,
        server,
        host,
        onIdleTimeout,
        send,
        announce: (name: string, size: number) =>
            send('POST', '/uploads', JSON.stringify({ name, size })),
        sendChunk: (id: string, offset: number, text: string) =>
            send('PUT', `/uploads/${id}`, text, { 'x-offset': String(offset) }),
        openSocket: () =>
            connect(Number(port), LOOPBACK_ADDRESS)
                .on('error', () => undefined)
                .resume(),
        listImportedFiles: () => Promise.all(importedFiles),
    };
}

test('imports a file that curl sends in chunks, under its Unicode name', async () => {
    const { server, listImportedFiles } = await startTestServer();
    const runCurl = async (...options: string[]) =>
        JSON.parse(
            (
                await promisify(execFile)('curl', [
                    '-sS',
                    '--noproxy',
                    '*',
                    '-H',
                    `X-Pin: ${server.pin}`,
                    ...options,
                ])
            ).stdout,
        );

    const { id } = await runCurl(
        '--data',
        '{"name":"../草枕 📖.txt","size":10}',
        `${server.url}/uploads`,
    );
    await runCurl(
        '-X',
        'PUT',
        '-H',
        'X-Offset: 0',
        '--data',
        'hello',
        `${server.url}/uploads/${id}`,
    );
    await runCurl(
        '-X',
        'PUT',
        '-H',
        'X-Offset: 5',
        '--data',
        'world',
        `${server.url}/uploads/${id}`,
    );

    expect(await listImportedFiles()).toEqual([{ fileName: '../草枕 📖.txt', text: 'helloworld' }]);
});

test('keeps the interleaved files of two clients apart', async () => {
    const { announce, sendChunk, listImportedFiles } = await startTestServer();
    const [first, second] = await Promise.all([announce('a.txt', 4), announce('b.txt', 4)]);

    await Promise.all([sendChunk(first.id, 0, 'aa'), sendChunk(second.id, 0, 'bb')]);
    await sendChunk(first.id, 2, 'AA');
    await sendChunk(second.id, 2, 'BB');

    expect((await listImportedFiles()).map((file) => file.text)).toEqual(['aaAA', 'bbBB']);
});

test('writes a chunk once when it is sent twice', async () => {
    const { announce, sendChunk } = await startTestServer();
    const { id } = await announce('a.txt', 10);
    await sendChunk(id, 0, 'hello');

    expect(await sendChunk(id, 0, 'hello')).toMatchObject({ receivedSize: 5 });
});

test('resumes after a connection drops inside a chunk', async () => {
    const { server, host, announce, sendChunk, openSocket, listImportedFiles } =
        await startTestServer();
    const { id } = await announce('a.txt', 5);
    const socket = openSocket().end(
        `PUT /uploads/${id} HTTP/1.1\r\nHost: ${host}\r\nX-Pin: ${server.pin}\r\nX-Offset: 0\r\nContent-Length: 5\r\n\r\nhe`,
    );
    await once(socket, 'close');

    await sendChunk(id, 0, 'hello');

    expect(await listImportedFiles()).toEqual([{ fileName: 'a.txt', text: 'hello' }]);
});

test('refuses an upload with a wrong PIN', async () => {
    const { send } = await startTestServer();

    expect(
        await send('POST', '/uploads', '{"name":"a.txt","size":1}', { 'x-pin': 'wrong' }),
    ).toMatchObject({ status: 401 });
});

test('refuses the right PIN after five wrong ones', async () => {
    const { send } = await startTestServer();
    for (let count = 0; count < 5; count += 1)
        await send('POST', '/session', '', { 'x-pin': 'wrong' });

    expect(await send('POST', '/session')).toMatchObject({ status: 429 });
});

test.each([
    ['host', 'other.example'],
    ['origin', 'http://other.example'],
])('refuses a foreign %s header', async (name, value) => {
    const { send } = await startTestServer();

    expect(await send('POST', '/session', '', { [name]: value })).toMatchObject({ status: 403 });
});

test('closes a connection whose peer address is not local', async () => {
    const { send } = await startTestServer((accept) =>
        listenOnLoopback((connection) => accept({ ...connection, remoteAddress: '203.0.113.9' })),
    );

    await expect(send('POST', '/session')).rejects.toMatchObject({ code: 'ECONNRESET' });
});

test('refuses a file over 2 GB before any of it is sent', async () => {
    const { announce } = await startTestServer();

    expect(await announce('a.pdf', MAX_FILE_SIZE + 1)).toEqual({
        status: 422,
        message: 'Files over 2 GB can’t be added',
    });
});

test('fails the upload with the cause when the disk fills', async () => {
    const { core, announce, sendChunk } = await startTestServer();
    const { id } = await announce('a.txt', 10);
    core.files.write = () => Promise.reject(new Error('ENOSPC'));

    expect(await sendChunk(id, 0, 'hello')).toMatchObject({
        state: 'failed',
        message: expect.stringContaining('Storage is full'),
    });
});

test('removes partial files on stop', async () => {
    const { core, server, announce, sendChunk } = await startTestServer();
    await sendChunk((await announce('a.txt', 10)).id, 0, 'hello');

    await server.stop();

    expect(await core.files.listDirectory('temporary')).toEqual([]);
});

test('closes an open socket after 10 idle minutes', async () => {
    const { core, send, openSocket, onIdleTimeout } = await startTestServer();
    const socket = openSocket();
    await send('POST', '/session');

    core.clock.advance(IDLE_TIMEOUT_MS);
    await once(socket, 'close');

    expect(onIdleTimeout).toHaveBeenCalledTimes(1);
});

test('counts the idle time from the last upload request', async () => {
    const { core, announce, onIdleTimeout } = await startTestServer();
    core.clock.advance(IDLE_TIMEOUT_MS - 1);
    await announce('a.txt', 10);

    core.clock.advance(IDLE_TIMEOUT_MS - 1);

    expect(onIdleTimeout).not.toHaveBeenCalled();
});
