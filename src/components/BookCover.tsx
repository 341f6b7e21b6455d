import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import type { Book } from '@/domain/book';
import { useRuntime } from '@/runtime/RuntimeContext';
import { useAppTheme } from '@/theme/theme';
import { GeneratedCover } from './GeneratedCover';

export const COVER_ASPECT_RATIO = 2 / 3;

export type CoverBook = Pick<Book, 'title' | 'author' | 'format' | 'coverPath'>;

/** Decorative: the text beside it names the book. */
export function BookCover({ book, width }: { readonly book: CoverBook; readonly width: number }) {
    const { files } = useRuntime().core;
    const { colors } = useAppTheme();
    const size = { width, height: width / COVER_ASPECT_RATIO };
    return (
        <View aria-hidden style={[styles.shadow, size, { backgroundColor: colors.inset }]}>
            <View style={styles.clip}>
                {book.coverPath === null ? (
                    <GeneratedCover book={book} width={width} />
                ) : (
                    <Image
                        source={{ uri: files.getUri(book.coverPath) }}
                        recyclingKey={book.coverPath}
                        cachePolicy="memory"
                        contentFit="cover"
                        style={size}
                    />
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    shadow: { borderRadius: 4, boxShadow: '0 2px 6px rgba(12, 10, 9, 0.22)' },
    clip: { flex: 1, borderRadius: 4, overflow: 'hidden' },
});
