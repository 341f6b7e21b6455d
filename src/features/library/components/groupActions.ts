import FolderOpen from 'lucide-react-native/icons/folder-open';
import Hash from 'lucide-react-native/icons/hash';
import type { GroupKind } from '@/domain/bookListing';
import { i18n } from '@/i18n/i18n';

/** Returns the Collections and Tags actions of a book or of a selection. */
export function listGroupActions(onEditGroups: (kind: GroupKind) => void) {
    return (
        [
            { kind: 'collection', icon: FolderOpen, label: i18n.t('library:action.collections') },
            { kind: 'tag', icon: Hash, label: i18n.t('library:action.tags') },
        ] as const
    ).map(({ kind, ...action }) => ({ ...action, onPress: () => onEditGroups(kind) }));
}
