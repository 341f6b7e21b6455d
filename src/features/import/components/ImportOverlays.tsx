import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useImportState } from '../hooks/useImportState';
import { useShareInbox } from '../hooks/useShareInbox';
import { closeImportSheet } from '../importSheetStore';
import { ImportQuestions } from './ImportQuestions';
import { ImportSheet } from './ImportSheet';

/** The parts of importing that can appear over any screen. Archives open one after another. */
export function ImportOverlays() {
    const navigation = useNavigation();
    const importId = useImportState((state) => state.archives[0]?.importId);
    useShareInbox();

    useEffect(() => {
        if (importId === undefined) return;
        closeImportSheet();
        navigation.navigate('ArchiveContents', { importId });
    }, [importId, navigation]);

    return (
        <>
            <ImportSheet />
            <ImportQuestions />
        </>
    );
}
