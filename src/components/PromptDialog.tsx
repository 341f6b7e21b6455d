import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { describeError } from '@/i18n/i18n';
import { Button } from './Button';
import { Dialog, DialogActions } from './Dialog';
import { TextField } from './TextField';

interface PromptDialogProps {
    readonly isOpen: boolean;
    readonly title: string;
    readonly message?: string;
    readonly label: string;
    readonly initialValue?: string;
    readonly maxLength?: number;
    readonly isPassword?: boolean;
    readonly submitLabel?: string;
    /** If it rejects, the dialog stays open with the text and shows the error beside the field. */
    onSubmit(value: string): Promise<void>;
    /** Called after a successful submit, and on cancel. */
    onClose(): void;
}

/** Asks for one line of text. Once the text is edited, only the buttons close the dialog. */
export function PromptDialog(props: PromptDialogProps) {
    const isEditedRef = useRef(false);
    const close = (): void => {
        isEditedRef.current = false;
        props.onClose();
    };
    return (
        <Dialog
            isOpen={props.isOpen}
            title={props.title}
            message={props.message}
            onClose={() => (isEditedRef.current ? Keyboard.dismiss() : close())}
        >
            <PromptForm {...props} onClose={close} onEdit={() => (isEditedRef.current = true)} />
        </Dialog>
    );
}

function PromptForm({
    label,
    initialValue = '',
    maxLength,
    isPassword = false,
    submitLabel,
    onSubmit,
    onClose,
    onEdit,
}: PromptDialogProps & { onEdit(): void }) {
    const { t } = useTranslation();
    const [value, setValue] = useState(initialValue);
    const submission = useMutation({
        mutationFn: () => onSubmit(value),
        onSuccess: () => onClose(),
    });
    const canSubmit = value.trim() !== '' && !submission.isPending;
    return (
        <>
            <TextField
                label={label}
                value={value}
                onChangeText={(text) => {
                    setValue(text);
                    onEdit();
                }}
                errorMessage={submission.isError ? describeError(submission.error) : null}
                maxLength={maxLength}
                secureTextEntry={isPassword}
                autoCapitalize={isPassword ? 'none' : 'sentences'}
                autoFocus
                selectTextOnFocus
                returnKeyType="done"
                onSubmitEditing={() => canSubmit && submission.mutate()}
            />
            <DialogActions>
                <Button variant="secondary" label={t('cancel')} onPress={onClose} flexGrow={1} />
                <Button
                    label={submitLabel ?? t('save')}
                    disabled={!canSubmit}
                    onPress={() => submission.mutate()}
                    flexGrow={1}
                />
            </DialogActions>
        </>
    );
}
