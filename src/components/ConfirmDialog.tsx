import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Dialog, DialogActions } from './Dialog';

interface ConfirmDialogProps {
    readonly isOpen: boolean;
    readonly title: string;
    readonly message: string;
    readonly confirmLabel: string;
    readonly isDestructive?: boolean;
    onConfirm(): void;
    /** Called after either answer. */
    onClose(): void;
}

export function ConfirmDialog({
    confirmLabel,
    isDestructive = false,
    onConfirm,
    ...dialogProps
}: ConfirmDialogProps) {
    const { t } = useTranslation();
    return (
        <Dialog {...dialogProps}>
            <DialogActions>
                <Button
                    variant="secondary"
                    label={t('cancel')}
                    onPress={() => dialogProps.onClose()}
                    flexGrow={1}
                />
                <Button
                    variant={isDestructive ? 'destructive' : 'primary'}
                    label={confirmLabel}
                    onPress={() => {
                        onConfirm();
                        dialogProps.onClose();
                    }}
                    flexGrow={1}
                />
            </DialogActions>
        </Dialog>
    );
}
