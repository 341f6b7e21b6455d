import FolderOpen from 'lucide-react-native/icons/folder-open';
import { BookCover } from '@/components/BookCover';
import { Box } from '@/components/Box';
import { Icon } from '@/components/Icon';
import type { Book } from '@/domain/book';

export const STACKED_COVER_COUNT = 3;

const FRONT_COVER_WIDTH = 48;
/** Each cover further back is this much narrower and this far to the right. */
const WIDTH_STEP = 6;
const OFFSET_STEP = 20;

export function CoverStack({ books }: { readonly books: readonly Book[] }) {
    return (
        <Box width={76} height={72} justifyContent="center">
            {books.length === 0 && (
                <Box
                    flex={1}
                    alignItems="center"
                    justifyContent="center"
                    borderRadius="m"
                    backgroundColor="inset"
                >
                    <Icon icon={FolderOpen} size={26} color="secondary" strokeWidth={1.5} />
                </Box>
            )}
            {books.map((book, index) => (
                <Box
                    key={book.id}
                    position="absolute"
                    left={index * OFFSET_STEP}
                    zIndex={books.length - index}
                >
                    <BookCover book={book} width={FRONT_COVER_WIDTH - index * WIDTH_STEP} />
                </Box>
            ))}
        </Box>
    );
}
