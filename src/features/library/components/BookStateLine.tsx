import { Box } from '@/components/Box';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import type { Book } from '@/domain/book';
import { describeBookState, getReadingState } from '../bookState';

export function BookStateLine({ book }: { readonly book: Book }) {
    const label = describeBookState(book);
    if (book.status !== 'ready')
        return (
            <Text variant="small" color={book.status === 'failed' ? 'error' : 'secondary'}>
                {label}
            </Text>
        );
    const state = getReadingState(book);
    return (
        <Box flexDirection="row" alignItems="center" gap="s" marginTop="xxs">
            {state !== 'unread' && (
                <ProgressBar
                    flex={1}
                    height={3}
                    percent={state === 'finished' ? 100 : book.progressPct}
                    accessibilityLabel={label}
                />
            )}
            <Text
                variant="small"
                color={state === 'updated' || state === 'caughtUp' ? 'accent' : 'secondary'}
            >
                {label}
            </Text>
        </Box>
    );
}
