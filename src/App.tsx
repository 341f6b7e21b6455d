import { loadAsync } from 'expo-font';
import { useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { i18n } from './i18n/i18n';
import type { Services } from './platform/services';
import { createRuntime, type Runtime } from './runtime/createRuntime';
import { RunningApp } from './runtime/RunningApp';
import { RuntimeContext } from './runtime/RuntimeContext';
import { StartErrorScreen } from './runtime/StartErrorScreen';
import { APP_FONT_FILES } from './theme/fonts';

type StartResult = { readonly runtime: Runtime } | { readonly error: unknown };

// Android can recreate the activity, and so remount the app, while the JavaScript keeps running.
const runtimesByServices = new WeakMap<Services, Promise<Runtime>>();

async function startApp(services: Services): Promise<StartResult> {
    const runtimePromise = runtimesByServices.get(services) ?? createRuntime(services);
    runtimesByServices.set(services, runtimePromise);
    // Without the serif the system font shows, which is no reason to refuse to start.
    await Promise.allSettled([runtimePromise, loadAsync(APP_FONT_FILES)]);
    try {
        return { runtime: await runtimePromise };
    } catch (error) {
        runtimesByServices.delete(services);
        services.hideSplashScreen();
        return { error };
    }
}

interface AppProps {
    readonly services: Services;
    /** Rendered beside the screens, with access to the runtime. */
    readonly children?: ReactNode;
}

export function App({ services, children }: AppProps) {
    const [result, setResult] = useState<StartResult | null>(null);

    useEffect(() => {
        if (result === null) void startApp(services).then(setResult);
    }, [result, services]);

    return (
        <GestureHandlerRootView>
            <SafeAreaProvider>
                <I18nextProvider i18n={i18n}>
                    {result && 'runtime' in result && (
                        <RuntimeContext value={result.runtime}>
                            <RunningApp>{children}</RunningApp>
                        </RuntimeContext>
                    )}
                    {result && 'error' in result && (
                        <StartErrorScreen error={result.error} onRetry={() => setResult(null)} />
                    )}
                </I18nextProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
