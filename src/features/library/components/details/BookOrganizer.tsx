import { useNavigation } from '@react-navigation/native';
import BookCheck from 'lucide-react-native/icons/book-check';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Hash from 'lucide-react-native/icons/hash';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { SettingsGroup } from '@/components/SettingsGroup';
import { SettingsRow, SwitchRow } from '@/components/SettingsRow';
import { showErrorToast } from '@/components/toast';
import type { Book } from '@/domain/book';
import type { GroupKind } from '@/domain/bookListing';
import { formatGroupName } from '@/features/collections/formatGroupName';
import { useGroupLinks } from '@/features/collections/hooks/useGroups';
import { useRuntime } from '@/runtime/RuntimeContext';
import { setFinished } from '../../editBooks';

interface BookOrganizerProps {
    readonly book: Book;
    onEditGroups(kind: GroupKind): void;
}

export function BookOrganizer({ book, onEditGroups }: BookOrganizerProps) {
    const { t } = useTranslation('library');
    const { core, services } = useRuntime();
    const navigation = useNavigation();
    const { data: groups = [] } = useGroupLinks([book.id]);
    const { filePath, fileName } = book;

    function describeGroups(kind: GroupKind): string {
        const linkedGroups = groups.filter((group) => group.kind === kind && group.linkCount > 0);
        return linkedGroups.map(formatGroupName).join(', ') || t('details.none');
    }

    return (
        <SettingsGroup>
            <SettingsRow
                icon={FolderOpen}
                label={t('action.collections')}
                description={describeGroups('collection')}
                onPress={() => onEditGroups('collection')}
            />
            <SettingsRow
                icon={Hash}
                label={t('action.tags')}
                description={describeGroups('tag')}
                onPress={() => onEditGroups('tag')}
            />
            <SettingsRow
                icon={NotebookPen}
                label={t('action.notes')}
                onPress={() => navigation.navigate('AllNotes', { bookId: book.id })}
            />
            <SwitchRow
                icon={BookCheck}
                label={t('state.finished')}
                isOn={book.finishedAt !== null}
                onChange={(isOn) => setFinished(core, book.id, isOn).catch(showErrorToast)}
            />
            {filePath !== null && book.status !== 'missing' && (
                <SettingsRow
                    icon={Share}
                    label={t('action.share')}
                    accessory={null}
                    onPress={() =>
                        services.shareFile({ path: filePath, fileName }).catch(showErrorToast)
                    }
                />
            )}
        </SettingsGroup>
    );
}
