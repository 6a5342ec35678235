import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useMainTabsProps } from './MainTabBar';
import { MessagesTabs } from './MessagesTabs';
import type { StaffTabParams } from './routes';
import { useAccountLocaleSync } from '../hooks/account';
import { useUnreadMessageCount } from '../hooks/chat';
import { usePendingLinks } from '../hooks/membership';
import { useIsSchoolAdmin } from '../hooks/ownSchool';
import { useNotificationDelivery } from '../hooks/useNotificationDelivery';
import { useNotificationTaps } from '../hooks/useNotificationNavigation';
import { SchoolScreen } from '../screens/admin/SchoolScreen';
import { ProfileScreen } from '../screens/common/ProfileScreen';
import { ScheduleScreen } from '../screens/instructor/ScheduleScreen';
import { StudentsScreen } from '../screens/instructor/StudentsScreen';
import { TodayScreen } from '../screens/instructor/TodayScreen';

const Tab = createBottomTabNavigator<StaffTabParams>();

export function StaffTabs() {
  useAccountLocaleSync();
  useNotificationDelivery();
  useNotificationTaps();
  const unreadMessageCount = useUnreadMessageCount();
  const isAdmin = useIsSchoolAdmin();
  const pendingLinkCount = usePendingLinks().data?.length;

  return (
    <Tab.Navigator {...useMainTabsProps()}>
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Schedule" component={ScheduleScreen} />
      <Tab.Screen name="Students" component={StudentsScreen} />
      <Tab.Screen
        name="Messages"
        component={MessagesTabs}
        options={{ tabBarBadge: unreadMessageCount }}
      />
      {isAdmin && (
        <Tab.Screen
          name="School"
          component={SchoolScreen}
          options={{ tabBarBadge: pendingLinkCount }}
        />
      )}
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
