import { ConversationView } from '../../components/chat/ConversationView';
import type { ScreenProps } from '../../navigation/routes';

export function ConversationScreen({ route }: ScreenProps<'Conversation'>) {
  return <ConversationView target={route.params} />;
}
