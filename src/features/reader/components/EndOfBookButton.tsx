import { useNavigation } from '@react-navigation/native';
import BookCheck from 'lucide-react-native/icons/book-check';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { showErrorToast } from '@/components/toast';
import { updateBookDetails } from '@/database/bookRepository';
import type { Book } from '@/domain/book';
import { useRuntime } from '@/runtime/RuntimeContext';
import { PillButton } from './Pill';

export function EndOfBookButton({ book }: { readonly book: Book }) {
    const { t } = useTranslation('reader');
    const { libraryDatabase, clock } = useRuntime().core;
    const navigation = useNavigation();

    function markFinished(): void {
        const now = clock.now();
        updateBookDetails(libraryDatabase, book.id, { finishedAt: now }, now).catch(showErrorToast);
    }

    return book.finishedAt === null ? (
        <PillButton icon={Check} label={t('markFinished')} onPress={markFinished} />
    ) : (
        <PillButton icon={BookCheck} label={t('finished')} onPress={() => navigation.goBack()} />
    );
}
