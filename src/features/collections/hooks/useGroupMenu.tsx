import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Sheet } from '@/components/Sheet';
import { SheetRow } from '@/components/SheetRow';
import { showErrorToast } from '@/components/toast';
import type { BookGroup } from '@/domain/bookListing';
import { useRuntime } from '@/runtime/RuntimeContext';
import { GroupNameDialog } from '../components/GroupNameDialog';
import { formatGroupName } from '../formatGroupName';
import { deleteGroup, renameGroup } from '../groups';

/** The sheet that renames or deletes a group, with its dialogs. Render `menu`. */
export function useGroupMenu() {
    const { t } = useTranslation(['collections', 'common']);
    const { core } = useRuntime();
    const [group, setGroup] = useState<BookGroup | null>(null);
    const [openOverlay, setOpenOverlay] = useState<'menu' | 'rename' | 'delete' | null>(null);
    const close = (): void => setOpenOverlay(null);

    function openMenu(newGroup: BookGroup): void {
        setGroup(newGroup);
        setOpenOverlay('menu');
    }

    const menu = group && (
        <>
            <Sheet isOpen={openOverlay === 'menu'} title={formatGroupName(group)} onClose={close}>
                <SheetRow
                    icon={Pencil}
                    label={t(`${group.kind}.rename`)}
                    onPress={() => setOpenOverlay('rename')}
                />
                <SheetRow
                    icon={Trash}
                    label={t(`${group.kind}.delete`)}
                    isDestructive
                    onPress={() => setOpenOverlay('delete')}
                />
            </Sheet>
            <GroupNameDialog
                isOpen={openOverlay === 'rename'}
                kind={group.kind}
                currentName={group.name}
                onSubmit={(name) => renameGroup(core, group, name)}
                onClose={close}
            />
            <ConfirmDialog
                isOpen={openOverlay === 'delete'}
                title={t('deleteTitle', { name: formatGroupName(group) })}
                message={t(`${group.kind}.deleteMessage`)}
                confirmLabel={t('common:delete')}
                isDestructive
                onConfirm={() => deleteGroup(core, group).catch(showErrorToast)}
                onClose={close}
            />
        </>
    );

    return { openMenu, menu };
}
