import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Text } from '@/components/Text';
import { useContentPadding } from '@/hooks/useContentPadding';

interface RecentSearchesProps {
    readonly history: readonly string[];
    onSelect(query: string): void;
    onClear(): void;
}

export function RecentSearches({ history, onSelect, onClear }: RecentSearchesProps) {
    const { t } = useTranslation('search');
    const padding = useContentPadding();
    return (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={padding}>
            <Box
                flexDirection="row"
                flexWrap="wrap"
                alignItems="center"
                justifyContent="space-between"
                marginTop="s"
            >
                <Text role="heading" variant="overline">
                    {t('recent')}
                </Text>
                <Button variant="text" label={t('clearHistory')} onPress={onClear} />
            </Box>
            <Box flexDirection="row" flexWrap="wrap" columnGap="s">
                {history.map((query) => (
                    <Chip
                        key={query}
                        icon={History}
                        label={query}
                        onPress={() => onSelect(query)}
                    />
                ))}
            </Box>
        </ScrollView>
    );
}
