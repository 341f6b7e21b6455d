import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card, Divider } from '@/components/Card';
import { SnippetText } from '@/components/SnippetText';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { RootParamList } from '@/navigation/routes';
import type { TextResult } from '../hooks/useLibrarySearch';
import { BookResultRow } from './BookResultRow';

interface TextResultCardProps {
    readonly result: TextResult;
    onOpen(params: RootParamList['Reader']): void;
}

export function TextResultCard({ result: { entry, matches }, onOpen }: TextResultCardProps) {
    const { t } = useTranslation('search');
    const bookId = entry.id;
    return (
        <Card paddingHorizontal="m" marginBottom="ms">
            <BookResultRow entry={entry} onPress={() => onOpen({ bookId })} />
            {matches.map(({ range, snippet, chapterLabel }, index) => (
                <Touchable
                    key={index}
                    accessibilityLabel={snippet.before + snippet.match + snippet.after}
                    accessibilityHint={chapterLabel ?? undefined}
                    onPress={() => onOpen({ bookId, target: { kind: 'searchMatch', range } })}
                    gap="xxs"
                    paddingVertical="ms"
                    borderTopWidth={1}
                    borderColor="border"
                >
                    {chapterLabel ? (
                        <Text variant="overline" numberOfLines={1}>
                            {chapterLabel}
                        </Text>
                    ) : null}
                    <SnippetText snippet={snippet} />
                </Touchable>
            ))}
            <Divider />
            <Button
                variant="text"
                label={t('moreInBook')}
                onPress={() => onOpen({ bookId, searchQuery: matches[0]?.snippet.match })}
                justifyContent="flex-start"
                paddingHorizontal="none"
            />
        </Card>
    );
}
