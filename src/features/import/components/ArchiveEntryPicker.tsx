import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import type { ArchiveEntry } from '@/features/conversion/converter';
import { useContentPadding } from '@/hooks/useContentPadding';
import { COMPACT_FONT_SCALE, useAppTheme } from '@/theme/theme';
import { ArchiveEntryRow } from './ArchiveEntryRow';

interface ArchiveEntryPickerProps {
    readonly entries: readonly ArchiveEntry[];
    onImport(entryPaths: readonly string[]): void;
    onClose(): void;
}

/** Lists the supported entries first. */
export function ArchiveEntryPicker({ entries, onImport, onClose }: ArchiveEntryPickerProps) {
    const { t } = useTranslation(['importing', 'common']);
    const { spacing } = useAppTheme();
    const insets = useSafeAreaInsets();
    const { paddingHorizontal } = useContentPadding();
    const [supportedPaths, sortedEntries] = useMemo(() => {
        const supported = entries.filter((entry) => entry.supported);
        const unsupported = entries.filter((entry) => !entry.supported);
        return [new Set(supported.map(({ path }) => path)), [...supported, ...unsupported]];
    }, [entries]);
    const [selectedPaths, setSelectedPaths] = useState<ReadonlySet<string>>(new Set());
    const toggleEntry = useCallback((entryPath: string) => {
        setSelectedPaths((previousPaths) => {
            const paths = new Set(previousPaths);
            if (!paths.delete(entryPath)) paths.add(entryPath);
            return paths;
        });
    }, []);

    const hasSupportedEntries = supportedPaths.size > 0;
    const isAllSelected = selectedPaths.size === supportedPaths.size;
    const count = selectedPaths.size;
    return (
        <>
            <Box
                flexDirection="row"
                alignItems="center"
                gap="s"
                minHeight={44}
                marginBottom="xs"
                style={{ paddingHorizontal }}
            >
                <Text
                    variant="label"
                    paddingVertical="xs"
                    maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                    style={{ flex: 1 }}
                >
                    {hasSupportedEntries
                        ? t('archive.summary', {
                              supported: supportedPaths.size,
                              unsupported: entries.length - supportedPaths.size,
                          })
                        : t('archive.noneSupported')}
                </Text>
                {hasSupportedEntries && (
                    <Button
                        variant="text"
                        label={t(isAllSelected ? 'archive.selectNone' : 'archive.selectAll')}
                        onPress={() => setSelectedPaths(isAllSelected ? new Set() : supportedPaths)}
                    />
                )}
            </Box>
            <FlashList
                data={sortedEntries}
                extraData={selectedPaths}
                getItemType={(entry) => String(entry.supported)}
                contentContainerStyle={{ paddingHorizontal, paddingBottom: spacing.s }}
                renderItem={({ item }) => (
                    <ArchiveEntryRow
                        entry={item}
                        isSelected={selectedPaths.has(item.path)}
                        onToggle={toggleEntry}
                    />
                )}
            />
            <Box
                paddingTop="ms"
                borderTopWidth={1}
                borderColor="border"
                style={{ paddingHorizontal, paddingBottom: insets.bottom + spacing.ms }}
            >
                {hasSupportedEntries ? (
                    <Button
                        label={
                            count > 0 ? t('archive.importCount', { count }) : t('archive.import')
                        }
                        disabled={count === 0}
                        onPress={() => onImport([...selectedPaths])}
                    />
                ) : (
                    <Button label={t('common:close')} onPress={() => onClose()} />
                )}
            </Box>
        </>
    );
}
