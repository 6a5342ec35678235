import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import { useTranslation } from 'react-i18next';

import type { DrivingTabParams } from './routes';
import { topTabsProps } from './TopTabBar';
import { DrivingHeader } from '../components/driving/DrivingHeader';
import { Screen } from '../components/ui';
import { LessonCalendarScreen } from '../screens/student/lessons/LessonCalendarScreen';
import { ChecklistScreen } from '../screens/student/training/ChecklistScreen';
import { PrivateDrivingScreen } from '../screens/student/training/PrivateDrivingScreen';
import { SkillsScreen } from '../screens/student/training/SkillsScreen';

const Tab = createMaterialTopTabNavigator<DrivingTabParams>();

export function DrivingTabs() {
  const { t } = useTranslation();

  return (
    <Screen header={<DrivingHeader />}>
      <Tab.Navigator
        {...topTabsProps}
        screenOptions={({ route }) => ({
          ...topTabsProps.screenOptions,
          title: t(`driving.tabs.${route.name}`),
        })}
      >
        <Tab.Screen name="Lessons" component={LessonCalendarScreen} />
        <Tab.Screen name="Skills" component={SkillsScreen} />
        <Tab.Screen name="PrivateDriving" component={PrivateDrivingScreen} />
        <Tab.Screen name="Checklist" component={ChecklistScreen} />
      </Tab.Navigator>
    </Screen>
  );
}
