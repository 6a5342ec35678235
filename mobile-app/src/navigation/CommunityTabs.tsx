import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import { useTranslation } from 'react-i18next';

import type { CommunityTabParams } from './routes';
import { topTabsProps } from './TopTabBar';
import { Screen, TabHeader } from '../components/ui';
import { useActiveCategory } from '../hooks/account';
import { useFormatters } from '../hooks/useFormatters';
import { ForumScreen } from '../screens/common/forum/ForumScreen';
import { BattlesScreen } from '../screens/student/battles/BattlesScreen';

const Tab = createMaterialTopTabNavigator<CommunityTabParams>();

export function CommunityTabs() {
  const { t } = useTranslation();
  const overline = useFormatters().formatLicence(useActiveCategory());

  return (
    <Screen header={<TabHeader overline={overline} title={t('common.tabs.Community')} />}>
      <Tab.Navigator {...topTabsProps}>
        <Tab.Screen name="Forum" component={ForumScreen} options={{ title: t('forum.title') }} />
        <Tab.Screen
          name="Battles"
          component={BattlesScreen}
          options={{ title: t('battles.title') }}
        />
      </Tab.Navigator>
    </Screen>
  );
}
