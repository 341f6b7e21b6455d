import { createStackNavigator } from '@react-navigation/stack';
import { AllNotesScreen } from '@/features/annotations/screens/AllNotesScreen';
import { BackupScreen } from '@/features/backup/screens/BackupScreen';
import { BrowserScreen } from '@/features/discover/screens/BrowserScreen';
import { ArchiveContentsScreen } from '@/features/import/screens/ArchiveContentsScreen';
import { BookDetailsScreen } from '@/features/library/screens/BookDetailsScreen';
import { FilteredLibraryScreen } from '@/features/library/screens/FilteredLibraryScreen';
import { ReaderScreen } from '@/features/reader/screens/ReaderScreen';
import { AboutScreen } from '@/features/settings/screens/AboutScreen';
import { DefaultAppearanceScreen } from '@/features/settings/screens/DefaultAppearanceScreen';
import { LicensesScreen } from '@/features/settings/screens/LicensesScreen';
import { SettingsScreen } from '@/features/settings/screens/SettingsScreen';
import { StorageScreen } from '@/features/settings/screens/StorageScreen';
import { SyncScreen } from '@/features/sync/screens/SyncScreen';
import { WifiTransferScreen } from '@/features/transfer/screens/WifiTransferScreen';
import type { RootParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<RootParamList>();

export function RootNavigator() {
    return (
        <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            {/* An edge swipe turns the page, so it must not also go back. */}
            <Stack.Screen
                name="Reader"
                component={ReaderScreen}
                getId={({ params }) => params.bookId}
                options={{ gestureEnabled: false }}
            />
            <Stack.Screen name="BookDetails" component={BookDetailsScreen} />
            <Stack.Screen name="FilteredLibrary" component={FilteredLibraryScreen} />
            <Stack.Screen name="AllNotes" component={AllNotesScreen} />
            <Stack.Screen name="ArchiveContents" component={ArchiveContentsScreen} />
            <Stack.Screen name="WifiTransfer" component={WifiTransferScreen} />
            <Stack.Screen name="Browser" component={BrowserScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="DefaultAppearance" component={DefaultAppearanceScreen} />
            <Stack.Screen name="Storage" component={StorageScreen} />
            <Stack.Screen name="Sync" component={SyncScreen} />
            <Stack.Screen name="Backup" component={BackupScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
            <Stack.Screen name="Licenses" component={LicensesScreen} />
        </Stack.Navigator>
    );
}
