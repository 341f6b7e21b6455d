import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { showErrorToast, showToast } from '@/components/toast';
import type { Appearance } from '@/domain/appearance';
import type { Book } from '@/domain/book';
import type { BookContent } from '@/domain/content';
import { getViewKind, hasText } from '../viewKind';
import { AppearanceControls } from './AppearanceControls';
import { useDefaultAppearance } from './useDefaultAppearance';

interface AppearanceSheetProps {
    readonly isOpen: boolean;
    readonly book: Book;
    readonly content: BookContent;
    readonly appearance: Appearance;
    onChange(changes: Partial<Appearance>): void;
    onClose(): void;
}

export function AppearanceSheet({
    isOpen,
    book,
    content,
    appearance,
    onChange,
    onClose,
}: AppearanceSheetProps) {
    const { t } = useTranslation('reader');
    const { saveDefaultAppearance } = useDefaultAppearance();
    const viewKind = getViewKind(book, appearance);

    function saveAsDefault(): void {
        saveDefaultAppearance(appearance).then(
            () => showToast(t('appearance.savedAsDefault')),
            showErrorToast,
        );
    }

    return (
        <Sheet
            isOpen={isOpen}
            title={t('appearance.title')}
            action={
                <Button
                    variant="text"
                    label={t('appearance.useAsDefault')}
                    onPress={saveAsDefault}
                />
            }
            isDimmed={false}
            isContentDraggable={false}
            onClose={onClose}
        >
            <AppearanceControls
                appearance={appearance}
                onChange={onChange}
                isReflowable={viewKind === 'text' && content.presentation.layout === 'reflowable'}
                hasPageDirection={viewKind === 'images' && appearance.layout === 'paged'}
                hasPdfView={book.format === 'pdf' && hasText(book)}
            />
        </Sheet>
    );
}
