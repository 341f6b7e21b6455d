import { useTranslation } from 'react-i18next';
import { Box } from '@/components/Box';
import { Text } from '@/components/Text';
import { countLibraryItems } from '@/database/backupRepository';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

const COUNT_NAMES = ['bookCount', 'markCount', 'collectionCount', 'sessionCount'] as const;

/** Shows what a backup made now would hold. */
export function LibraryCountTiles() {
    const { t } = useTranslation('backup');
    const { data: counts } = useDatabaseQuery({
        key: ['backupCounts'],
        tables: ['books', 'highlights', 'bookmarks', 'collections', 'reading_sessions'],
        load: ({ libraryDatabase }) => countLibraryItems(libraryDatabase),
    });
    return (
        <Box flexDirection="row" flexWrap="wrap" gap="s">
            {COUNT_NAMES.map((name) => (
                <Box
                    key={name}
                    accessible
                    flexGrow={1}
                    flexBasis="40%"
                    padding="ms"
                    borderRadius="l"
                    backgroundColor="inset"
                >
                    <Text variant="subheader">
                        {counts ? t('number', { count: counts[name] }) : '–'}
                    </Text>
                    <Text variant="small">
                        {t(`counts.${name}`, { count: counts?.[name] ?? 0 })}
                    </Text>
                </Box>
            ))}
        </Box>
    );
}
