import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { APP_SETTINGS } from '@/core/appSettings';
import { CollectionsScreen } from '@/features/collections/screens/CollectionsScreen';
import { DiscoverScreen } from '@/features/discover/screens/DiscoverScreen';
import { LibraryScreen } from '@/features/library/screens/LibraryScreen';
import { SearchScreen } from '@/features/search/screens/SearchScreen';
import { StatsScreen } from '@/features/stats/screens/StatsScreen';
import { usePreference } from '@/hooks/usePreference';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
    const [{ discoveryEnabled }] = usePreference(APP_SETTINGS);
    return (
        <Tabs.Navigator
            screenOptions={{ headerShown: false }}
            tabBar={(props) => <TabBar {...props} />}
        >
            <Tabs.Screen name="Library" component={LibraryScreen} />
            <Tabs.Screen name="Search" component={SearchScreen} />
            <Tabs.Screen name="Collections" component={CollectionsScreen} />
            {discoveryEnabled && <Tabs.Screen name="Discover" component={DiscoverScreen} />}
            <Tabs.Screen name="Stats" component={StatsScreen} />
        </Tabs.Navigator>
    );
}
