import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/common/Icon';
import { SPACING, TYPOGRAPHY } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { InfoScreen } from '@/screens/InfoScreen';
import { MapScreen } from '@/screens/MapScreen';
import { NearbyScreen } from '@/screens/NearbyScreen';
import { RouteScreen } from '@/screens/RouteScreen';
import { SearchScreen } from '@/screens/SearchScreen';

import { renderScreenLayout } from './renderScreenLayout';
import type { TabName, TabParamList } from './routes';

const TAB_BAR_HEIGHT = 58;

const TAB_ICONS: Record<TabName, { active: IconName; inactive: IconName }> = {
  Map: { active: 'map', inactive: 'map-outline' },
  Route: { active: 'subway', inactive: 'subway-outline' },
  Nearby: { active: 'location', inactive: 'location-outline' },
  Search: { active: 'search', inactive: 'search-outline' },
  Info: { active: 'information-circle', inactive: 'information-circle-outline' },
};

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      backBehavior="history"
      screenLayout={renderScreenLayout}
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`common.tabs.${route.name}`),
        tabBarAccessibilityLabel: t(`common.tabs.${route.name}`),
        tabBarButtonTestID: `tab-${route.name}`,
        tabBarActiveTintColor: colours.accent,
        tabBarInactiveTintColor: colours.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: TYPOGRAPHY.caption,
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom, paddingTop: SPACING.xxs },
        tabBarIcon: ({ focused }) => (
          <Icon
            name={TAB_ICONS[route.name][focused ? 'active' : 'inactive']}
            size="large"
            colour={focused ? 'accent' : 'textSecondary'}
          />
        ),
      })}
    >
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Route" component={RouteScreen} />
      <Tab.Screen name="Nearby" component={NearbyScreen} />
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen name="Info" component={InfoScreen} />
    </Tab.Navigator>
  );
}
