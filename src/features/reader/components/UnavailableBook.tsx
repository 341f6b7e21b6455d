import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import BookX from 'lucide-react-native/icons/book-x';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState, ErrorState, LoadingState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import type { Book } from '@/domain/book';
import { AppError } from '@/domain/errors';
import { usePickFiles } from '@/features/import/hooks/usePickFiles';
import { useRuntime } from '@/runtime/RuntimeContext';
import { LockedPdfState, PdfPasswordPrompt } from '../pdfView/PdfPasswordPrompt';
import { pdfPasswords } from '../pdfView/pdfPasswords';

interface BookProps {
    readonly book: Book;
}

function BookScreen({ book, children }: Partial<BookProps> & { readonly children: ReactNode }) {
    return (
        <Screen title={book?.title ?? ''} hasBackButton>
            {children}
        </Screen>
    );
}

export function PreparingBook({ book }: BookProps) {
    const { t } = useTranslation('reader');
    return (
        <BookScreen book={book}>
            <LoadingState message={t('preparing')} />
        </BookScreen>
    );
}

export function DeletedBook() {
    const { t } = useTranslation('reader');
    const navigation = useNavigation();
    return (
        <BookScreen>
            <EmptyState icon={BookX} title={t('deleted.title')} message={t('deleted.message')}>
                <Button label={t('closeBook')} onPress={() => navigation.goBack()} />
            </EmptyState>
        </BookScreen>
    );
}

export function MissingBook({ book }: BookProps) {
    const { t } = useTranslation('reader');
    const pickFiles = usePickFiles();
    return (
        <BookScreen book={book}>
            <EmptyState
                icon={FileQuestionMark}
                title={t('missing.title')}
                message={t('missing.message', { fileName: book.fileName })}
            >
                <Button label={t('missing.chooseFile')} onPress={() => pickFiles('files')} />
            </EmptyState>
        </BookScreen>
    );
}

interface UnopenedBookProps extends Partial<BookProps> {
    readonly error: unknown;
    onRetry(): void;
}

export function UnopenedBook({ book, error, onRetry }: UnopenedBookProps) {
    const { t } = useTranslation('reader');
    return (
        <BookScreen book={book}>
            <ErrorState title={t('openFailed')} error={error} onRetry={onRetry} />
        </BookScreen>
    );
}

/** A protected PDF that still has to convert. Once converted, its page view asks for the password. */
export function LockedBook({ book, onUnlock }: BookProps & { onUnlock(): void }) {
    const { importer } = useRuntime();
    const [isPromptOpen, setIsPromptOpen] = useState(true);

    async function tryPassword(password: string): Promise<void> {
        if (book.contentId) pdfPasswords.set(book.contentId, password);
        await importer.prepareBook(book.id);
        onUnlock();
    }

    return (
        <BookScreen book={book}>
            <LockedPdfState onEnterPassword={() => setIsPromptOpen(true)} />
            <PdfPasswordPrompt
                isOpen={isPromptOpen}
                onSubmit={tryPassword}
                onClose={() => setIsPromptOpen(false)}
            />
        </BookScreen>
    );
}

export function FailedBook({ book }: BookProps) {
    const { importer } = useRuntime();
    const retry = useMutation({ mutationFn: () => importer.retryImport(book.id) });
    if (retry.isPending) return <PreparingBook book={book} />;
    const error = new AppError(book.errorCode ?? 'unknown', `import of bookId ${book.id} failed`);
    return <UnopenedBook book={book} error={error} onRetry={() => retry.mutate()} />;
}
