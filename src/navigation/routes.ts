import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { LocatorRange } from '@/domain/locator';

export type TabParamList = {
    Library: undefined;
    Search: undefined;
    Collections: undefined;
    Discover: undefined;
    Stats: undefined;
};

export type RootParamList = {
    Tabs: NavigatorScreenParams<TabParamList> | undefined;
    Reader: {
        bookId: string;
        /** Opens here in place of the saved position. */
        target?: { kind: 'searchMatch' | 'mark'; range: LocatorRange };
        /** Opens in-book search with this query. */
        searchQuery?: string;
    };
    BookDetails: { bookId: string };
    FilteredLibrary: { kind: 'collection' | 'tag'; id: string };
    AllNotes: { bookId?: string } | undefined;
    ArchiveContents: { importId: string };
    WifiTransfer: undefined;
    Browser: { url: string };
    Settings: undefined;
    DefaultAppearance: undefined;
    Storage: undefined;
    Sync: undefined;
    Backup: undefined;
    About: undefined;
    Licenses: undefined;
};

export type RootScreenProps<Name extends keyof RootParamList> = StackScreenProps<
    RootParamList,
    Name
>;

type AppParamList = RootParamList;

declare global {
    namespace ReactNavigation {
        // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation's way to type useNavigation
        interface RootParamList extends AppParamList {}
    }
}
