import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { IconTile } from '@/components/Icon';
import { SearchField } from '@/components/SearchField';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { useIsOnline } from '@/hooks/useIsOnline';
import { describeErrorCode } from '@/i18n/i18n';
import { useRuntime } from '@/runtime/RuntimeContext';
import { buildSearchUrl, RATING_IDS, type Rating, type WorkSearch } from '../archiveUrls';

const RATINGS = Object.keys(RATING_IDS) as Rating[];

function OfflineNotice() {
    const { t } = useTranslation('discover');
    return (
        <Card flexDirection="row" alignItems="center" gap="ms" padding="ms">
            <IconTile icon={WifiOff} />
            <Box flex={1}>
                <Text variant="bodyStrong">{describeErrorCode('offline')}</Text>
                <Text variant="caption">{t('offlineMessage')}</Text>
            </Box>
        </Card>
    );
}

export function WorkSearchForm() {
    const { t } = useTranslation('discover');
    const navigation = useNavigation();
    const { archiveSite } = useRuntime().services;
    const isOnline = useIsOnline();
    const [search, setSearch] = useState<WorkSearch>({
        query: '',
        fandom: '',
        rating: null,
        isCompleteOnly: false,
    });
    const updateSearch = (changes: Partial<WorkSearch>): void =>
        setSearch((current) => ({ ...current, ...changes }));
    const submit = (): void =>
        navigation.navigate('Browser', { url: buildSearchUrl(archiveSite, search) });

    return (
        <Box gap="ms" paddingTop="xs">
            <SearchField
                placeholder={t('queryPlaceholder')}
                value={search.query}
                onChangeText={(query) => updateSearch({ query })}
                onSubmitEditing={submit}
            />
            <TextField
                label={t('fandom')}
                placeholder={t('fandomPlaceholder')}
                value={search.fandom}
                onChangeText={(fandom) => updateSearch({ fandom })}
                onSubmitEditing={submit}
                returnKeyType="search"
                autoCorrect={false}
            />
            <Box>
                <Text variant="label" color="secondary">
                    {t('ratingAndStatus')}
                </Text>
                <Box flexDirection="row" flexWrap="wrap" columnGap="s">
                    {[null, ...RATINGS].map((rating) => (
                        <Chip
                            key={rating}
                            label={t(`ratings.${rating ?? 'any'}`)}
                            isSelected={search.rating === rating}
                            onPress={() => updateSearch({ rating })}
                        />
                    ))}
                    <Chip
                        role="checkbox"
                        icon={search.isCompleteOnly ? Check : undefined}
                        label={t('completeOnly')}
                        isSelected={search.isCompleteOnly}
                        onPress={() => updateSearch({ isCompleteOnly: !search.isCompleteOnly })}
                    />
                </Box>
            </Box>
            {isOnline ? <Button label={t('search')} onPress={submit} /> : <OfflineNotice />}
        </Box>
    );
}
