import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { showErrorToast, showToast } from '@/components/toast';
import type { Book } from '@/domain/book';
import type { GroupKind } from '@/domain/bookListing';
import { GroupPickerSheet } from '@/features/collections/components/GroupPickerSheet';
import { useRuntime } from '@/runtime/RuntimeContext';
import { RenameBookDialog } from '../components/RenameBookDialog';
import { deleteBooks } from '../deleteBooks';

export type BookDialogRequest =
    | { readonly kind: GroupKind; readonly bookIds: readonly string[] }
    | { readonly kind: 'rename'; readonly book: Book }
    | { readonly kind: 'delete'; readonly bookIds: readonly string[]; readonly title?: string };

/** The dialogs that edit books. Render `dialog`. `onDelete` runs when the user confirms a deletion. */
export function useBookDialogs(onDelete: () => void) {
    const { t } = useTranslation(['library', 'common']);
    const { core } = useRuntime();
    // The request outlives `isOpen`, so that the dialog keeps its content while it animates out.
    const [request, setRequest] = useState<BookDialogRequest | null>(null);
    const [isOpen, setIsOpen] = useState(false);
    const overlayProps = { isOpen, onClose: () => setIsOpen(false) };

    function openDialog(newRequest: BookDialogRequest): void {
        setRequest(newRequest);
        setIsOpen(true);
    }

    function confirmDeletion(bookIds: readonly string[]): void {
        deleteBooks(core, bookIds).then(
            () => showToast(t('deletion.done', { count: bookIds.length })),
            showErrorToast,
        );
        onDelete();
    }

    function renderDialog() {
        if (!request) return null;
        if (request.kind === 'rename')
            return <RenameBookDialog book={request.book} {...overlayProps} />;
        if (request.kind !== 'delete') return <GroupPickerSheet {...request} {...overlayProps} />;
        const { bookIds, title } = request;
        const count = bookIds.length;
        return (
            <ConfirmDialog
                title={
                    title ? t('deletion.titleOfBook', { title }) : t('deletion.title', { count })
                }
                message={t('deletion.message', { count })}
                confirmLabel={t('common:delete')}
                isDestructive
                onConfirm={() => confirmDeletion(bookIds)}
                {...overlayProps}
            />
        );
    }

    return { openDialog, dialog: renderDialog() };
}
