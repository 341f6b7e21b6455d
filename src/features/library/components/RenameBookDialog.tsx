import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '@/components/Button';
import { Dialog, DialogActions } from '@/components/Dialog';
import { TextField } from '@/components/TextField';
import type { Book } from '@/domain/book';
import { describeError } from '@/i18n/i18n';
import { useRuntime } from '@/runtime/RuntimeContext';
import { MAX_TITLE_LENGTH, renameBook } from '../editBooks';

interface RenameBookDialogProps {
    readonly isOpen: boolean;
    readonly book: Book;
    onClose(): void;
}

/** Once a field is edited, only the buttons close the dialog. */
export function RenameBookDialog({ isOpen, book, onClose }: RenameBookDialogProps) {
    const { t } = useTranslation('library');
    const [isEdited, setIsEdited] = useState(false);
    if (isEdited && !isOpen) setIsEdited(false);
    return (
        <Dialog
            isOpen={isOpen}
            title={t('rename.heading')}
            onClose={isEdited ? () => Keyboard.dismiss() : onClose}
        >
            <RenameBookForm
                key={book.id}
                book={book}
                onEdit={() => setIsEdited(true)}
                onClose={onClose}
            />
        </Dialog>
    );
}

function RenameBookForm({
    book,
    onEdit,
    onClose,
}: Omit<RenameBookDialogProps, 'isOpen'> & { onEdit(): void }) {
    const { t } = useTranslation(['library', 'common']);
    const { core } = useRuntime();
    const [fields, setFields] = useState({ title: book.title, author: book.author ?? '' });
    const saving = useMutation({
        mutationFn: () => renameBook(core, book.id, fields),
        onSuccess: () => onClose(),
    });

    const getFieldProps = (name: keyof typeof fields) => ({
        label: t(`rename.${name}`),
        value: fields[name],
        maxLength: MAX_TITLE_LENGTH,
        onSubmitEditing: () => saving.mutate(),
        onChangeText(text: string) {
            setFields({ ...fields, [name]: text });
            onEdit();
        },
    });

    return (
        <>
            <TextField
                {...getFieldProps('title')}
                errorMessage={saving.isError ? describeError(saving.error) : null}
                returnKeyType="done"
                autoFocus
            />
            <TextField {...getFieldProps('author')} autoCapitalize="words" returnKeyType="done" />
            <DialogActions>
                <Button
                    variant="secondary"
                    label={t('common:cancel')}
                    onPress={onClose}
                    flexGrow={1}
                />
                <Button
                    label={t('common:save')}
                    disabled={fields.title.trim() === '' || saving.isPending}
                    onPress={() => saving.mutate()}
                    flexGrow={1}
                />
            </DialogActions>
        </>
    );
}
