import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { SelectionMark } from '@/components/SelectionMark';
import { Sheet } from '@/components/Sheet';
import { SheetRow } from '@/components/SheetRow';
import { Text } from '@/components/Text';
import { showErrorToast } from '@/components/toast';
import { Touchable } from '@/components/Touchable';
import type { GroupKind } from '@/domain/bookListing';
import { describeError } from '@/i18n/i18n';
import { useRuntime } from '@/runtime/RuntimeContext';
import { formatGroupName } from '../formatGroupName';
import { createGroup, setGroupMembership } from '../groups';
import { useGroupLinks } from '../hooks/useGroups';
import { GroupNameDialog } from './GroupNameDialog';

interface GroupPickerSheetProps {
    readonly isOpen: boolean;
    readonly kind: GroupKind;
    readonly bookIds: readonly string[];
    onClose(): void;
}

/** Adds books to collections or tags and removes them. Each tap is saved at once. */
export function GroupPickerSheet({ isOpen, kind, bookIds, onClose }: GroupPickerSheetProps) {
    const { t } = useTranslation(['collections', 'common']);
    const { core } = useRuntime();
    const [isCreating, setIsCreating] = useState(false);
    const { data, error } = useGroupLinks(bookIds);
    const groups = data?.filter((group) => group.kind === kind);
    return (
        <>
            <Sheet
                isOpen={isOpen}
                title={t(`${kind}.title`)}
                action={<Button variant="text" label={t('common:done')} onPress={onClose} />}
                onClose={onClose}
            >
                {error && <Text color="error">{describeError(error)}</Text>}
                {groups?.length === 0 && (
                    <Text color="secondary" paddingVertical="xs">
                        {t(`${kind}.hint`)}
                    </Text>
                )}
                {groups?.map((group) => {
                    const hasAllBooks = group.linkCount === bookIds.length;
                    const state = hasAllBooks || (group.linkCount > 0 && 'mixed');
                    return (
                        <Touchable
                            key={group.id}
                            role="checkbox"
                            aria-checked={state}
                            accessibilityLabel={formatGroupName(group)}
                            onPress={() =>
                                setGroupMembership(core, group, bookIds, !hasAllBooks).catch(
                                    showErrorToast,
                                )
                            }
                            flexDirection="row"
                            alignItems="center"
                            gap="m"
                            minHeight={56}
                            paddingVertical="xs"
                        >
                            <SelectionMark state={state} />
                            <Text style={{ flex: 1 }}>{formatGroupName(group)}</Text>
                        </Touchable>
                    );
                })}
                <SheetRow
                    icon={Plus}
                    label={t(`${kind}.new`)}
                    onPress={() => setIsCreating(true)}
                />
            </Sheet>
            <GroupNameDialog
                isOpen={isCreating}
                kind={kind}
                onSubmit={(name) => createGroup(core, kind, name, bookIds)}
                onClose={() => setIsCreating(false)}
            />
        </>
    );
}
