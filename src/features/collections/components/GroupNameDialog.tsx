import { useTranslation } from 'react-i18next';
import { PromptDialog } from '@/components/PromptDialog';
import type { GroupKind } from '@/domain/bookListing';
import { MAX_COLLECTION_NAME_LENGTH } from '@/domain/collection';
import { MAX_TAG_NAME_LENGTH } from '@/domain/tag';

const MAX_NAME_LENGTHS = { collection: MAX_COLLECTION_NAME_LENGTH, tag: MAX_TAG_NAME_LENGTH };

interface GroupNameDialogProps {
    readonly isOpen: boolean;
    readonly kind: GroupKind;
    /** Leave undefined for a new group. */
    readonly currentName?: string;
    onSubmit(name: string): Promise<unknown>;
    onClose(): void;
}

export function GroupNameDialog({
    isOpen,
    kind,
    currentName,
    onSubmit,
    onClose,
}: GroupNameDialogProps) {
    const { t } = useTranslation('collections');
    const isNew = currentName === undefined;
    return (
        <PromptDialog
            isOpen={isOpen}
            title={t(isNew ? `${kind}.new` : `${kind}.rename`)}
            label={t('name')}
            initialValue={currentName}
            maxLength={MAX_NAME_LENGTHS[kind]}
            submitLabel={isNew ? t('create') : undefined}
            onSubmit={async (name) => void (await onSubmit(name))}
            onClose={onClose}
        />
    );
}
