import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import { useTranslation } from 'react-i18next';

import type { MessagesTabParams } from './routes';
import { topTabsProps } from './TopTabBar';
import { Screen, TabHeader } from '../components/ui';
import { useAccount } from '../context/AccountContext';
import { ForumScreen } from '../screens/common/forum/ForumScreen';
import { StaffChatsScreen } from '../screens/instructor/StaffChatsScreen';

const Tab = createMaterialTopTabNavigator<MessagesTabParams>();

export function MessagesTabs() {
  const { t } = useTranslation();
  const { schoolName } = useAccount();

  return (
    <Screen
      header={<TabHeader overline={schoolName ?? undefined} title={t('common.tabs.Messages')} />}
    >
      <Tab.Navigator {...topTabsProps}>
        <Tab.Screen name="Chats" component={StaffChatsScreen} options={{ title: t('chat.tab') }} />
        <Tab.Screen name="Forum" component={ForumScreen} options={{ title: t('forum.title') }} />
      </Tab.Navigator>
    </Screen>
  );
}
