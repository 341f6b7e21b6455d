import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { closeImportSheet } from '../importSheetStore';

export function useOpenBook(): (bookId: string) => void {
    const navigation = useNavigation();
    return useCallback(
        (bookId) => {
            closeImportSheet();
            navigation.navigate('Reader', { bookId });
        },
        [navigation],
    );
}
