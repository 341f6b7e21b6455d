import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { Overlay } from '@/components/Overlay';
import { SearchField } from '@/components/SearchField';
import type { BookContent } from '@/domain/content';
import { useContentPadding } from '@/hooks/useContentPadding';
import { useAppTheme } from '@/theme/theme';
import { MAX_QUERY_LENGTH } from './searchBook';
import { SearchResults } from './SearchResults';
import type { BookSearch } from './useBookSearch';

interface SearchPanelProps {
    readonly isOpen: boolean;
    readonly content: BookContent;
    readonly search: BookSearch;
    onClose(): void;
}

function SearchPage({
    content,
    search,
    onClose,
    progress,
}: SearchPanelProps & { readonly progress: SharedValue<number> }) {
    const { t } = useTranslation(['reader', 'common']);
    const { colors, spacing } = useAppTheme();
    const insets = useSafeAreaInsets();
    const { paddingHorizontal } = useContentPadding();
    const [text, setText] = useState(search.query);
    const animatedStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

    function close(): void {
        Keyboard.dismiss();
        onClose();
    }

    return (
        <Animated.View style={[{ flex: 1, backgroundColor: colors.background }, animatedStyle]}>
            <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
                <Box
                    flexDirection="row"
                    alignItems="center"
                    gap="s"
                    paddingBottom="m"
                    style={{ paddingHorizontal, paddingTop: insets.top + spacing.ms }}
                >
                    <Box flex={1}>
                        <SearchField
                            placeholder={t('search.title')}
                            value={text}
                            maxLength={MAX_QUERY_LENGTH}
                            autoFocus={search.query === ''}
                            onChangeText={(nextText) => {
                                setText(nextText);
                                search.setQuery(nextText);
                            }}
                        />
                    </Box>
                    <Button variant="text" label={t('common:cancel')} onPress={close} />
                </Box>
                <SearchResults
                    content={content}
                    search={search}
                    onSelect={(match) => {
                        search.showMatch(match.range);
                        close();
                    }}
                />
            </KeyboardAvoidingView>
        </Animated.View>
    );
}

export function SearchPanel(props: SearchPanelProps) {
    const { t } = useTranslation('reader');
    return (
        <Overlay
            isOpen={props.isOpen}
            accessibilityLabel={t('search.title')}
            isDimmed={false}
            onClose={props.onClose}
        >
            {(progress) => <SearchPage {...props} progress={progress} />}
        </Overlay>
    );
}
