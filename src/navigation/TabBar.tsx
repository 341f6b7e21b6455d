import {
    BottomTabBarHeightCallbackContext,
    type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Compass from 'lucide-react-native/icons/compass';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Library from 'lucide-react-native/icons/library';
import Search from 'lucide-react-native/icons/search';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { BlurBar } from '@/components/BlurBar';
import { Box } from '@/components/Box';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { MIN_TOUCH_SIZE } from '@/theme/theme';
import type { TabParamList } from './routes';

const TAB_ICONS: Record<keyof TabParamList, LucideIcon> = {
    Library,
    Search,
    Collections: FolderOpen,
    Discover: Compass,
    Stats: ChartNoAxesColumn,
};

const STACKED_TAB_PROPS = { height: 60, gap: 'xxs' } as const;
/** A short window has each label beside its icon. */
const INLINE_TAB_PROPS = { height: MIN_TOUCH_SIZE, flexDirection: 'row', gap: 'xs' } as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
    const { t } = useTranslation();
    const isShortWindow = useIsShortWindow();
    const reportHeight = use(BottomTabBarHeightCallbackContext);

    function selectTab(route: (typeof state.routes)[number]): void {
        const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
        });
        if (!event.defaultPrevented) navigation.navigate(route.name);
    }

    return (
        <BlurBar
            position="absolute"
            left={0}
            right={0}
            bottom={0}
            alignItems="center"
            borderTopWidth={1}
            style={{ paddingBottom: insets.bottom }}
            onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
        >
            <Box role="tablist" flexDirection="row" width="100%" maxWidth={560}>
                {state.routes.map((route, index) => {
                    const name = route.name as keyof TabParamList;
                    const isSelected = index === state.index;
                    const color = isSelected ? 'text' : 'secondary';
                    return (
                        <Touchable
                            key={route.key}
                            role="tab"
                            aria-selected={isSelected}
                            accessibilityLabel={t(`tabs.${name}`)}
                            onPress={() => selectTab(route)}
                            flex={1}
                            alignItems="center"
                            justifyContent="center"
                            {...(isShortWindow ? INLINE_TAB_PROPS : STACKED_TAB_PROPS)}
                        >
                            <Icon
                                icon={TAB_ICONS[name]}
                                size={isShortWindow ? 20 : 24}
                                color={color}
                                strokeWidth={isSelected ? 2.3 : 1.7}
                            />
                            <Text
                                variant="small"
                                fontSize={isShortWindow ? 12 : 11}
                                fontWeight={isSelected ? '700' : '500'}
                                color={color}
                                numberOfLines={1}
                                maxFontSizeMultiplier={1.2}
                            >
                                {t(`tabs.${name}`)}
                            </Text>
                        </Touchable>
                    );
                })}
            </Box>
        </BlurBar>
    );
}
