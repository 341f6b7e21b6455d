import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as waitForTimeout } from 'node:timers/promises';

const START_ATTEMPT_COUNT = 200;
const START_RETRY_DELAY_MS = 100;

export interface WebKitSession {
    /** Sends one W3C WebDriver command. `path` is relative to the session. */
    post<Value>(path: string, body: object): Promise<Value>;
    evaluate<Value>(expression: string): Promise<Value>;
    /** Returns a PNG as base64. */
    takeScreenshot(): Promise<string>;
    close(): Promise<void>;
}

async function findFreePort(): Promise<number> {
    const server = createServer().listen(0, '127.0.0.1');
    await once(server, 'listening');
    const { port } = server.address() as AddressInfo;
    await once(server.close(), 'close');
    return port;
}

/** Starts WebKitGTK, the nearest engine to the iPhone's, on a virtual display. */
export async function startWebKit(
    browserArguments: readonly string[] = [],
): Promise<WebKitSession> {
    const port = await findFreePort();
    const driverProcess = spawn(
        'xvfb-run',
        ['-a', '-s', '-screen 0 1280x1280x24', 'WebKitWebDriver', `--port=${port}`],
        {
            detached: true,
            stdio: 'ignore',
        },
    );
    await once(driverProcess, 'spawn');
    // The negative id ends the display and the browser as well.
    const stopDriver = () => process.kill(-driverProcess.pid!);

    async function request<Value>(method: string, path: string, body?: object): Promise<Value> {
        const response = await fetch(`http://127.0.0.1:${port}${path}`, {
            method,
            body: JSON.stringify(body),
        });
        const { value } = (await response.json()) as { value: Value };
        if (!response.ok) throw new Error(`${method} ${path} failed: ${JSON.stringify(value)}`);
        return value;
    }

    async function createSession(): Promise<string> {
        for (let attempt = 0; attempt < START_ATTEMPT_COUNT; attempt++) {
            if (await request('GET', '/status').catch(() => null)) break;
            await waitForTimeout(START_RETRY_DELAY_MS);
        }
        const { sessionId } = await request<{ sessionId: string }>('POST', '/session', {
            capabilities: {
                alwaysMatch: {
                    'webkitgtk:browserOptions': { args: ['--automation', ...browserArguments] },
                },
            },
        });
        return `/session/${sessionId}`;
    }

    const sessionPath = await createSession().catch((error: unknown) => {
        stopDriver();
        throw error;
    });
    const post = <Value>(path: string, body: object) =>
        request<Value>('POST', sessionPath + path, body);
    return {
        post,
        evaluate: (expression) =>
            post('/execute/sync', { script: `return (${expression})`, args: [] }),
        takeScreenshot: () => request('GET', `${sessionPath}/screenshot`),
        close: () => request<void>('DELETE', sessionPath).finally(stopDriver),
    };
}
