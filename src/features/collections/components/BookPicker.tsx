import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BookCover } from '@/components/BookCover';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { ErrorState, LoadingState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { SelectionMark } from '@/components/SelectionMark';
import { Text } from '@/components/Text';
import { showErrorToast } from '@/components/toast';
import { Touchable } from '@/components/Touchable';
import { listBookIds, listBookSummaries, type BookSummary } from '@/database/bookListing';
import { getFilterKey, type BookGroup } from '@/domain/bookListing';
import { useBackButton } from '@/hooks/useBackButton';
import { useContentPadding } from '@/hooks/useContentPadding';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useRuntime } from '@/runtime/RuntimeContext';
import { formatGroupName } from '../formatGroupName';
import { GROUP_TABLES, setGroupMembership } from '../groups';

/** Lists the whole library with the books of `group` checked. Each tap is saved at once. */
export function BookPicker({ group, onDone }: { readonly group: BookGroup; onDone(): void }) {
    const { t } = useTranslation(['collections', 'common']);
    const { core } = useRuntime();
    const padding = useContentPadding();
    const [query, setQuery] = useState('');
    const books = useDatabaseQuery({
        key: ['bookSummaries'],
        tables: ['books'],
        load: ({ libraryDatabase }) => listBookSummaries(libraryDatabase),
    });
    const { data: memberIds } = useDatabaseQuery({
        key: ['groupBookIds', getFilterKey(group)],
        tables: GROUP_TABLES,
        load: async ({ libraryDatabase }) => new Set(await listBookIds(libraryDatabase, group)),
    });
    const matchingBooks = useMemo(() => {
        const searchText = query.trim().toLowerCase();
        return books.data?.filter(({ title, author }) =>
            `${title} ${author ?? ''}`.toLowerCase().includes(searchText),
        );
    }, [books.data, query]);
    useBackButton(true, onDone);

    function renderBook({ item: book }: { item: BookSummary }): ReactElement {
        const isMember = memberIds?.has(book.id) ?? false;
        return (
            <Touchable
                role="checkbox"
                aria-checked={isMember}
                accessibilityLabel={[book.title, book.author].filter(Boolean).join(', ')}
                onPress={() =>
                    setGroupMembership(core, group, [book.id], !isMember).catch(showErrorToast)
                }
                flexDirection="row"
                alignItems="center"
                gap="ms"
                paddingVertical="s"
                paddingHorizontal="xs"
            >
                <BookCover book={book} width={40} />
                <Box flex={1}>
                    <Text variant="bodyStrong" numberOfLines={2}>
                        {book.title}
                    </Text>
                    {book.author ? (
                        <Text variant="caption" numberOfLines={1}>
                            {book.author}
                        </Text>
                    ) : null}
                </Box>
                <SelectionMark state={isMember} />
            </Touchable>
        );
    }

    function renderContent(): ReactElement {
        if (books.error) return <ErrorState error={books.error} onRetry={books.refetch} />;
        if (!matchingBooks) return <LoadingState />;
        return (
            <FlashList
                data={matchingBooks}
                renderItem={renderBook}
                keyExtractor={(book) => book.id}
                ListEmptyComponent={
                    <Text color="secondary" textAlign="center" padding="l">
                        {t('noBookFound')}
                    </Text>
                }
                maintainVisibleContentPosition={{ disabled: true }}
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="on-drag"
                contentContainerStyle={padding}
            />
        );
    }

    return (
        <Screen
            title={formatGroupName(group)}
            subtitle={t('common:bookCount', { count: memberIds?.size ?? 0 })}
            hasBackButton
            onBack={onDone}
            actions={<Button variant="text" label={t('common:done')} onPress={onDone} />}
        >
            <Box paddingBottom="s" style={{ paddingHorizontal: padding.paddingHorizontal }}>
                <SearchField placeholder={t('findBook')} value={query} onChangeText={setQuery} />
            </Box>
            {renderContent()}
        </Screen>
    );
}
