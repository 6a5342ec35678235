import { useTranslation } from 'react-i18next';

import { ChatSplitView } from '../../../components/chat/ChatSplitView';
import { StudentConversationList } from '../../../components/chat/StudentConversationList';
import { Screen, StackHeader } from '../../../components/ui';

export function ConversationsScreen() {
  const { t } = useTranslation();

  return (
    <ChatSplitView
      renderList={(selection) => (
        <Screen header={<StackHeader title={t('chat.title')} />}>
          <StudentConversationList {...selection} />
        </Screen>
      )}
    />
  );
}
