import { ChatSplitView } from '../../components/chat/ChatSplitView';
import { StaffConversationList } from '../../components/chat/StaffConversationList';

export function StaffChatsScreen() {
  return <ChatSplitView renderList={(selection) => <StaffConversationList {...selection} />} />;
}
