import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { BookCover } from '@/components/BookCover';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { SelectionMark } from '@/components/SelectionMark';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Book } from '@/domain/book';
import { useBookRecovery } from '../hooks/useBookRecovery';
import { getBookPressProps, type BookItemProps } from './bookItem';
import { BookStateLine } from './BookStateLine';

export function BookListRow(props: BookItemProps) {
    const { t } = useTranslation('library');
    const { book, isSelected, onOpenMenu } = props;
    return (
        <Card
            flexGrow={1}
            flexDirection="row"
            alignItems="center"
            marginBottom="s"
            marginHorizontal="s"
            borderColor={isSelected ? 'accent' : 'border'}
        >
            <Touchable
                {...getBookPressProps(props)}
                flex={1}
                flexDirection="row"
                alignItems="center"
                gap="ms"
                padding="ms"
            >
                <BookCover book={book} width={48} />
                <Box flex={1} gap="xxs">
                    <Box flexDirection="row" alignItems="center" gap="xs">
                        <Text variant="bodyStrong" numberOfLines={2} style={{ flexShrink: 1 }}>
                            {book.title}
                        </Text>
                        {book.favorite && (
                            <Box>
                                <Icon icon={Star} size={14} color="accent" isFilled />
                            </Box>
                        )}
                    </Box>
                    <Text variant="caption" numberOfLines={1}>
                        {book.author ?? book.format.toUpperCase()}
                    </Text>
                    <BookStateLine book={book} />
                </Box>
                {isSelected !== null && <SelectionMark state={isSelected} />}
            </Touchable>
            {isSelected === null && (
                <>
                    {book.status === 'failed' && <RecoveryButton book={book} />}
                    <IconButton
                        icon={EllipsisVertical}
                        iconSize={20}
                        color="secondary"
                        accessibilityLabel={t('action.menu', { title: book.title })}
                        onPress={() => onOpenMenu(book)}
                    />
                </>
            )}
        </Card>
    );
}

function RecoveryButton({ book }: { readonly book: Book }) {
    const recovery = useBookRecovery(book);
    return recovery && <Button variant="text" label={recovery.label} onPress={recovery.onPress} />;
}
