import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toast';
import type { Locator } from '@/domain/locator';
import { useRuntime } from '@/runtime/RuntimeContext';
import { ImageViewer } from './ImageViewer';
import type { PagePopupState } from './usePagePopup';

interface PagePopupsProps {
    readonly state: PagePopupState;
    onJump(locator: Locator): void;
}

export function PagePopups({ state: { popup, isOpen, close }, onJump }: PagePopupsProps) {
    const { t } = useTranslation(['reader', 'common']);
    const { links } = useRuntime().services;

    function openUrl(url: string): void {
        links.openExternalUrl(url).catch(() => showToast(t('links.refused'), { tone: 'error' }));
    }

    switch (popup?.kind) {
        case undefined:
            return null;
        case 'image':
            return <ImageViewer isOpen={isOpen} image={popup.image} onClose={close} />;
        case 'external':
            return (
                <ConfirmDialog
                    isOpen={isOpen}
                    title={t('links.externalTitle')}
                    message={popup.url}
                    confirmLabel={t('common:open')}
                    onConfirm={() => openUrl(popup.url)}
                    onClose={close}
                />
            );
        case 'footnote':
            return (
                <Sheet
                    isOpen={isOpen}
                    title={t('links.footnote')}
                    action={
                        <Button
                            variant="text"
                            label={t('links.goToFootnote')}
                            onPress={() => {
                                close();
                                onJump(popup.locator);
                            }}
                        />
                    }
                    onClose={close}
                >
                    <Text variant="quote" selectable marginBottom="m">
                        {popup.text}
                    </Text>
                </Sheet>
            );
    }
}
