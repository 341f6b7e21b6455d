import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { PromptDialog } from '@/components/PromptDialog';

export function LockedPdfState({ onEnterPassword }: { onEnterPassword(): void }) {
    const { t } = useTranslation('pages');
    return (
        <EmptyState icon={Lock} title={t('lockedTitle')} message={t('lockedMessage')}>
            <Button label={t('enterPassword')} onPress={onEnterPassword} />
        </EmptyState>
    );
}

interface PdfPasswordPromptProps {
    readonly isOpen: boolean;
    /** Rejects if `password` is wrong. */
    onSubmit(password: string): Promise<void>;
    onClose(): void;
}

export function PdfPasswordPrompt(props: PdfPasswordPromptProps) {
    const { t } = useTranslation(['pages', 'common']);
    return (
        <PromptDialog
            {...props}
            isPassword
            title={t('lockedTitle')}
            message={t('passwordMessage')}
            label={t('password')}
            submitLabel={t('common:open')}
        />
    );
}
