import PackageOpen from 'lucide-react-native/icons/package-open';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import type { RootScreenProps } from '@/navigation/routes';
import { useRuntime } from '@/runtime/RuntimeContext';
import { ArchiveEntryPicker } from '../components/ArchiveEntryPicker';
import { useAnnounceOutcomes } from '../hooks/useAnnounceOutcomes';
import { openImportSheet } from '../importSheetStore';

export function ArchiveContentsScreen(props: RootScreenProps<'ArchiveContents'>) {
    return <ArchiveContents key={props.route.params.importId} {...props} />;
}

/** Leaving the screen discards the archive, after which `ImportOverlays` opens the next one. */
function ArchiveContents({ navigation, route }: RootScreenProps<'ArchiveContents'>) {
    const { t } = useTranslation(['importing', 'common']);
    const { importer } = useRuntime();
    const announceOutcomes = useAnnounceOutcomes();
    const { importId } = route.params;
    // Read once, so that the entries stay on screen while it slides out.
    const [archive] = useState(() =>
        importer.getState().archives.find((candidate) => candidate.importId === importId),
    );

    useEffect(
        () => navigation.addListener('beforeRemove', () => importer.discardArchive(importId)),
        [navigation, importer, importId],
    );

    function importEntries(entryPaths: readonly string[]): void {
        void importer.importArchiveEntries(importId, entryPaths).then(announceOutcomes);
        navigation.goBack();
        if (importer.getState().archives.length === 0) openImportSheet();
    }

    return (
        <Screen title={t('archive.title')} subtitle={archive?.fileName} hasBackButton>
            {archive && archive.entries.length > 0 ? (
                <ArchiveEntryPicker
                    entries={archive.entries}
                    onImport={importEntries}
                    onClose={() => navigation.goBack()}
                />
            ) : (
                <EmptyState
                    icon={PackageOpen}
                    title={t('archive.emptyTitle')}
                    message={t('archive.emptyMessage')}
                >
                    <Button label={t('common:close')} onPress={() => navigation.goBack()} />
                </EmptyState>
            )}
        </Screen>
    );
}
