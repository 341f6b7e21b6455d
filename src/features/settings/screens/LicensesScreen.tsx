import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Box } from '@/components/Box';
import { Divider } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { Sheet } from '@/components/Sheet';
import { SheetRow } from '@/components/SheetRow';
import { Text } from '@/components/Text';
import { useContentPadding } from '@/hooks/useContentPadding';
import licenses from '../licenses.json';

type LicensedPackage = (typeof licenses.packages)[number];

/** Appends the standard text of each license that `license` names, unless the notice has it. */
function composeLicenseText({ license, notice }: LicensedPackage): string {
    const texts = Object.entries(licenses.texts)
        .filter(([id, text]) => license.includes(id) && !notice.includes(text))
        .map(([, text]) => text);
    return [notice, ...texts].filter(Boolean).join('\n\n');
}

export function LicensesScreen() {
    const { t } = useTranslation('settings');
    const padding = useContentPadding();
    const [query, setQuery] = useState('');
    const [sheet, setSheet] = useState<{ entry: LicensedPackage; isOpen: boolean } | null>(null);
    const matchingPackages = licenses.packages.filter(({ name, license }) =>
        `${name} ${license}`.toLowerCase().includes(query.trim().toLowerCase()),
    );
    return (
        <Screen title={t('licenses.title')} hasBackButton>
            <Box paddingBottom="s" style={{ paddingHorizontal: padding.paddingHorizontal }}>
                <SearchField
                    placeholder={t('licenses.find')}
                    value={query}
                    onChangeText={setQuery}
                />
            </Box>
            <FlashList
                data={matchingPackages}
                keyExtractor={({ name }) => name}
                renderItem={({ item: entry }) => (
                    <SheetRow
                        label={entry.name}
                        description={entry.license}
                        onPress={() => setSheet({ entry, isOpen: true })}
                    />
                )}
                ItemSeparatorComponent={() => <Divider />}
                ListEmptyComponent={
                    <Text color="secondary" textAlign="center" padding="l">
                        {t('licenses.noMatch')}
                    </Text>
                }
                maintainVisibleContentPosition={{ disabled: true }}
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="on-drag"
                contentContainerStyle={padding}
            />
            {sheet && (
                <Sheet
                    isOpen={sheet.isOpen}
                    title={sheet.entry.name}
                    onClose={() => setSheet({ ...sheet, isOpen: false })}
                >
                    <Text variant="label" marginBottom="s">
                        {sheet.entry.license}
                    </Text>
                    <Text variant="caption">{composeLicenseText(sheet.entry)}</Text>
                </Sheet>
            )}
        </Screen>
    );
}
