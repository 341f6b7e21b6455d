import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ErrorState, LoadingState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { SettingsRow } from '@/components/SettingsRow';
import { Text } from '@/components/Text';
import type { GroupKind } from '@/domain/bookListing';
import { useContentPadding } from '@/hooks/useContentPadding';
import { useRuntime } from '@/runtime/RuntimeContext';
import { GroupNameDialog } from '../components/GroupNameDialog';
import { GroupRow } from '../components/GroupRow';
import { createGroup } from '../groups';
import { useGroupMenu } from '../hooks/useGroupMenu';
import { useGroupSummaries, type GroupSummary } from '../hooks/useGroupSummaries';

/** A `GroupKind` is the heading of that kind's section. */
type ListItem = GroupKind | GroupSummary;

export function CollectionsScreen() {
    const { t } = useTranslation(['collections', 'common']);
    const { core } = useRuntime();
    const navigation = useNavigation();
    const padding = useContentPadding();
    const { data: groups, error, refetch } = useGroupSummaries();
    const { openMenu, menu } = useGroupMenu();
    const [isReordering, setIsReordering] = useState(false);
    const [creation, setCreation] = useState<{ kind: GroupKind; isOpen: boolean }>({
        kind: 'collection',
        isOpen: false,
    });
    const filterGroups = (kind: GroupKind) => groups?.filter((group) => group.kind === kind) ?? [];
    const collections = filterGroups('collection');
    const canReorder = collections.length > 1;

    function renderItem({ item }: { item: ListItem }): ReactElement {
        if (typeof item === 'string')
            return (
                <SectionHeader
                    kind={item}
                    isEmpty={filterGroups(item).length === 0}
                    onCreate={() => setCreation({ kind: item, isOpen: true })}
                />
            );
        const isMovable = isReordering && canReorder && item.kind === 'collection';
        return (
            <GroupRow
                group={item}
                reorderPosition={
                    isMovable
                        ? { index: collections.indexOf(item), count: collections.length }
                        : null
                }
                onOpenMenu={openMenu}
            />
        );
    }

    function renderContent(): ReactElement {
        if (error) return <ErrorState error={error} onRetry={refetch} />;
        if (!groups) return <LoadingState />;
        return (
            <FlashList<ListItem>
                data={['collection', ...collections, 'tag', ...filterGroups('tag')]}
                renderItem={renderItem}
                keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
                getItemType={(item) => (typeof item === 'string' ? 'heading' : item.kind)}
                ListHeaderComponent={
                    <Card marginTop="xs" marginBottom="s">
                        <SettingsRow
                            icon={NotebookPen}
                            label={t('allNotes')}
                            description={t('allNotesDescription')}
                            onPress={() => navigation.navigate('AllNotes')}
                        />
                    </Card>
                }
                maintainVisibleContentPosition={{ disabled: true }}
                contentContainerStyle={padding}
            />
        );
    }

    return (
        <Screen
            title={t('title')}
            actions={
                canReorder && (
                    <Button
                        variant="text"
                        label={isReordering ? t('common:done') : t('reorder')}
                        onPress={() => setIsReordering(!isReordering)}
                    />
                )
            }
        >
            {renderContent()}
            <GroupNameDialog
                {...creation}
                onSubmit={(name) => createGroup(core, creation.kind, name)}
                onClose={() => setCreation({ ...creation, isOpen: false })}
            />
            {menu}
        </Screen>
    );
}

interface SectionHeaderProps {
    readonly kind: GroupKind;
    readonly isEmpty: boolean;
    onCreate(): void;
}

function SectionHeader({ kind, isEmpty, onCreate }: SectionHeaderProps) {
    const { t } = useTranslation('collections');
    return (
        <Box marginTop="s">
            <Box
                flexDirection="row"
                flexWrap="wrap"
                alignItems="center"
                justifyContent="space-between"
            >
                <Text role="heading" variant="overline" paddingHorizontal="xs">
                    {t(`${kind}.section`)}
                </Text>
                <Button
                    variant="text"
                    icon={Plus}
                    label={t(`${kind}.new`)}
                    gap="xs"
                    onPress={onCreate}
                />
            </Box>
            {isEmpty && (
                <Box
                    alignItems="center"
                    gap="xs"
                    padding="l"
                    marginBottom="s"
                    borderRadius="l"
                    backgroundColor="inset"
                >
                    <Text variant="bodyStrong">{t(`${kind}.empty`)}</Text>
                    <Text variant="caption" textAlign="center">
                        {t(`${kind}.hint`)}
                    </Text>
                </Box>
            )}
        </Box>
    );
}
