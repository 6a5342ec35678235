import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useUnreadMessageCount } from '../../hooks/chat';
import { IconButton } from '../ui';

export function ConversationsButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useUnreadMessageCount();

  return (
    <IconButton
      icon="chatbubbles-outline"
      label={t('chat.title')}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Conversations')}
    />
  );
}
