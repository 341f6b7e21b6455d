import { Box } from '@/components/Box';
import type { RootScreenProps } from '@/navigation/routes';
import { ThemedReader } from '../components/ThemedReader';
import {
    DeletedBook,
    FailedBook,
    MissingBook,
    PreparingBook,
    UnopenedBook,
} from '../components/UnavailableBook';
import { useBookSnapshot } from '../hooks/useBookSnapshot';

export function ReaderScreen({ route }: RootScreenProps<'Reader'>) {
    const { snapshot, failure, reportError, retry } = useBookSnapshot(route.params.bookId);

    if (snapshot?.book === null) return <DeletedBook />;
    if (snapshot?.book.status === 'missing') return <MissingBook book={snapshot.book} />;
    if (snapshot?.book.status === 'failed') return <FailedBook book={snapshot.book} />;
    if (failure)
        return <UnopenedBook book={snapshot?.book} error={failure.error} onRetry={retry} />;
    if (!snapshot) return <Box flex={1} backgroundColor="background" />;
    if (!snapshot.content) return <PreparingBook book={snapshot.book} />;

    const { content, appearance } = snapshot;
    return (
        <ThemedReader
            // A replaced or reconverted file opens afresh, at the position that was carried over.
            key={`${content.contentId}:${content.converterVersion}`}
            book={snapshot.book}
            content={content}
            storedAppearance={appearance}
            onError={reportError}
        />
    );
}
