import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Dialog, DialogActions } from '@/components/Dialog';
import { showErrorToast } from '@/components/toast';
import { useRuntime } from '@/runtime/RuntimeContext';
import { useSyncStatus } from '../hooks/useSyncStatus';

/** Asks before uploading to a different account. If dismissed, it waits for the next launch. */
export function SyncOverlays() {
    const { t } = useTranslation('sync');
    const { syncController } = useRuntime();
    const { phase, provider } = useSyncStatus();
    const [isDismissed, setIsDismissed] = useState(false);
    return (
        <Dialog
            isOpen={phase === 'accountChanged' && !isDismissed}
            title={t('accountChange.title')}
            message={t('accountChange.message', { provider })}
            onClose={() => setIsDismissed(true)}
        >
            <DialogActions>
                <Button
                    variant="secondary"
                    label={t('accountChange.decline')}
                    onPress={() => void syncController.setEnabled(false).catch(showErrorToast)}
                    flexGrow={1}
                />
                <Button
                    label={t('accountChange.confirm')}
                    onPress={() => void syncController.acceptAccountChange().catch(showErrorToast)}
                    flexGrow={1}
                />
            </DialogActions>
        </Dialog>
    );
}
