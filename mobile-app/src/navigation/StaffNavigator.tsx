import { accountScreens } from './accountScreens';
import { Stack } from './routes';
import { StackContainer } from './StackContainer';
import { StaffTabs } from './StaffTabs';
import { ConversationScreen } from '../screens/common/ConversationScreen';

export function StaffNavigator() {
  return (
    <StackContainer initialRouteNames={['StaffTabs']}>
      <Stack.Screen name="StaffTabs" component={StaffTabs} />
      <Stack.Screen name="Conversation" component={ConversationScreen} />
      {accountScreens}
    </StackContainer>
  );
}
