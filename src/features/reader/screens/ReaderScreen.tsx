import { Box } from '@/components/Box';
import { getErrorCode, type ErrorCode } from '@/domain/errors';
import type { RootScreenProps } from '@/navigation/routes';
import { ThemedReader } from '../components/ThemedReader';
import {
    DeletedBook,
    FailedBook,
    LockedBook,
    MissingBook,
    PreparingBook,
    UnopenedBook,
} from '../components/UnavailableBook';
import { useBookSnapshot } from '../hooks/useBookSnapshot';

const PASSWORD_CODES: readonly ErrorCode[] = ['passwordRequired', 'passwordIncorrect'];

export function ReaderScreen({ route }: RootScreenProps<'Reader'>) {
    const { snapshot, failure, reportError, retry } = useBookSnapshot(route.params.bookId);

    if (!snapshot) {
        if (failure) return <UnopenedBook error={failure.error} onRetry={retry} />;
        return <Box flex={1} backgroundColor="background" />;
    }

    const { book, content, appearance, restartCount } = snapshot;
    if (!book) return <DeletedBook />;
    if (book.status === 'missing') return <MissingBook book={book} />;
    if (book.status === 'failed') return <FailedBook book={book} />;
    if (failure && PASSWORD_CODES.includes(getErrorCode(failure.error)))
        return <LockedBook book={book} onUnlock={retry} />;
    if (failure) return <UnopenedBook book={book} error={failure.error} onRetry={retry} />;
    if (!content) return <PreparingBook book={book} />;
    return (
        <ThemedReader
            // A replaced or reconverted file opens afresh, at the position that was carried over.
            key={`${content.contentId}:${content.converterVersion}:${restartCount}`}
            book={book}
            content={content}
            storedAppearance={appearance}
            onError={reportError}
        />
    );
}
