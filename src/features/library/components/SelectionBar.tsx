import Star from 'lucide-react-native/icons/star';
import StarOff from 'lucide-react-native/icons/star-off';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { FloatingCard } from '@/components/Card';
import { LabelledIconButton } from '@/components/LabelledIconButton';
import { showErrorToast } from '@/components/toast';
import { listBookIds } from '@/database/bookListing';
import { useContentPadding } from '@/hooks/useContentPadding';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useRuntime } from '@/runtime/RuntimeContext';
import { useAppTheme } from '@/theme/theme';
import { setFavorite } from '../editBooks';
import type { BookDialogRequest } from '../hooks/useBookDialogs';
import { listGroupActions } from './groupActions';

const MAX_BAR_WIDTH = 440;

interface SelectionBarProps {
    readonly bookIds: readonly string[];
    onOpenDialog(request: BookDialogRequest): void;
}

export function SelectionBar({ bookIds, onOpenDialog }: SelectionBarProps) {
    const { t } = useTranslation(['library', 'common']);
    const { core } = useRuntime();
    const { spacing } = useAppTheme();
    const { paddingHorizontal, paddingBottom } = useContentPadding(MAX_BAR_WIDTH);
    const { data: favoriteIds } = useDatabaseQuery({
        key: ['favoriteBookIds'],
        tables: ['books'],
        load: async ({ libraryDatabase }) =>
            new Set(await listBookIds(libraryDatabase, { kind: 'favorites' })),
    });
    const areAllFavorites = bookIds.length > 0 && bookIds.every((id) => favoriteIds?.has(id));

    const actions = [
        {
            icon: areAllFavorites ? StarOff : Star,
            label: t(areAllFavorites ? 'selection.unfavorite' : 'selection.favorite'),
            onPress: () => setFavorite(core, bookIds, !areAllFavorites).catch(showErrorToast),
        },
        ...listGroupActions((kind) => onOpenDialog({ kind, bookIds })),
        {
            icon: Trash,
            label: t('common:delete'),
            color: 'error' as const,
            onPress: () => onOpenDialog({ kind: 'delete', bookIds }),
        },
    ];

    return (
        <FloatingCard
            role="toolbar"
            position="absolute"
            left={paddingHorizontal}
            right={paddingHorizontal}
            bottom={paddingBottom - spacing.ms}
            flexDirection="row"
        >
            {actions.map((action) => (
                <LabelledIconButton
                    key={action.label}
                    {...action}
                    disabled={bookIds.length === 0}
                    height={60}
                />
            ))}
        </FloatingCard>
    );
}
