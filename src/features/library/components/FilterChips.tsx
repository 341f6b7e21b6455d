import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { Chip } from '@/components/Chip';
import {
    BUILT_IN_FILTER_KINDS,
    getFilterKey,
    type BookFilter,
    type BookGroup,
} from '@/domain/bookListing';
import { formatGroupName } from '@/features/collections/formatGroupName';
import { useAppTheme } from '@/theme/theme';

interface FilterChipsProps {
    readonly groups: readonly BookGroup[];
    readonly value: BookFilter;
    onChange(filter: BookFilter): void;
}

export function FilterChips({ groups, value, onChange }: FilterChipsProps) {
    const { t } = useTranslation('library');
    const { spacing } = useAppTheme();
    const { width } = useWindowDimensions();
    const scrollViewRef = useRef<ScrollView>(null);
    const options = [
        ...BUILT_IN_FILTER_KINDS.map((kind) => ({ filter: { kind }, label: t(`filter.${kind}`) })),
        ...groups.map((group) => ({
            filter: { kind: group.kind, id: group.id },
            label: formatGroupName(group),
        })),
    ];

    /** A filter remembered from the last launch may be beyond the edge of the screen. */
    function scrollToChip({ nativeEvent: { layout } }: LayoutChangeEvent): void {
        if (layout.x + layout.width > width)
            scrollViewRef.current?.scrollTo({ x: layout.x - spacing.xxl, animated: false });
    }

    return (
        <ScrollView
            ref={scrollViewRef}
            horizontal
            role="radiogroup"
            aria-label={t('filters')}
            showsHorizontalScrollIndicator={false}
            style={{ marginHorizontal: -spacing.m }}
            contentContainerStyle={{ paddingHorizontal: spacing.m, gap: spacing.s }}
        >
            {options.map(({ filter, label }) => {
                const isSelected = getFilterKey(filter) === getFilterKey(value);
                return (
                    <Chip
                        key={getFilterKey(filter)}
                        label={label}
                        isSelected={isSelected}
                        onPress={() => onChange(filter)}
                        onLayout={isSelected ? scrollToChip : undefined}
                    />
                );
            })}
        </ScrollView>
    );
}
