import { useIsFocused } from '@react-navigation/native';
import { ThemeProvider } from '@shopify/restyle';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { overrideToastTheme, showErrorToast } from '@/components/toast';
import type { Appearance } from '@/domain/appearance';
import type { Book } from '@/domain/book';
import type { BookContent } from '@/domain/content';
import { useRuntime } from '@/runtime/RuntimeContext';
import { READER_UI_THEMES } from '@/theme/theme';
import { useBookAppearance } from '../appearance/useBookAppearance';
import { useBookBrightness } from '../appearance/useBookBrightness';
import { markBookOpened } from '../watchBook';
import { Reader } from './Reader';

interface ThemedReaderProps {
    readonly book: Book;
    readonly content: BookContent;
    readonly storedAppearance: Appearance | null;
    onError(error: unknown): void;
}

/** Opens the book in its own theme and brightness. */
export function ThemedReader({ storedAppearance, ...props }: ThemedReaderProps) {
    const { core } = useRuntime();
    const isFocused = useIsFocused();
    const bookId = props.book.id;
    const [appearance, updateAppearance] = useBookAppearance(bookId, storedAppearance);
    const theme = READER_UI_THEMES[appearance.theme];
    useBookBrightness(appearance.brightness);

    useEffect(() => {
        if (isFocused) markBookOpened(core, bookId).catch(showErrorToast);
    }, [core, bookId, isFocused]);

    useEffect(() => {
        if (isFocused) return overrideToastTheme(theme);
    }, [theme, isFocused]);

    return (
        <ThemeProvider theme={theme}>
            {isFocused && <StatusBar style={theme.isDark ? 'light' : 'dark'} />}
            <Reader {...props} appearance={appearance} onAppearanceChange={updateAppearance} />
        </ThemeProvider>
    );
}
