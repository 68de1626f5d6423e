import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/common';
import { useCurrentUser } from '../hooks/useSession';
import { AccountScreen } from '../screens/account/AccountScreen';
import { DiscoverScreen } from '../screens/discover/DiscoverScreen';
import { FeedScreen } from '../screens/feed/FeedScreen';
import { ScheduleScreen } from '../screens/schedule/ScheduleScreen';
import { StudioScreen } from '../screens/studio/StudioScreen';
import { useTheme, type IconName } from '../theme';
import type { TabRoutes } from '../types/routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

function createTabOptions(
  title: string,
  activeIcon: IconName,
  inactiveIcon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused, color }) => (
      <Icon name={focused ? activeIcon : inactiveIcon} size="bar" tint={color} />
    ),
  };
}

const TAB_OPTIONS: Record<keyof TabRoutes, BottomTabNavigationOptions> = {
  Feed: createTabOptions('Feed', 'home-variant', 'home-variant-outline'),
  Discover: createTabOptions('Discover', 'compass', 'compass-outline'),
  Schedule: createTabOptions('Schedule', 'calendar-check', 'calendar-check-outline'),
  Account: createTabOptions('Profile', 'account', 'account-outline'),
  Studio: createTabOptions('Studio', 'storefront', 'storefront-outline'),
};

export function MainTabs(): ReactElement {
  const { isTeacher } = useCurrentUser();
  const { palette, sizes, spacing, typeScale } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Tabs.Navigator
      screenOptions={({ route }) => ({
        ...TAB_OPTIONS[route.name],
        headerShown: false,
        // The bar has a fixed height, and five larger labels would not fit its width.
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: palette.inkMuted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: typeScale.caption,
        tabBarStyle: { height: sizes.tabBar + insets.bottom, paddingTop: spacing.xxs },
      })}
    >
      <Tabs.Screen name="Feed" component={FeedScreen} />
      <Tabs.Screen name="Discover" component={DiscoverScreen} />
      <Tabs.Screen name="Schedule" component={ScheduleScreen} />
      <Tabs.Screen name="Account" component={AccountScreen} />
      {isTeacher && <Tabs.Screen name="Studio" component={StudioScreen} />}
    </Tabs.Navigator>
  );
}
