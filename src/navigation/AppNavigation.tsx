import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { OverlayHost } from '@/components/Overlay';
import { DiscoverOverlays } from '@/features/discover/components/DiscoverOverlays';
import { ImportOverlays } from '@/features/import/components/ImportOverlays';
import { SyncOverlays } from '@/features/sync/components/SyncOverlays';
import { BookLinkHandler } from '@/features/widget/components/BookLinkHandler';
import { useRuntime } from '@/runtime/RuntimeContext';
import { useAppTheme } from '@/theme/theme';
import { RootNavigator } from './RootNavigator';

/** The screens, and the parts of features that can appear over any of them. */
export function AppNavigation({ children }: { readonly children?: ReactNode }) {
    const { services } = useRuntime();
    const { colors, isDark } = useAppTheme();
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return (
        <NavigationContainer
            theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
            documentTitle={{ enabled: false }}
            onReady={services.hideSplashScreen}
        >
            <OverlayHost>
                <RootNavigator />
                <ImportOverlays />
                <SyncOverlays />
                <DiscoverOverlays />
                <BookLinkHandler />
                {children}
            </OverlayHost>
        </NavigationContainer>
    );
}
