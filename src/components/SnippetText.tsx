import type { Snippet } from '@/domain/snippet';
import { useAppTheme } from '@/theme/theme';
import { Text } from './Text';

/** A search result in the serif face, with its match marked. */
export function SnippetText({ snippet }: { readonly snippet: Snippet }) {
    const { colors } = useAppTheme();
    return (
        <Text variant="quote" numberOfLines={6}>
            {snippet.before}
            <Text variant="quote" style={{ backgroundColor: colors.match }}>
                {snippet.match}
            </Text>
            {snippet.after}
        </Text>
    );
}
