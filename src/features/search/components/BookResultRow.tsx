import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { BookCover } from '@/components/BookCover';
import { Box } from '@/components/Box';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { CatalogEntry } from '../searchCatalog';

export function BookResultRow({
    entry,
    onPress,
}: {
    readonly entry: CatalogEntry;
    onPress(): void;
}) {
    const { t } = useTranslation('search');
    const details = [entry.author, entry.textState === 'notSearchable' && t('notSearchable')]
        .filter(Boolean)
        .join(' · ');
    return (
        <Touchable
            accessibilityLabel={details ? `${entry.title}, ${details}` : entry.title}
            onPress={onPress}
            flexDirection="row"
            alignItems="center"
            gap="ms"
            paddingVertical="ms"
        >
            <BookCover book={entry} width={34} />
            <Box flex={1}>
                <Text variant="bodyStrong" numberOfLines={2}>
                    {entry.title}
                </Text>
                {details ? (
                    <Text
                        variant="caption"
                        numberOfLines={entry.textState === 'notSearchable' ? 2 : 1}
                    >
                        {details}
                    </Text>
                ) : null}
            </Box>
            <Icon icon={ChevronRight} size={18} color="secondary" />
        </Touchable>
    );
}
