import { useNavigation } from '@react-navigation/native';
import BookCheck from 'lucide-react-native/icons/book-check';
import BookOpen from 'lucide-react-native/icons/book-open';
import Cloud from 'lucide-react-native/icons/cloud';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Hash from 'lucide-react-native/icons/hash';
import Library from 'lucide-react-native/icons/library';
import Star from 'lucide-react-native/icons/star';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import type { BookFilter } from '@/domain/bookListing';
import { usePickFiles } from '@/features/import/hooks/usePickFiles';

const FILTER_ICONS = {
    favorites: Star,
    unread: Library,
    reading: BookOpen,
    finished: BookCheck,
    collection: FolderOpen,
    tag: Hash,
};

export function EmptyLibrary() {
    const { t } = useTranslation('library');
    const navigation = useNavigation();
    const pickFiles = usePickFiles();
    return (
        <EmptyState icon={Library} title={t('empty.title')} message={t('empty.message')}>
            <Button icon={FolderOpen} label={t('empty.files')} onPress={() => pickFiles('files')} />
            <Button
                variant="secondary"
                icon={Cloud}
                label={t('empty.cloudDrive')}
                onPress={() => pickFiles('cloudDrive')}
            />
            <Button
                variant="secondary"
                icon={Wifi}
                label={t('empty.wifi')}
                onPress={() => navigation.navigate('WifiTransfer')}
            />
        </EmptyState>
    );
}

interface EmptyFilterProps {
    readonly kind: BookFilter['kind'];
    readonly children: ReactNode;
}

export function EmptyFilter({ kind, children }: EmptyFilterProps) {
    const { t } = useTranslation('library');
    if (kind === 'all') return <EmptyLibrary />;
    return (
        <EmptyState
            icon={FILTER_ICONS[kind]}
            title={t(`emptyFilter.${kind}.title`)}
            message={t(`emptyFilter.${kind}.message`)}
        >
            {children}
        </EmptyState>
    );
}
