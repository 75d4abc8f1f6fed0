import {
  BottomTabBar,
  type BottomTabBarProps,
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { QueueBar } from '../features/borders/components/queue/QueueBar';
import { BordersScreen } from '../features/borders/screens/BordersScreen';
import { CommunityScreen } from '../features/community/screens/CommunityScreen';
import { TripScreen } from '../features/trips/screens/TripScreen';
import { PlannerScreen } from '../features/routes/screens/PlannerScreen';
import { DriveBar } from '../features/navigation/components/DriveBar';
import { Icon } from '../shared/components/Icon';
import { useAppTheme } from '../shared/constants/theme';
import { useWords } from '../shared/hooks/useWords';
import type { IconName } from '../shared/types/icon';
import type { TabRoutes } from '../shared/types/navigation';

const Tab = createBottomTabNavigator<TabRoutes>();
const BAR_HEIGHT = 58;

function tab(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon name={icon} size={24} tone={focused ? 'accent' : 'neutral'} />
    ),
  };
}

function tabBar(props: BottomTabBarProps) {
  return (
    <>
      <QueueBar />
      <DriveBar />
      <BottomTabBar {...props} />
    </>
  );
}

export function Tabs() {
  const { t } = useWords();
  const { colors, fonts } = useAppTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      tabBar={tabBar}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.onSurfaceVariant,
        tabBarLabelStyle: fonts.labelMedium,
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tab.Screen
        name="Borders"
        component={BordersScreen}
        options={tab(t('borders.title'), 'boom-gate')}
      />
      <Tab.Screen
        name="Trip"
        component={TripScreen}
        options={tab(t('trips.title'), 'bag-suitcase')}
      />
      <Tab.Screen
        name="Map"
        component={PlannerScreen}
        // Out of sight, it need not rank the gates again at each estimate.
        options={{ ...tab(t('routes.title'), 'map'), freezeOnBlur: true }}
      />
      <Tab.Screen
        name="Community"
        component={CommunityScreen}
        options={tab(t('community.title'), 'forum')}
      />
    </Tab.Navigator>
  );
}
