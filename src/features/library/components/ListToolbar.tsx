import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import List from 'lucide-react-native/icons/list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Box } from '@/components/Box';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/Sheet';
import { SheetRow } from '@/components/SheetRow';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { bookSortSchema } from '@/domain/bookListing';
import { usePreference } from '@/hooks/usePreference';
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE } from '@/theme/theme';
import { LIBRARY_LAYOUT, LIBRARY_SORT } from '../libraryPreferences';

export function ListToolbar({ bookCount }: { readonly bookCount: number }) {
    const { t } = useTranslation(['library', 'common']);
    const [sort, setSort] = usePreference(LIBRARY_SORT);
    const [layout, setLayout] = usePreference(LIBRARY_LAYOUT);
    const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
    const isGrid = layout === 'grid';
    return (
        <Box flexDirection="row" alignItems="center">
            <Text
                variant="bodyStrong"
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                style={{ flex: 1 }}
            >
                {t('common:bookCount', { count: bookCount })}
            </Text>
            <Touchable
                accessibilityLabel={t('sortButton', { order: t(`sort.${sort}`) })}
                onPress={() => setIsSortSheetOpen(true)}
                flexDirection="row"
                alignItems="center"
                gap="xs"
                minHeight={MIN_TOUCH_SIZE}
                paddingHorizontal="s"
            >
                <Icon icon={ArrowDownUp} size={15} color="secondary" />
                <Text variant="label" color="secondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                    {t(`sort.${sort}`)}
                </Text>
            </Touchable>
            <IconButton
                icon={isGrid ? List : LayoutGrid}
                iconSize={20}
                accessibilityLabel={t(isGrid ? 'showList' : 'showGrid')}
                onPress={() => setLayout(isGrid ? 'list' : 'grid')}
                style={{ marginRight: -10 }}
            />
            <Sheet
                isOpen={isSortSheetOpen}
                title={t('sortTitle')}
                onClose={() => setIsSortSheetOpen(false)}
            >
                {bookSortSchema.options.map((option) => (
                    <SheetRow
                        key={option}
                        label={t(`sort.${option}`)}
                        isSelected={option === sort}
                        onPress={() => {
                            setSort(option);
                            setIsSortSheetOpen(false);
                        }}
                    />
                ))}
            </Sheet>
        </Box>
    );
}
