import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { BookPicker } from '@/features/collections/components/BookPicker';
import { formatGroupName } from '@/features/collections/formatGroupName';
import { useGroupMenu } from '@/features/collections/hooks/useGroupMenu';
import { useGroups } from '@/features/collections/hooks/useGroups';
import type { RootScreenProps } from '@/navigation/routes';
import { AddButton } from '../components/AddButton';
import { BookListScreen } from '../components/BookListScreen';
import { EmptyFilter } from '../components/emptyStates';

export function FilteredLibraryScreen({ route, navigation }: RootScreenProps<'FilteredLibrary'>) {
    const { t } = useTranslation('collections');
    const { data: groups } = useGroups();
    const { openMenu, menu } = useGroupMenu();
    const [isPicking, setIsPicking] = useState(false);
    const group = groups?.find(({ id }) => id === route.params.id);
    const isGroupDeleted = groups !== undefined && !group;

    useEffect(() => {
        if (isGroupDeleted) navigation.goBack();
    }, [isGroupDeleted, navigation]);

    if (group && isPicking) return <BookPicker group={group} onDone={() => setIsPicking(false)} />;
    const title = group ? formatGroupName(group) : '';
    return (
        <>
            <BookListScreen
                title={title}
                hasBackButton
                actions={
                    group && (
                        <IconButton
                            icon={EllipsisVertical}
                            accessibilityLabel={t('options', { name: title })}
                            onPress={() => openMenu(group)}
                            style={{ marginRight: -10 }}
                        />
                    )
                }
                filter={route.params}
                renderEmptyState={({ kind }) => (
                    <EmptyFilter kind={kind}>
                        <Button label={t('chooseBooks')} onPress={() => setIsPicking(true)} />
                    </EmptyFilter>
                )}
                floatingButton={
                    <AddButton
                        accessibilityLabel={t('addBooks')}
                        onPress={() => setIsPicking(true)}
                    />
                }
            />
            {menu}
        </>
    );
}
