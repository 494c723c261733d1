import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import House from 'lucide-react-native/icons/house';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Repeat from 'lucide-react-native/icons/repeat';

import { Icon, type IconComponent } from '../components/content/Icon';
import { getVialIcon } from '../components/routine/routineIcons';
import { useIsPen, useVialFormatter } from '../hooks/useVialFormatter';
import { HistoryScreen } from '../screens/HistoryScreen';
import { RoutinesScreen } from '../screens/RoutinesScreen';
import { SitesScreen } from '../screens/SitesScreen';
import { TodayScreen } from '../screens/TodayScreen';
import { VialsScreen } from '../screens/VialsScreen';
import type { TabParamList } from './routes';
import { getTabColor, TabBar } from './TabBar';
import { TabStoreProvider } from './TabStoreProvider';

const Tab = createBottomTabNavigator<TabParamList>();

const createTabOptions = (title: string, icon: IconComponent): BottomTabNavigationOptions => ({
  title,
  tabBarIcon: ({ focused, size }) => <Icon icon={icon} color={getTabColor(focused)} size={size} />,
});

export function TabNavigator() {
  const { t } = useVialFormatter();
  const isPen = useIsPen();
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <TabStoreProvider>{children}</TabStoreProvider>}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen
        name="Today"
        getComponent={() => TodayScreen}
        options={createTabOptions(t('ui.tabs.today'), House)}
      />
      <Tab.Screen
        name="History"
        getComponent={() => HistoryScreen}
        options={createTabOptions(t('ui.tabs.history'), CalendarDays)}
      />
      <Tab.Screen
        name="Sites"
        getComponent={() => SitesScreen}
        options={createTabOptions(t('ui.tabs.sites'), PersonStanding)}
      />
      <Tab.Screen
        name="Routines"
        getComponent={() => RoutinesScreen}
        options={createTabOptions(t('ui.tabs.routines'), Repeat)}
      />
      <Tab.Screen
        name="Vials"
        getComponent={() => VialsScreen}
        options={createTabOptions(t('ui.tabs.vials'), getVialIcon({ isPen }))}
      />
    </Tab.Navigator>
  );
}
