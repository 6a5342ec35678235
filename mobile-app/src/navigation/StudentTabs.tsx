import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { CommunityTabs } from './CommunityTabs';
import { DrivingTabs } from './DrivingTabs';
import { useMainTabsProps } from './MainTabBar';
import type { StudentTabParams } from './routes';
import { useAccountLocaleSync } from '../hooks/account';
import { useFinalTestDeadline } from '../hooks/runningTest';
import { useLessonSync } from '../hooks/useLessonSync';
import { useNotificationDelivery } from '../hooks/useNotificationDelivery';
import { useNotificationTaps } from '../hooks/useNotificationNavigation';
import { ProfileScreen } from '../screens/common/ProfileScreen';
import { HomeScreen } from '../screens/student/home/HomeScreen';
import { TestsScreen } from '../screens/student/tests/TestsScreen';
import { TheoryScreen } from '../screens/student/theory/TheoryScreen';

const Tab = createBottomTabNavigator<StudentTabParams>();

/** A component of its own, so that a test's start and end do not render the navigator again. */
function FinalTestDeadline() {
  useFinalTestDeadline();
  return null;
}

export function StudentTabs() {
  useAccountLocaleSync();
  useLessonSync();
  useNotificationDelivery();
  useNotificationTaps();

  return (
    <>
      <FinalTestDeadline />
      <Tab.Navigator {...useMainTabsProps()}>
        <Tab.Screen name="Home" component={HomeScreen} />
        <Tab.Screen name="Theory" component={TheoryScreen} />
        <Tab.Screen name="Tests" component={TestsScreen} />
        <Tab.Screen name="Driving" component={DrivingTabs} />
        <Tab.Screen name="Community" component={CommunityTabs} />
        <Tab.Screen name="Profile" component={ProfileScreen} />
      </Tab.Navigator>
    </>
  );
}
