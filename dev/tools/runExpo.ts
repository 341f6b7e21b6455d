import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolveProjectPath } from '@webview/build/paths';

/** Runs the Expo CLI on the preview project without network access. Returns its exit code. */
export async function runPreviewExpo(commandArguments: readonly string[]): Promise<number> {
    const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
        cwd: resolveProjectPath('dev'),
        stdio: 'inherit',
        env: {
            ...process.env,
            EXPO_OFFLINE: '1',
            EXPO_NO_TELEMETRY: '1',
            EXPO_NO_WEB_SETUP: '1',
            EXPO_NO_TYPESCRIPT_SETUP: '1',
            BROWSER: 'none',
        },
    });
    const [exitCode] = (await once(expo, 'exit')) as [number | null];
    return exitCode ?? 1;
}
