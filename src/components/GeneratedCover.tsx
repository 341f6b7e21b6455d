import { StyleSheet, Text, View } from 'react-native';
import type { Book } from '@/domain/book';
import { chooseClothColor, CLOTH_INK_COLOR } from '@/theme/clothColor';
import { SERIF_FONTS } from '@/theme/fonts';

/** Below this width a title would be too small to read, so the cover shows its first letter. */
const MIN_TITLED_WIDTH = 68;

/** Returns a size at which the longest word of `title` fits on one line, where 11 points allow. */
function calculateTitleSize(title: string, coverWidth: number): number {
    const longestWordLength = Math.max(...title.split(/[\s-]+/).map((word) => word.length));
    const preferredSize = coverWidth * (title.length > 36 ? 0.108 : 0.138);
    return Math.max(11, Math.min(preferredSize, (coverWidth * 1.2) / longestWordLength));
}

/** Skips an English article, which would give most covers the same letter. */
function getInitial(title: string): string | undefined {
    return /[\p{L}\p{N}]/u.exec(title.replace(/^(?:the|an?)\s+/i, ''))?.[0].toUpperCase();
}

interface GeneratedCoverProps {
    readonly book: Pick<Book, 'title' | 'author' | 'format'>;
    readonly width: number;
}

export function GeneratedCover({ book: { title, author, format }, width }: GeneratedCoverProps) {
    const isTitled = width >= MIN_TITLED_WIDTH;
    const fontSize = isTitled ? calculateTitleSize(title, width) : width * 0.46;
    return (
        <View
            style={[
                styles.cloth,
                { backgroundColor: chooseClothColor(title), padding: width * 0.06 },
            ]}
        >
            <View style={[styles.frame, { padding: width * 0.045, gap: width * 0.05 }]}>
                <Text
                    allowFontScaling={false}
                    numberOfLines={width < 90 ? 4 : 5}
                    style={[styles.title, { fontSize, lineHeight: fontSize * 1.24 }]}
                >
                    {isTitled ? title : getInitial(title)}
                </Text>
                {width >= 90 && (
                    <Text
                        allowFontScaling={false}
                        numberOfLines={2}
                        style={[styles.byline, { fontSize: Math.max(11, width * 0.07) }]}
                    >
                        {author ?? format.toUpperCase()}
                    </Text>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    cloth: { flex: 1 },
    frame: {
        flex: 1,
        justifyContent: 'center',
        borderWidth: 1,
        borderColor: 'rgba(247, 240, 225, 0.4)',
        overflow: 'hidden',
    },
    title: { fontFamily: SERIF_FONTS.semiBold, color: CLOTH_INK_COLOR, textAlign: 'center' },
    byline: { color: CLOTH_INK_COLOR, opacity: 0.9, letterSpacing: 0.3, textAlign: 'center' },
});
