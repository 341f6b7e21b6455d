import { ThemeProvider } from '@shopify/restyle';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { ToastHost } from '@/components/toast';
import { APP_THEME } from '@/core/appSettings';
import { ConverterHost } from '@/features/conversion/ConverterHost';
import { usePreference } from '@/hooks/usePreference';
import { AppNavigation } from '@/navigation/AppNavigation';
import { darkTheme, lightTheme } from '@/theme/theme';
import { createQueryClient } from './queryClient';
import { useRuntime } from './RuntimeContext';

/** The app once its storage is open. */
export function RunningApp({ children }: { readonly children?: ReactNode }) {
    const { core, services, converter } = useRuntime();
    const [queryClient] = useState(() => createQueryClient(core));
    const [appTheme] = usePreference(APP_THEME);
    const systemScheme = useColorScheme();
    const isDark = (appTheme === 'system' ? systemScheme : appTheme) === 'dark';
    return (
        <QueryClientProvider client={queryClient}>
            <ThemeProvider theme={isDark ? darkTheme : lightTheme}>
                <StatusBar style={isDark ? 'light' : 'dark'} />
                <ConverterHost converter={converter} LocalPageView={services.LocalPageView} />
                <AppNavigation>{children}</AppNavigation>
                <ToastHost />
            </ThemeProvider>
        </QueryClientProvider>
    );
}
