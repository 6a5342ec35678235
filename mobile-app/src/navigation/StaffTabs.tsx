import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useMainTabsProps } from './MainTabBar';
import { MessagesTabs } from './MessagesTabs';
import type { StaffTabParams } from './routes';
import { useAccountLocaleSync } from '../hooks/account';
import { useUnreadMessageCount } from '../hooks/chat';
import { useNotificationDelivery } from '../hooks/useNotificationDelivery';
import { useNotificationTaps } from '../hooks/useNotificationNavigation';
import { ProfileScreen } from '../screens/common/ProfileScreen';

const Tab = createBottomTabNavigator<StaffTabParams>();

export function StaffTabs() {
  useAccountLocaleSync();
  useNotificationDelivery();
  useNotificationTaps();
  const unreadMessageCount = useUnreadMessageCount();

  return (
    <Tab.Navigator {...useMainTabsProps()}>
      <Tab.Screen
        name="Messages"
        component={MessagesTabs}
        options={{ tabBarBadge: unreadMessageCount }}
      />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
