import { createNavigatorFactory } from '@react-navigation/native';

import { hasPermission } from '../domain/permissions';
import { usePendingReviewCount } from '../hooks/reviews';
import { useCurrentStaff } from '../hooks/session';
import { useOnlineBookingNotice } from '../screens/authenticated/queue/Queue/useOnlineBookingNotice';
import { useQueueCallNotice } from '../screens/authenticated/queue/Queue/useQueueCallNotice';
import { useTicketAssignmentNotice } from '../screens/authenticated/queue/Queue/useTicketAssignmentNotice';
import { TAB_SCREENS } from './routes';
import { renderScreenBoundary } from './ScreenBoundary';
import { TabNavigator } from './TabNavigator/TabNavigator';
import { useInitialTabName } from './useInitialTabName';

const Tabs = createNavigatorFactory(TabNavigator)();

function listTabNames(staff) {
  if (!hasPermission(staff, 'sell')) {
    const payTabNames = hasPermission(staff, 'viewOwnPay') ? ['MyCommission'] : [];
    return ['Queue', 'Attendance', ...payTabNames];
  }
  return [
    'Pos',
    'Queue',
    'Customers',
    'Shift',
    hasPermission(staff, 'viewReports') && 'Reports',
    hasPermission(staff, 'manageSettings') && 'Settings',
    'More',
  ].filter(Boolean);
}

export function HomeTabs() {
  const staff = useCurrentStaff();
  const initialTabName = useInitialTabName();
  const reviewCount = usePendingReviewCount();
  const badgeCounts = hasPermission(staff, 'resolveReviews') ? { More: reviewCount } : {};
  useOnlineBookingNotice();
  useQueueCallNotice();
  useTicketAssignmentNotice();

  return (
    <Tabs.Navigator
      initialRouteName={initialTabName}
      backBehavior="initialRoute"
      screenLayout={renderScreenBoundary}
    >
      {listTabNames(staff).map((name) => (
        <Tabs.Screen
          key={name}
          name={name}
          getComponent={TAB_SCREENS[name]}
          options={{ tabBarBadge: badgeCounts[name] }}
        />
      ))}
    </Tabs.Navigator>
  );
}
