import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useQueueCallNotice } from '../screens/authenticated/Queue/useQueueCallNotice';
import { usePendingReviewCount } from '../stores/recordHooks';
import { useCurrentStaff } from '../stores/sessionHooks';
import { TAB_SCREENS } from './routes';
import { TabBar } from './TabBar/TabBar';

const Tabs = createBottomTabNavigator();

const TABS_BY_ROLE = {
  admin: ['Pos', 'Queue', 'Customers', 'Shift', 'Reports', 'Settings', 'More'],
  cashier: ['Pos', 'Queue', 'Customers', 'Shift', 'More'],
  barber: ['Queue', 'Attendance', 'MyCommission'],
};

export function HomeTabs() {
  const { role } = useCurrentStaff();
  const reviewCount = usePendingReviewCount();
  const badgeCounts = role === 'admin' ? { More: reviewCount } : {};
  useQueueCallNotice();

  return (
    <Tabs.Navigator
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
      screenOptions={{ headerShown: false }}
    >
      {TABS_BY_ROLE[role].map((name) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={TAB_SCREENS[name]}
          options={{ tabBarBadge: badgeCounts[name] }}
        />
      ))}
    </Tabs.Navigator>
  );
}
