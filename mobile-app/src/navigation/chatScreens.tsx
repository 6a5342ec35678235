import { Stack } from './routes';
import { ConversationScreen } from '../screens/common/ConversationScreen';
import { ConversationsScreen } from '../screens/student/chat/ConversationsScreen';

export const chatScreens = (
  <Stack.Group>
    <Stack.Screen name="Conversation" component={ConversationScreen} />
    <Stack.Screen name="Conversations" component={ConversationsScreen} />
  </Stack.Group>
);
