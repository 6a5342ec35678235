import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useMainTabsProps } from './MainTabBar';
import type { StaffTabParams } from './routes';
import { useAccountLocaleSync } from '../hooks/account';
import { useNotificationDelivery } from '../hooks/useNotificationDelivery';
import { useNotificationTaps } from '../hooks/useNotificationNavigation';
import { ProfileScreen } from '../screens/common/ProfileScreen';

const Tab = createBottomTabNavigator<StaffTabParams>();

export function StaffTabs() {
  useAccountLocaleSync();
  useNotificationDelivery();
  useNotificationTaps();

  return (
    <Tab.Navigator {...useMainTabsProps()}>
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
